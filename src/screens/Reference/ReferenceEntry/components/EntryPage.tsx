import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Stack';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { Screen } from '../../../../components/organisms/Screen';
import type { IllustratedSet, SetItem } from '../../../../domain/reference/setItems';
import type { RootScreenProps } from '../../../../navigation/routes';

interface EntryPageProps {
  set: IllustratedSet;
  previousItem?: SetItem;
  nextItem?: SetItem;
  children: ReactNode;
}

/** Previous and Next replace the entry, so Back still leaves in one step. */
export function EntryPage({ set, previousItem, nextItem, children }: EntryPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ReferenceEntry'>['navigation']>();
  const neighbours = [
    { label: t('referenceSets.previous'), item: previousItem },
    { label: t('referenceSets.next'), item: nextItem },
  ];
  return (
    <Screen
      header={<ScreenHeader title={t(`referenceSets.titles.${set}`)} />}
      footer={
        <Row align="stretch">
          {neighbours.map(({ label, item }) => (
            <Button
              key={label}
              variant="subtle"
              label={label}
              isDisabled={!item}
              onPress={() => navigation.setParams({ entryId: item?.entryId })}
              style={{ flex: 1 }}
            />
          ))}
        </Row>
      }
    >
      {children}
    </Screen>
  );
}
