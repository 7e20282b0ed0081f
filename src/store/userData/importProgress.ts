import { MODULES } from '../../content/syllabus';
import type { ModuleCardProgress } from '../../domain/flashcards/cardState';
import { parseProgressExport, type ParsedExport } from '../../domain/progress/parseProgressExport';
import { MAX_IMPORT_MEGABYTES, type ProgressExport } from '../../domain/progress/progressExport';
import {
  getAttemptRecord,
  getCardsRecord,
  getReportRecord,
  IMPORTED_SETTINGS_RECORD,
  LESSONS_RECORD,
} from '../../storage/records';
import type { FileRecord } from '../../storage/Repository';
import type { AppThunk } from '../createStore';

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

/** Lets the user choose a file, and validates it. Resolves to null if they choose none. */
export function pickProgressFile(): AppThunk<Promise<ParsedExport | null>> {
  return async (_dispatch, _getState, { services }) => {
    const file = await services.filePicker.pickTextFile(MAX_IMPORT_BYTES).catch(() => null);
    if (file === null) return { status: 'refused', cause: 'unreadable' };
    if (file.status === 'cancelled') return null;
    if (file.status === 'tooLarge') return { status: 'refused', cause: 'tooLarge' };
    const moduleIds = MODULES.map((module) => module.id);
    return parseProgressExport(file.text, moduleIds);
  };
}

/** The next launch rebuilds the mock and report indexes from these records. */
function buildFileRecords({
  examDate,
  cards,
  lessons,
  attempts,
  oralReports,
}: ProgressExport): FileRecord[] {
  const cardsByModule = new Map<string, ModuleCardProgress>();
  for (const { moduleId, ...card } of cards) {
    const moduleProgress = cardsByModule.get(moduleId) ?? {};
    moduleProgress[card.cardId] = card;
    cardsByModule.set(moduleId, moduleProgress);
  }
  const lessonProgress = Object.fromEntries(lessons.map((lesson) => [lesson.lessonId, lesson]));
  return [
    { name: IMPORTED_SETTINGS_RECORD.name, value: { examDate } },
    { name: LESSONS_RECORD.name, value: lessonProgress },
    ...[...cardsByModule].map(([moduleId, value]) => ({
      name: getCardsRecord(moduleId).name,
      value,
    })),
    ...attempts.map((value) => ({ name: getAttemptRecord(value.id).name, value })),
    ...oralReports.map((value) => ({ name: getReportRecord(value.sittingId).name, value })),
  ];
}

/** Replaces the stored progress, or rejects and changes nothing. Relaunch afterwards. */
export function importProgress(progress: ProgressExport): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { repository }) =>
    repository.replaceFiles(buildFileRecords(progress));
}
