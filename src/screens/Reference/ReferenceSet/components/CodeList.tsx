import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HoistFigure } from '../../../../components/figures/Flags';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { listCodeFlags, listCodeGroups } from '../../../../content/referenceSets';
import { ItemSections } from './ItemSections';

const TABS = ['flags', 'groups'] as const;
const FLAG_SIZE = { width: 170, height: 100 };
const HOIST_SIZE = { width: 76, height: 84 };

export function CodeList(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('flags');
  return (
    <>
      <SegmentedControl
        label={t('referenceSets.titles.code')}
        options={TABS.map((value) => ({ value, label: t(`referenceSets.code.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'flags' ? (
        <ItemSections
          key={tab}
          layout="tiles"
          items={listCodeFlags()}
          getPreview={({ id, name, phonetic, summary }) => ({
            title: phonetic ? `${id} · ${phonetic}` : name,
            subtitle: summary,
            picture: <HoistFigure flagIds={[id]} size={FLAG_SIZE} />,
          })}
        />
      ) : (
        <ItemSections
          key={tab}
          layout="rows"
          items={listCodeGroups()}
          getPreview={({ id, meaning, flagIds }) => ({
            title: id,
            subtitle: meaning,
            picture: <HoistFigure flagIds={flagIds} size={HOIST_SIZE} />,
          })}
        />
      )}
    </>
  );
}
