import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { fonts, typeScale, useColors, type ColorName } from '@/lib/theme';
import { isRightToLeft } from '@/schemas/languages';

export type TextVariant = keyof typeof typeScale;
type Weight = keyof typeof fonts;

// A phone falls back to its own faces for other scripts; a browser has to be told.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export function textStyle(variant: TextVariant, weight?: Weight): TextStyle {
  const { weight: usual, ...size } = typeScale[variant];
  return { ...size, fontFamily: fonts[weight ?? usual] + FALLBACK };
}

/** Direction, and the language that picks glyph shapes and the screen reader's voice. */
function languageProps(lang: string) {
  const dir = isRightToLeft(lang) ? 'rtl' : 'ltr';
  const style: TextStyle = { writingDirection: dir, textAlign: dir === 'rtl' ? 'right' : 'left' };
  return { style, props: Platform.OS === 'web' ? { lang, dir } : { accessibilityLanguage: lang } };
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  centered?: boolean;
  /** The language of a user's text or its translation. */
  lang?: string;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  centered,
  lang,
  style,
  ...rest
}: AppTextProps) {
  const colors = useColors();
  const language = lang ? languageProps(lang) : undefined;
  return (
    <NativeText
      {...language?.props}
      {...rest}
      style={[
        textStyle(variant, weight),
        { color: colors[color] },
        language?.style,
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
