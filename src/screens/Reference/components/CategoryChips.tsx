import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { DirectionView } from '../../../components/atoms/DirectionView';
import { GUTTER, SPACING } from '../../../theme/metrics';

/** How much of the previous chip stays in view, to show that the row scrolls. */
const SCROLL_MARGIN = 64;

interface CategoryChipsProps {
  label: string;
  /** English category names. */
  categories: string[];
  selectedCategory: string;
  onSelect: (category: string) => void;
}

/** An edge-to-edge row of choices that keeps the selected one in view. */
export function CategoryChips({
  label,
  categories,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByCategory = useRef(new Map<string, number>());

  useEffect(() => {
    const offset = offsetsByCategory.current.get(selectedCategory) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [selectedCategory]);

  function recordOffset(category: string, event: LayoutChangeEvent): void {
    const offset = event.nativeEvent.layout.x;
    offsetsByCategory.current.set(category, offset);
    if (category === selectedCategory)
      scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN), animated: false });
  }

  return (
    <DirectionView direction="ltr" role="radiogroup" aria-label={label} style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {categories.map((category) => (
          <View key={category} onLayout={(event) => recordOffset(category, event)}>
            <Chip
              label={category}
              isEnglish
              isSelected={category === selectedCategory}
              onPress={() => onSelect(category)}
            />
          </View>
        ))}
      </ScrollView>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -GUTTER, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
