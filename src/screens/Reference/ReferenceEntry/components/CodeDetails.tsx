import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HoistFigure } from '../../../../components/figures/Flags';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { getById } from '../../../../content/getById';
import { listCodeFlags } from '../../../../content/referenceSets';
import type { CodeFlag, CodeGroup } from '../../../../domain/reference/setItems';
import { EnglishRow } from '../../components/EnglishRow';
import { FactRow } from '../../components/FactRow';
import { FigureFrame } from '../../components/FigureFrame';
import { useOpenSetItem } from '../../hooks/useOpenSetItem';
import { EntryHeading } from './EntryHeading';
import { MorseCode } from './MorseCode';

const THUMBNAIL_SIZE = { width: 76, height: 48 };

export function FlagDetail({ item: flag }: { item: CodeFlag }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FigureFrame>
        <HoistFigure flagIds={[flag.id]} description={flag.appearance} />
      </FigureFrame>
      <EntryHeading overline={flag.name} title={flag.summary} lead={flag.meaning} />
      <ListPanel>
        {flag.phonetic !== undefined && (
          <FactRow label={t('referenceSets.code.phonetic')}>{flag.phonetic}</FactRow>
        )}
        {flag.morse !== undefined && (
          <FactRow label={t('referenceSets.code.morse')}>
            <MorseCode code={flag.morse} />
          </FactRow>
        )}
        <FactRow label={t('referenceSets.appearance')}>{flag.appearance}</FactRow>
      </ListPanel>
      {flag.isSoundRestricted && (
        <Notice icon={Volume2} tone="info" message={t('referenceSets.code.soundRestricted')} />
      )}
    </>
  );
}

export function GroupDetail({ item: group }: { item: CodeGroup }): ReactElement {
  const { t } = useTranslation();
  const openItem = useOpenSetItem();
  const flags = group.flagIds.map((flagId) => getById(listCodeFlags(), flagId));
  return (
    <>
      <FigureFrame>
        <HoistFigure
          flagIds={group.flagIds}
          description={flags.map(({ name }) => name).join(' above ')}
        />
      </FigureFrame>
      <EntryHeading overline={group.category} title={group.id} lead={group.meaning} />
      <SectionTitle>{t('referenceSets.code.readFromTop')}</SectionTitle>
      <ListPanel>
        {flags.map((flag) => (
          <EnglishRow
            key={flag.id}
            title={flag.name}
            subtitle={flag.phonetic ?? flag.summary}
            leading={
              <FigureFrame isThumbnail>
                <HoistFigure flagIds={[flag.id]} size={THUMBNAIL_SIZE} />
              </FigureFrame>
            }
            onPress={() => openItem(flag)}
          />
        ))}
      </ListPanel>
    </>
  );
}
