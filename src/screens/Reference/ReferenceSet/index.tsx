import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import type { IllustratedSet } from '../../../domain/reference/setItems';
import type { RootScreenProps } from '../../../navigation/routes';
import { LightsAtlas } from '../LightsAtlas';
import { ChannelList } from './components/ChannelList';
import { CloudList } from './components/CloudList';
import { CodeList } from './components/CodeList';
import { MarkList } from './components/MarkList';
import { BeaufortList, DouglasList } from './components/ScaleLists';
import { SignalList } from './components/SignalList';

const LISTS: Record<Exclude<IllustratedSet, 'lights'>, ComponentType> = {
  buoyage: MarkList,
  sound: SignalList,
  code: CodeList,
  vhf: ChannelList,
  beaufort: BeaufortList,
  douglas: DouglasList,
  cloud: CloudList,
};

export function ReferenceSetScreen({ route }: RootScreenProps<'ReferenceSet'>): ReactElement {
  const { t } = useTranslation();
  const { set } = route.params;
  if (set === 'lights') return <LightsAtlas />;

  const List = LISTS[set];
  return (
    <Screen key={set} header={<ScreenHeader title={t(`referenceSets.titles.${set}`)} />}>
      <List />
    </Screen>
  );
}
