import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, shadows, space, themedStyles, type ColorName } from '@/lib/theme';
import type { Phrase } from '@/schemas/records';
import { useT } from '../strings';

/** More than two lines can show, so that long texts cost nothing to lay out. */
const PREVIEW_CHARS = 240;
const preview = (text: string) => text.slice(0, PREVIEW_CHARS).replace(/\s+/g, ' ');

function Caption(props: { text: string; icon?: IconName; color?: ColorName }) {
  const { text, icon, color = 'secondary' } = props;
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      {icon && <Icon name={icon} size={14} />}
      <Text variant="caption" color={color} style={styles.captionText}>
        {text}
      </Text>
    </View>
  );
}

interface PhraseCardProps {
  phrase: Phrase;
  caption?: string;
  icon?: IconName;
  note?: string;
  actions: ReactNode;
  onPress: () => void;
  testID: string;
}

/** One entry of the history or the phrasebook. */
export function PhraseCard({
  phrase,
  caption,
  icon,
  note,
  actions,
  onPress,
  testID,
}: PhraseCardProps) {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable onPress={onPress} testID={testID} style={styles.texts}>
        {!!caption && <Caption icon={icon} text={caption} />}
        <Text weight="medium" lang={phrase.sourceLang} numberOfLines={2}>
          {preview(phrase.sourceText)}
        </Text>
        <Text color="secondary" lang={phrase.targetLang} numberOfLines={2}>
          {preview(phrase.translatedText)}
        </Text>
        {!!note && (
          <Text variant="small" color="pro" numberOfLines={1}>
            {note}
          </Text>
        )}
        {phrase.basic && <Caption color="warning" text={t('basic')} />}
      </Touchable>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radius.medium,
    backgroundColor: colors.card,
    boxShadow: shadows.listCard,
  },
  texts: { flex: 1, gap: 2, paddingVertical: space.md, paddingLeft: space.lg },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
  actions: { padding: space.xs },
}));
