import { z } from 'zod';
import { FULL_SCOPE } from '../mockExams/mockAttempt';
import {
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  progressExportSchema,
  type ProgressExport,
} from './progressExport';

export interface ImportRefusal {
  status: 'refused';
  cause:
    | 'tooLarge'
    | 'unreadable'
    | 'notJson'
    | 'notAnExport'
    | 'newerFormat'
    | 'invalidData'
    | 'writeFailed';
  /** For `invalidData`, the path of the first invalid value, such as `cards[3].ef`. */
  field?: string;
}

export type ParsedExport = { status: 'parsed'; progress: ProgressExport } | ImportRefusal;

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), formatVersion: z.int() });

/** Papers and reports are shown under their modules' titles, so those modules must exist. */
function findUnknownModuleField(
  { attempts, oralReports }: ProgressExport,
  moduleIds: string[],
): string | undefined {
  const isUnknown = ({ moduleId }: { moduleId: string }): boolean => !moduleIds.includes(moduleId);
  const attemptIndex = attempts.findIndex(
    ({ scope, items }) =>
      (scope !== FULL_SCOPE && !moduleIds.includes(scope)) ||
      items.some((item) => isUnknown(item.question)),
  );
  if (attemptIndex >= 0) return `attempts[${attemptIndex}]`;

  const reportIndex = oralReports.findIndex(({ items, summary }) =>
    [...items, ...summary.modules, ...summary.studyNext].some(isUnknown),
  );
  return reportIndex >= 0 ? `oralReports[${reportIndex}]` : undefined;
}

/** Validates the whole of an export file's `text`. `moduleIds` lists the syllabus's modules. */
export function parseProgressExport(text: string, moduleIds: string[]): ParsedExport {
  let json: unknown;
  try {
    // `trim` also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { status: 'refused', cause: 'notJson' };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { status: 'refused', cause: 'notAnExport' };
  if (header.formatVersion > EXPORT_FORMAT_VERSION)
    return { status: 'refused', cause: 'newerFormat' };

  const { data: progress, error } = progressExportSchema.safeParse(json);
  if (error) {
    const field = z.core.toDotPath(error.issues[0]?.path ?? []);
    return { status: 'refused', cause: 'invalidData', field };
  }
  const field = findUnknownModuleField(progress, moduleIds);
  return field === undefined
    ? { status: 'parsed', progress }
    : { status: 'refused', cause: 'invalidData', field };
}
