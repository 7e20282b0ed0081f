import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../theme/metrics';
import { Chip } from '../atoms/Chip';

export interface FilterOption<T> {
  value: T;
  label: string;
  count: number;
  isEnglish?: boolean;
}

interface FilterChipsProps<T> {
  options: FilterOption<T>[];
  /** `null` selects the leading "All" chip. */
  value: T | null;
  onChange: (value: T | null) => void;
}

/** An edge-to-edge row of filters, each with its number of results. */
export function FilterChips<T>({ options, value, onChange }: FilterChipsProps<T>): ReactElement {
  const { t } = useTranslation();
  const totalCount = options.reduce((sum, option) => sum + option.count, 0);
  const allOption: FilterOption<null> = { value: null, label: t('search.all'), count: totalCount };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('search.filter')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {[allOption, ...options].map((option) => (
        <View key={String(option.value)}>
          <Chip
            label={t('search.filterCount', { label: option.label, total: option.count })}
            isEnglish={option.isEnglish}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
