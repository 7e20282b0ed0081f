import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchScreen } from '../../../components/organisms/SearchScreen';
import { findReferenceResults } from '../../../content/searchReference';
import { NoResults } from './components/NoResults';
import { ResultList } from './components/ResultList';
import { SetGallery } from './components/SetGallery';

export function ReferenceHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // Memoised, so that a keystroke renders only the field and the results follow at low priority.
  const content = useMemo(() => {
    if (deferredQuery.trim() === '') return <SetGallery />;
    const results = findReferenceResults(deferredQuery);
    return results.documents.length > 0 ? (
      <ResultList results={results} />
    ) : (
      <NoResults onSearch={setQuery} />
    );
  }, [deferredQuery]);

  return (
    <SearchScreen
      title={t('tabs.Reference')}
      label={t('reference.searchLabel')}
      query={query}
      isQueryEnglish
      onChangeQuery={setQuery}
    >
      {content}
    </SearchScreen>
  );
}
