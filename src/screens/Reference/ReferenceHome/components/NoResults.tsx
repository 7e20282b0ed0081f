import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Stack';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { SearchScrollView } from '../../../../components/organisms/SearchScreen';

const EXAMPLE_QUERIES = ['Rule 17', 'red over white', '1 long 2 short', 'Q(6)+LFl', 'ch 13'];

export function NoResults({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchScrollView>
      <EmptyState
        icon={SearchX}
        title={t('reference.emptyTitle')}
        message={t('reference.emptyMessage')}
      >
        <Row isWrapping style={{ justifyContent: 'center' }}>
          {EXAMPLE_QUERIES.map((query) => (
            <Chip
              key={query}
              icon={Search}
              label={query}
              isEnglish
              onPress={() => onSearch(query)}
            />
          ))}
        </Row>
      </EmptyState>
    </SearchScrollView>
  );
}
