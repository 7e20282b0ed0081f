import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { FilterChips } from '../../../../components/molecules/FilterChips';
import { PanelCell } from '../../../../components/molecules/PanelCell';
import { useSearchScrollProps } from '../../../../components/organisms/SearchScreen';
import type { ReferenceSet } from '../../../../domain/reference/types';
import { createMatchPattern } from '../../../../domain/search/highlightMatches';
import type { SearchDocument, SearchResults } from '../../../../domain/search/types';
import { ResultRow } from './ResultRow';

const INITIAL_ROW_COUNT = 7;
/** In screen heights. Rows have pictures, so few are drawn out of sight. */
const RENDER_WINDOW_SIZE = 3;

export function ResultList({ results }: { results: SearchResults }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<SearchDocument>>(null);
  // A filter belongs to the results that it was chosen for, so it never hides a new search's.
  const [filter, setFilter] = useState<{ results: SearchResults; set: ReferenceSet | null }>();
  const selectedSet = filter?.results === results ? filter.set : null;
  const matchPattern = useMemo(() => createMatchPattern(results.matchedWords), [results]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results, selectedSet]);

  function getSetTitle(set: ReferenceSet): string {
    return t(set === 'colregs' ? 'reference.colregs' : `referenceSets.titles.${set}`);
  }

  function listDocuments(set: ReferenceSet | null): SearchDocument[] {
    return results.documents.filter((document) => set === null || document.set === set);
  }

  const documents = listDocuments(selectedSet);
  const filterOptions = [...new Set(results.documents.map(({ set }) => set))].map((set) => ({
    value: set,
    label: getSetTitle(set),
    count: listDocuments(set).length,
  }));

  return (
    <>
      <FilterChips
        options={filterOptions}
        value={selectedSet}
        onChange={(set) => setFilter({ results, set })}
      />
      <FlatList
        {...useSearchScrollProps()}
        ref={listRef}
        data={documents}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        keyExtractor={(document) => document.id}
        renderItem={({ item, index }) => (
          <PanelCell index={index} cellCount={documents.length}>
            <ResultRow
              document={item}
              setTitle={getSetTitle(item.set)}
              matchPattern={matchPattern}
            />
          </PanelCell>
        )}
      />
    </>
  );
}
