import createClient from 'openapi-fetch';
import type { paths } from '../../domain/oral/generated/api';
import type { ApiErrorBody, SittingScope } from '../../domain/oral/protocol';
import { oralReportSchema, type OralReport } from '../../domain/oral/report';
import { withTimeout } from '../withTimeout';
import { OralApiError, type Caller, type OralApi } from './OralApi';

/** Long enough for a satellite link and the server's own request to the store. */
export const REQUEST_TIMEOUT_MS = 20_000;

interface ApiResponse<Data> {
  data?: Data;
  error?: ApiErrorBody;
  response: Response;
}

function buildOptions(
  installId: string,
  signal: AbortSignal,
): Pick<RequestInit, 'headers' | 'signal'> {
  return { headers: { Authorization: `Bearer ${installId}` }, signal };
}

function buildReceiptParams({ receipt }: Caller): paths['/me']['delete']['parameters'] {
  return { header: { 'x-receipt-store': receipt?.store, 'x-receipt-token': receipt?.token } };
}

/** Accepts only `expectedStatuses`, so a captive portal's 200 never counts as a deletion. */
async function sendRequest<Data>(
  expectedStatuses: number[],
  send: (signal: AbortSignal) => Promise<ApiResponse<Data>>,
): Promise<Data> {
  const abortController = new AbortController();
  const { data, error, response } = await withTimeout(
    send(abortController.signal),
    REQUEST_TIMEOUT_MS,
  ).catch((failure: unknown) => {
    abortController.abort();
    throw failure;
  });
  if (expectedStatuses.includes(response.status)) return data as Data;
  throw error?.code ? new OralApiError(error) : new Error(`Unexpected status ${response.status}`);
}

export function createOralApi(
  baseUrl: string,
  fetch?: (request: Request) => Promise<Response>,
): OralApi {
  const client = createClient<paths>({ baseUrl, fetch });
  return {
    async fetchQuota(caller) {
      const { used, limit, resetDate } = await sendRequest([200], (signal) =>
        client.GET('/oral/quota', {
          ...buildOptions(caller.installId, signal),
          params: buildReceiptParams(caller),
        }),
      );
      return { used, limit, resetDate };
    },

    createSitting: (installId, receipt, moduleIds) =>
      sendRequest([201], (signal) =>
        client.POST('/oral/sittings', {
          ...buildOptions(installId, signal),
          body: { receipt, scope: moduleIds as SittingScope },
        }),
      ),

    async fetchReport(installId, sittingId) {
      const body = await sendRequest([200, 202], (signal) =>
        client.GET('/oral/sittings/{id}/report', {
          ...buildOptions(installId, signal),
          params: { path: { id: sittingId } },
        }),
      );
      return 'status' in body ? null : oralReportSchema.parse(body satisfies OralReport);
    },

    async deleteUserData(caller) {
      await sendRequest([204], (signal) =>
        client.DELETE('/me', {
          ...buildOptions(caller.installId, signal),
          params: buildReceiptParams(caller),
        }),
      );
    },
  };
}
