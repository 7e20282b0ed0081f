import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { getModuleLabel } from '../../syllabusLookup';
import { ScopeSheet } from './ScopeSheet';

interface ScopePickerProps {
  moduleIds: string[];
  onChange: (moduleIds: string[]) => void;
}

export function ScopePicker({ moduleIds, onChange }: ScopePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isWholeSyllabus = moduleIds.length === 0;
  return (
    <>
      <ListPanel>
        <ListRow
          leading={<IconTile icon={ListChecks} tone="info" />}
          title={t('oral.lobby.scope')}
          subtitle={
            isWholeSyllabus
              ? t('oral.lobby.wholeSyllabus')
              : moduleIds.map(getModuleLabel).join(', ')
          }
          isSubtitleEnglish={!isWholeSyllabus}
          onPress={() => setIsOpen(true)}
        />
      </ListPanel>
      {isOpen && (
        <ScopeSheet moduleIds={moduleIds} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
