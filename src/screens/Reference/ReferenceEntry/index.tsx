import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import {
  listBeaufortSteps,
  listBuoyMarks,
  listCloudGenera,
  listCodeFlags,
  listCodeGroups,
  listDouglasSteps,
  listLightsConfigurations,
  listSignals,
  listVhfChannels,
} from '../../../content/referenceSets';
import type { IllustratedSet, SetItem } from '../../../domain/reference/setItems';
import type { RootScreenProps } from '../../../navigation/routes';
import { LightsAtlas } from '../LightsAtlas';
import { ChannelDetail } from './components/ChannelDetail';
import { CloudDetail } from './components/CloudDetail';
import { FlagDetail, GroupDetail } from './components/CodeDetails';
import { EntryPage } from './components/EntryPage';
import { MarkDetail } from './components/MarkDetail';
import { ScaleDetail } from './components/ScaleDetail';
import { SignalDetail } from './components/SignalDetail';

/** Returns the page for `entryId`. It loads only the set that the id's prefix names. */
function findPage(entryId: string): ReactElement | undefined {
  function findIn<T extends SetItem>(
    set: IllustratedSet,
    listItems: () => T[],
    Detail: (props: { item: T }) => ReactElement,
  ): ReactElement | undefined {
    const items = entryId.startsWith(`${set}-`) ? listItems() : [];
    const index = items.findIndex((candidate) => candidate.entryId === entryId);
    const item = items[index];
    if (!item) return undefined;
    return (
      <EntryPage key={entryId} set={set} items={items} index={index}>
        <Detail item={item} />
      </EntryPage>
    );
  }

  if (entryId.startsWith('lights-')) {
    const configuration = listLightsConfigurations().find((item) => item.entryId === entryId);
    return configuration && <LightsAtlas key={entryId} initialConfigurationId={configuration.id} />;
  }
  return (
    findIn('buoyage', listBuoyMarks, MarkDetail) ??
    findIn('sound', listSignals, SignalDetail) ??
    findIn('code', listCodeFlags, FlagDetail) ??
    findIn('code', listCodeGroups, GroupDetail) ??
    findIn('vhf', listVhfChannels, ChannelDetail) ??
    findIn('beaufort', listBeaufortSteps, ScaleDetail) ??
    findIn('douglas', listDouglasSteps, ScaleDetail) ??
    findIn('cloud', listCloudGenera, CloudDetail)
  );
}

export function ReferenceEntryScreen({
  route,
  navigation,
}: RootScreenProps<'ReferenceEntry'>): ReactElement {
  const { t } = useTranslation();
  return (
    findPage(route.params.entryId) ?? (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={SearchX}
          title={t('referenceSets.notFoundTitle')}
          message={t('referenceSets.notFoundMessage')}
        >
          <Button
            label={t('referenceSets.openReference')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Reference' })}
          />
        </EmptyState>
      </Screen>
    )
  );
}
