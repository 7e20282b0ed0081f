import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Column, Row } from '../../../../components/atoms/Stack';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { Screen } from '../../../../components/organisms/Screen';
import type { IllustratedSet, SetItem } from '../../../../domain/reference/setItems';
import type { RootScreenProps } from '../../../../navigation/routes';

/** Their degrees start at 0, so a page number would label force 8 as "9 of 13". */
const ZERO_BASED_SETS: IllustratedSet[] = ['beaufort', 'douglas'];

interface EntryPageProps {
  set: IllustratedSet;
  items: SetItem[];
  /** The index of the open entry in `items`. */
  index: number;
  children: ReactNode;
}

/** Previous and Next replace the entry, so Back still leaves in one step. */
export function EntryPage({ set, items, index, children }: EntryPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ReferenceEntry'>['navigation']>();

  function renderButton(direction: 'previous' | 'next', item?: SetItem): ReactElement {
    return (
      <IconButton
        shape="square"
        icon={direction === 'next' ? ChevronRight : ChevronLeft}
        isDirectional
        label={t(`referenceSets.${direction}`)}
        isDisabled={!item}
        onPress={() => navigation.setParams({ entryId: item?.entryId })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`referenceSets.titles.${set}`)} />}
      footer={
        <Row gap="xl">
          {renderButton('previous', items[index - 1])}
          <Column isFlexible gap="xs">
            {!ZERO_BASED_SETS.includes(set) && (
              <AppText variant="chip" color="textSecondary" isCentered>
                {t('common.outOf', { value: index + 1, total: items.length })}
              </AppText>
            )}
            <ProgressBar progress={(index + 1) / items.length} height={4} />
          </Column>
          {renderButton('next', items[index + 1])}
        </Row>
      }
    >
      {children}
    </Screen>
  );
}
