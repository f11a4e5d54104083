import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { tapFeedback } from '@/lib/haptics';
import { radius, space, themedStyles } from '@/lib/theme';
import { AUTO } from '@/schemas/languages';
import { noteLanguageUsed } from '@/state/settings';
import { flagOf, labelOf } from '../logic/language-options';
import { useT } from '../strings';
import { LanguagePicker } from './LanguageList';

/** A longer name takes the flag's room, or on a narrow screen the chevron's. */
const SHORT_NAME_CHARS = 7;

type Side = 'source' | 'target';
type Pair = Record<Side, string>;

interface LanguageBarProps extends Pair {
  onChange: (pair: Pair) => void;
  /** Replaces the plain exchange of the two sides. */
  onSwap?: () => void;
  /** What "auto" stands for now; without it, "auto" cannot be swapped. */
  detected?: string | null;
  /** The choices for the source, where "auto" or some languages make no sense. */
  sources?: string[];
}

export function LanguageBar({
  source,
  target,
  onChange,
  onSwap,
  detected,
  sources,
}: LanguageBarProps) {
  const t = useT();
  const styles = useStyles();
  const roomy = useWindowDimensions().width >= 360;
  const [picking, setPicking] = useState<Side | null>(null);
  const pair = { source, target };
  const titles = { source: t('from'), target: t('to') };
  const actualSource = source === AUTO ? detected : source;

  function swap() {
    tapFeedback();
    if (onSwap) onSwap();
    else if (actualSource) onChange({ source: target, target: actualSource });
  }

  function choose(side: Side, code: string) {
    noteLanguageUsed(code);
    const other = side === 'source' ? 'target' : 'source';
    // Choosing the other side's language turns the pair round.
    const turned = code === pair[other] && pair[side] !== AUTO;
    onChange({ ...pair, [side]: code, ...(turned && { [other]: pair[side] }) });
  }

  function button(side: Side) {
    const name = pair[side] === AUTO ? t('autoShort') : labelOf(pair[side]);
    const short = name.length <= SHORT_NAME_CHARS;
    return (
      <Touchable
        aria-label={t('chosen', { side: titles[side], language: labelOf(pair[side]) })}
        onPress={() => setPicking(side)}
        testID={`${side}-language`}
        style={styles.button}
      >
        {roomy && short && <Text>{flagOf(pair[side])}</Text>}
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {(roomy || short) && <Icon name="chevron-down" size={16} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      {button('source')}
      <IconButton
        icon="repeat"
        kind="tinted"
        label={t('swap')}
        onPress={swap}
        disabled={!onSwap && (!actualSource || actualSource === target)}
        testID="swap-languages"
      />
      {button('target')}
      {picking && (
        <LanguagePicker
          title={titles[picking]}
          offer={(picking === 'source' && sources) || picking}
          selected={pair[picking]}
          onSelect={(code) => choose(picking, code)}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  button: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  name: { flex: 1 },
}));
