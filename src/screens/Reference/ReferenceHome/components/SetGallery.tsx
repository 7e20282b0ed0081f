import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Panel } from '../../../../components/atoms/Panel';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { SearchScrollView } from '../../../../components/organisms/SearchScreen';
import { countSetEntries } from '../../../../content/searchReference';
import type { IllustratedSet } from '../../../../domain/reference/setItems';
import { SPACING } from '../../../../theme/metrics';
import { FigureFrame } from '../../components/FigureFrame';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { EntryPicture } from './EntryPicture';

interface SetCover {
  set: IllustratedSet;
  entryId: string;
}

const COVER_ROWS: SetCover[][] = [
  [
    { set: 'lights', entryId: 'lights-ram-50m-or-more-making-way' },
    { set: 'buoyage', entryId: 'buoyage-north-cardinal' },
  ],
  [
    { set: 'code', entryId: 'code-o' },
    { set: 'sound', entryId: 'sound-fog-hampered' },
  ],
  [
    { set: 'vhf', entryId: 'vhf-16' },
    { set: 'cloud', entryId: 'cloud-cumulus' },
  ],
  [
    { set: 'beaufort', entryId: 'beaufort-9' },
    { set: 'douglas', entryId: 'douglas-swell-7' },
  ],
];

function SetTile({ set, entryId }: SetCover): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const picture = <EntryPicture set={set} entryId={entryId} isLarge={!isCompact} />;
  return (
    <Panel
      onPress={() => navigation.navigate('ReferenceSet', { set })}
      style={isCompact ? styles.row : styles.tile}
    >
      {isCompact ? <FigureFrame isThumbnail>{picture}</FigureFrame> : picture}
      <Column isFlexible={isCompact} style={!isCompact && styles.caption}>
        <AppText variant="label">{t(`referenceSets.titles.${set}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('reference.entryCount', { count: countSetEntries(set) })}
        </AppText>
      </Column>
    </Panel>
  );
}

/** What the Reference tab shows before a search: a way into each set. */
export function SetGallery(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const CoverGroup = useIsCompactLayout() ? Column : Row;
  return (
    <SearchScrollView>
      <Column gap="md" style={styles.gallery}>
        <Hero>
          <Column gap="xs">
            <AppText role="heading" variant="headline">
              {t('reference.colregs')}
            </AppText>
            <AppText color="textSecondary">{t('reference.colregsSummary')}</AppText>
          </Column>
          <Button
            icon={Scale}
            label={t('reference.readRules')}
            onPress={() => navigation.navigate('ColregsIndex')}
          />
        </Hero>
        {COVER_ROWS.map((covers, rowIndex) => (
          <CoverGroup key={rowIndex} gap="md" align="stretch">
            {covers.map((cover) => (
              <SetTile key={cover.set} {...cover} />
            ))}
          </CoverGroup>
        ))}
      </Column>
    </SearchScrollView>
  );
}

const styles = StyleSheet.create({
  gallery: { paddingTop: SPACING.xs },
  tile: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  caption: { padding: SPACING.md },
});
