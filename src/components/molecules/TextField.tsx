import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { AppText, useTextStyle } from '../atoms/AppText';
import { Column } from '../atoms/Stack';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
}

/** A labelled input for an answer, which is always in English. */
export function TextField({ label, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { lineHeight: _lineHeight, ...textStyle } = useTextStyle('lesson', true);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, textStyle, isFocused && styles.focusedInput, style]}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
  },
  focusedInput: { borderColor: colors.accent },
}));
