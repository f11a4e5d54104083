import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { radius, themedStyles } from '@/lib/theme';
import { toCss } from '../logic/colours';
import type { Status } from '../logic/entries';
import { LEADING } from '../logic/fit-text';
import type { Box } from '../logic/geometry';
import type { Plate } from '../logic/plates';

/** Smaller type is laid out at this size and scaled down, so that it is sharp once zoomed into. */
const LAYOUT_FONT_SIZE = 16;
const PLATE_RADIUS = 4;
const CUT_MARK = 6;
const SELF_ALIGNMENT = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** The view of a box, laid out `enlarged` times too big and scaled back. */
function placed({ x, y, width, height, angle }: Box, fit: number, enlarged: number): ViewStyle {
  const size = { width: width * fit * enlarged, height: height * fit * enlarged };
  return {
    ...size,
    position: 'absolute',
    left: x * fit - size.width / 2,
    top: y * fit - size.height / 2,
    transform: [{ rotate: `${angle}rad` }, { scale: 1 / enlarged }],
  };
}

/** Fingers and mice go through the zoom view's tap; this serves screen readers and keyboards. */
const activation = (activate: () => void): ViewProps =>
  Platform.OS === 'web'
    ? ({ onClick: ({ detail }: React.MouseEvent) => detail === 0 && activate() } as ViewProps)
    : {
        accessible: true,
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: activate,
      };

function PlateFace({ plate, scale, lang }: { plate: Plate; scale: number; lang: string }) {
  const styles = useStyles();
  const { box, lines, align, paint } = plate;
  const [start, middle, end] = paint.grounds;
  const fontSize = plate.fontSize * scale;
  return (
    <>
      <LinearGradient
        colors={[toCss(start), toCss(middle), toCss(end)]}
        locations={[1 / 6, 1 / 2, 5 / 6]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={[StyleSheet.absoluteFill, { borderRadius: PLATE_RADIUS }]}
      />
      <Text
        lang={lang}
        weight={plate.weight}
        allowFontScaling={false}
        style={[
          styles.type,
          {
            // Wider than the plate, so that a system font's wider glyphs cannot wrap a line again.
            width: 1.3 * box.width * scale,
            marginHorizontal: plate.inset * scale,
            alignSelf: SELF_ALIGNMENT[align],
            textAlign: align,
            color: toCss(paint.ink),
            fontSize,
            lineHeight: fontSize * LEADING,
          },
        ]}
      >
        {lines.join('\n')}
      </Text>
    </>
  );
}

interface BlockViewProps {
  id: string;
  box: Box;
  plate?: Plate;
  status: Status;
  label: string;
  lang: string;
  fit: number;
  selected: boolean;
  onOpen: (id: string) => void;
}

export const BlockView = memo(function BlockView(props: BlockViewProps) {
  const { id, box, plate, status, label, lang, fit, selected, onOpen } = props;
  const styles = useStyles();
  const enlarged = plate ? Math.max(1, LAYOUT_FONT_SIZE / (plate.fontSize * fit)) : 1;
  const missing = status === 'failed' || status === 'leftOut';
  return (
    <View
      role="button"
      aria-label={label}
      tabIndex={0}
      {...activation(() => onOpen(id))}
      testID={plate ? 'photo-overlay' : missing ? 'untranslated-block' : 'photo-block'}
      style={[
        styles.block,
        placed(plate?.box ?? box, fit, enlarged),
        status === 'waiting' && styles.waiting,
        missing && styles.missing,
      ]}
    >
      {plate && <PlateFace plate={plate} scale={fit * enlarged} lang={lang} />}
      {plate?.cut && (
        <View testID="cut-mark" style={[styles.cutMark, { width: CUT_MARK * enlarged }]} />
      )}
      {selected && (
        <View style={[StyleSheet.absoluteFill, styles.selected, { borderWidth: 1.5 * enlarged }]} />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  block: { justifyContent: 'center', borderRadius: PLATE_RADIUS },
  type: { includeFontPadding: false, pointerEvents: 'none', userSelect: 'none' },
  waiting: { backgroundColor: colors.action, opacity: 0.2 },
  missing: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.amber },
  selected: { borderColor: colors.action, borderRadius: PLATE_RADIUS },
  cutMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    aspectRatio: 1,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.white,
    backgroundColor: colors.action,
  },
}));
