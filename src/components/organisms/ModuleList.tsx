import type { ReactElement } from 'react';
import { MODULES } from '../../content/syllabus';
import type { Module } from '../../domain/syllabus/types';
import { selectUnlockedModules } from '../../store/entitlement/selectors';
import { useAppSelector } from '../../store/hooks';
import { ListPanel } from '../molecules/ListPanel';
import { ListRow } from '../molecules/ListRow';
import { LockMark } from '../molecules/LockMark';
import { ModuleIcon } from '../molecules/ModuleIcon';

interface ModuleListProps {
  onSelect: (module: Module, isUnlocked: boolean) => void;
}

/** Every module as a row, unlocked ones first. */
export function ModuleList({ onSelect }: ModuleListProps): ReactElement {
  const unlockedModules = useAppSelector(selectUnlockedModules);
  return (
    <ListPanel>
      {[...new Set([...unlockedModules, ...MODULES])].map((module) => {
        const isUnlocked = unlockedModules.includes(module);
        return (
          <ListRow
            key={module.id}
            title={module.title}
            isTitleEnglish
            leading={<ModuleIcon moduleId={module.id} />}
            indicator={isUnlocked ? undefined : <LockMark />}
            onPress={() => onSelect(module, isUnlocked)}
          />
        );
      })}
    </ListPanel>
  );
}
