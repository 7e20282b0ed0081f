import BookA from 'lucide-react-native/icons/book-a';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { FilterChips } from '../../../components/molecules/FilterChips';
import { SearchScreen, SearchScrollView } from '../../../components/organisms/SearchScreen';
import { searchGlossary } from '../../../content/glossary';
import { MODULES } from '../../../content/syllabus';
import { createQueryPattern } from '../../../domain/glossary/createQueryPattern';
import { useLanguageTag } from '../../../i18n/LanguageProvider';
import { GlossaryList } from './components/GlossaryList';

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguageTag();
  const [query, setQuery] = useState('');
  const [moduleId, setModuleId] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchGlossary(deferredQuery, language), [deferredQuery, language]);
  const matchPattern = useMemo(() => createQueryPattern(deferredQuery), [deferredQuery]);
  const filterOptions = MODULES.map((module) => ({
    value: module.id,
    label: module.shortTitle,
    count: matches.filter((entry) => entry.moduleId === module.id).length,
    isEnglish: true,
  })).filter((option) => option.count > 0);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setModuleId(null);
  }

  return (
    <SearchScreen
      title={t('tabs.Glossary')}
      label={t('glossary.searchLabel')}
      query={query}
      onChangeQuery={changeQuery}
    >
      {matches.length === 0 ? (
        <SearchScrollView>
          <EmptyState
            icon={BookA}
            title={t('glossary.emptyTitle')}
            message={t('glossary.emptyMessage')}
          >
            <Button
              variant="subtle"
              label={t('glossary.showAll')}
              onPress={() => changeQuery('')}
            />
          </EmptyState>
        </SearchScrollView>
      ) : (
        <>
          <FilterChips options={filterOptions} value={moduleId} onChange={setModuleId} />
          <GlossaryList
            key={`${moduleId} ${deferredQuery}`}
            entries={matches.filter((entry) => moduleId === null || entry.moduleId === moduleId)}
            matchPattern={matchPattern}
            isGroupedByInitial={moduleId === null && deferredQuery.trim() === ''}
          />
        </>
      )}
    </SearchScreen>
  );
}
