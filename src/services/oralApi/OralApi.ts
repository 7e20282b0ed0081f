import type { Receipt } from '../../domain/entitlement/entitlement';
import type { ApiErrorBody, CreatedSitting } from '../../domain/oral/protocol';
import type { QuotaUsage } from '../../domain/oral/quota';
import type { OralReport } from '../../domain/oral/report';

export interface Caller {
  installId: string;
  receipt: Receipt | null;
}

/** The server answered with one of its documented refusals. */
export class OralApiError extends Error {
  constructor(readonly body: ApiErrorBody) {
    super(`${body.code}: ${body.message}`);
  }
}

/** Each method rejects with `OralApiError`, `TimeoutError` or a network error. */
export interface OralApi {
  fetchQuota(caller: Caller): Promise<QuotaUsage>;
  /** An empty `moduleIds` is the whole syllabus. */
  createSitting(installId: string, receipt: Receipt, moduleIds: string[]): Promise<CreatedSitting>;
  /** Resolves to null while the report is being prepared. */
  fetchReport(installId: string, sittingId: string): Promise<OralReport | null>;
  deleteUserData(caller: Caller): Promise<void>;
}
