import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { MAX_BODY_BYTES } from '../limits.js';
import { StoreUnavailableError } from '../receipts/ReceiptVerifier.js';
import { ApiError } from './errors.js';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof StoreUnavailableError) {
    return new ApiError('store_unavailable', 'The store could not verify the receipt; retry later');
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  reply.code(apiError.statusCode).send(apiError.body);
}
