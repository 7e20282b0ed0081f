import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Chip } from '../../../../components/atoms/Chip';
import { Column, Row } from '../../../../components/atoms/Stack';
import { useBottomClearance } from '../../../../components/organisms/Screen';
import type { MarkedItem, MockAttempt } from '../../../../domain/mockExams/mockAttempt';
import { GUTTER, SPACING } from '../../../../theme/metrics';
import { MarkedQuestion } from './MarkedQuestion';
import { ModuleSplits } from './ModuleSplits';
import { ScoreHero } from './ScoreHero';

const FILTERS = {
  all: (): boolean => true,
  missed: (item: MarkedItem): boolean => !item.correct,
  flagged: (item: MarkedItem): boolean => item.flagged,
};
type FilterName = keyof typeof FILTERS;
const FILTER_NAMES: FilterName[] = ['all', 'missed', 'flagged'];

/** A module mock renders whole. A full paper renders the rest as it scrolls. */
const INITIAL_ITEM_COUNT = 20;

export function AttemptReview({ attempt }: { attempt: MockAttempt }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const filterCounts = FILTER_NAMES.map((name) => ({
    name,
    total: attempt.items.filter(FILTERS[name]).length,
  }));

  return (
    <FlatList
      data={attempt.items.filter(FILTERS[filterName])}
      keyExtractor={(item) => item.questionId}
      initialNumToRender={INITIAL_ITEM_COUNT}
      contentContainerStyle={{
        gap: SPACING.md,
        paddingHorizontal: GUTTER,
        paddingTop: SPACING.sm,
        paddingBottom,
      }}
      renderItem={({ item }) => (
        <MarkedQuestion item={item} questionNumber={attempt.items.indexOf(item) + 1} />
      )}
      ListHeaderComponent={
        <Column gap="md">
          <ScoreHero attempt={attempt} />
          <ModuleSplits items={attempt.items} />
          <Row role="radiogroup" isWrapping>
            {filterCounts
              .filter(({ total }) => total > 0)
              .map(({ name, total }) => (
                <Chip
                  key={name}
                  label={t(`mock.filter.${name}`, { total })}
                  isSelected={name === filterName}
                  onPress={() => setFilterName(name)}
                />
              ))}
          </Row>
        </Column>
      }
    />
  );
}
