import type { FontWeight } from './fonts';

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Display sizes are large already, so the font size setting leaves them alone. */
  isFixedSize?: true;
}

const variants = {
  title: { fontSize: 30, lineHeight: 36, weight: 'bold', isFixedSize: true },
  numeral: { fontSize: 22, lineHeight: 28, weight: 'bold', isFixedSize: true },
  headline: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  lesson: { fontSize: 17, lineHeight: 26, weight: 'regular' },
  button: { fontSize: 16, lineHeight: 21, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 15, lineHeight: 20, weight: 'bold' },
  chip: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  caption: { fontSize: 12.5, lineHeight: 17, weight: 'semibold' },
  overline: { fontSize: 12.5, lineHeight: 17, weight: 'semibold' },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof variants;
export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = variants;

/** The largest product of the font size setting and the system's text scale. */
export const MAX_COMBINED_FONT_SCALE = 1.6;
