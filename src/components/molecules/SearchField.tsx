import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../domain/search/types';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { useTextStyle } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

interface SearchFieldProps {
  /** For screen readers. It is too long for a placeholder on a small phone. */
  label: string;
  query: string;
  /** Keeps `query` left to right, so that a leading number stays first in an RTL language. */
  isQueryEnglish?: boolean;
  onChangeQuery: (query: string) => void;
}

/** Autocorrect is off, because it rewrites abbreviations such as "nuc" and "vq". */
export function SearchField({
  label,
  query,
  isQueryEnglish = false,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { lineHeight: _lineHeight, ...textStyle } = useTextStyle(
    'button',
    isQueryEnglish && query !== '',
    'regular',
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.field, isFocused && styles.focusedField]}>
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, textStyle]}
      />
      {query !== '' && (
        <Touchable
          aria-label={t('search.clear')}
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        >
          <Icon icon={X} size={18} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingStart: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + SPACING.xs,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
