import { useContext, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useLanguage, useLanguageTag } from '../../i18n/LanguageProvider';
import type { ColorName, ToneName } from '../../theme/colors';
import { FONT_FAMILIES, type FontWeight } from '../../theme/fonts';
import { FontScaleContext, useTheme } from '../../theme/theme';
import { MAX_COMBINED_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Takes the tone's text colour instead of `color`. */
  tone?: ToneName;
  isCentered?: boolean;
  /** English syllabus text: the brand font and left-to-right order in every interface language. */
  isEnglish?: boolean;
}

/** Returns the font, size and writing direction for text, for inputs as well as `AppText`. */
export function useTextStyle(
  variant: TextVariant,
  isEnglish: boolean,
  weight?: FontWeight,
): TextStyle {
  const language = useLanguage();
  const settingScale = useContext(FontScaleContext);
  const { fontSize, lineHeight, isFixedSize, weight: variantWeight } = TEXT_VARIANTS[variant];
  const scale = isFixedSize ? 1 : settingScale;
  const resolvedWeight = weight ?? variantWeight;
  return {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    writingDirection: isEnglish ? 'ltr' : language.direction,
    ...(isEnglish || language.isLatinScript
      ? { fontFamily: FONT_FAMILIES[resolvedWeight] }
      : { fontWeight: SYSTEM_FONT_WEIGHTS[resolvedWeight] }),
  };
}

/** The one text component: it owns the font, the scale and the alignment. */
export function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  tone,
  isCentered = false,
  isEnglish = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const languageTag = useLanguageTag();
  const settingScale = useContext(FontScaleContext);
  const textStyle = useTextStyle(variant, isEnglish, weight);
  // Greek drops its accents in capitals, which React Native's transform does not do.
  const isUppercase = variant === 'overline' && languageTag !== 'el';

  return (
    <Text
      maxFontSizeMultiplier={MAX_COMBINED_FONT_SCALE / settingScale}
      accessibilityLanguage={isEnglish ? 'en' : languageTag}
      {...textProps}
      style={[
        textStyle,
        // React Native mirrors an explicit `left` in a right-to-left layout.
        {
          color: tone ? tones[tone].text : colors[color],
          textAlign: isCentered ? 'center' : 'left',
        },
        isUppercase && { textTransform: 'uppercase' },
        style,
      ]}
    />
  );
}
