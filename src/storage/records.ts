import { z } from 'zod';
import { entitlementSchema } from '../domain/entitlement/entitlement';
import { cardProgressSchema, type ModuleCardProgress } from '../domain/flashcards/cardState';
import {
  activeMockSchema,
  mockAttemptSchema,
  type MockAttempt,
} from '../domain/mockExams/mockAttempt';
import { mockHistorySchema } from '../domain/mockExams/mockHistory';
import { mockTimerSchema } from '../domain/mockExams/mockTimer';
import { quotaUsageSchema } from '../domain/oral/quota';
import { oralReportSchema, type OralReport } from '../domain/oral/report';
import { pendingReportsSchema, reportHistorySchema } from '../domain/oral/reportHistory';
import { lessonProgressSchema } from '../domain/progress/lessonProgress';
import { settingsSchema } from '../domain/settings/settings';
import type { RecordDefinition } from './Repository';

function defineKeyValue<T>(name: string, schema: z.ZodType<T>): RecordDefinition<T> {
  return { name, location: 'keyValue', schema };
}

function defineFile<T>(name: string, schema: z.ZodType<T>): RecordDefinition<T> {
  return { name, location: 'file', schema };
}

export const SETTINGS_RECORD = defineKeyValue('settings', settingsSchema);
export const ENTITLEMENT_RECORD = defineKeyValue('entitlement', entitlementSchema.nullable());
export const MOCK_TIMER_RECORD = defineKeyValue('mockTimer', mockTimerSchema.nullable());

/** Settings that an import has brought, which the next launch moves into `SETTINGS_RECORD`. */
export const IMPORTED_SETTINGS_RECORD = defineFile(
  'importedSettings',
  settingsSchema.pick({ examDate: true }).nullable(),
);
export const LESSONS_RECORD = defineFile('lessons', lessonProgressSchema);
export const ACTIVE_MOCK_RECORD = defineFile('activeMock', activeMockSchema.nullable());
export const MOCK_HISTORY_RECORD = defineFile('mockHistory', z.compile(mockHistorySchema));

export const CARDS_DIRECTORY = 'cards';
// Launch validates every card and the whole mock history, so those two schemas are compiled.
const moduleCardProgressSchema = z.compile(z.record(z.string(), cardProgressSchema));

export function getCardsRecord(moduleId: string): RecordDefinition<ModuleCardProgress> {
  return defineFile(`${CARDS_DIRECTORY}/${moduleId}`, moduleCardProgressSchema);
}

export const ATTEMPTS_DIRECTORY = 'attempts';

export function getAttemptRecord(attemptId: string): RecordDefinition<MockAttempt> {
  return defineFile(`${ATTEMPTS_DIRECTORY}/${attemptId}`, mockAttemptSchema);
}

export const ORAL_QUOTA_RECORD = defineKeyValue('oralQuota', quotaUsageSchema.nullable());
export const PENDING_REPORTS_RECORD = defineKeyValue('pendingReports', pendingReportsSchema);
export const REPORT_HISTORY_RECORD = defineFile('reportHistory', reportHistorySchema);

export const REPORTS_DIRECTORY = 'reports';

export function getReportRecord(sittingId: string): RecordDefinition<OralReport> {
  return defineFile(`${REPORTS_DIRECTORY}/${sittingId}`, oralReportSchema);
}
