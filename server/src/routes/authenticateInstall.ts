import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api/errors.js';
import { hashToken } from '../hashing.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by authenticateInstall. */
    installHash: string;
  }
}

const BEARER_PATTERN = /^Bearer ([\w-]{32,128})$/;

export const INSTALL_SECURITY = [{ installId: [] }];

export async function authenticateInstall(request: FastifyRequest): Promise<void> {
  const installId = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  if (installId === undefined) {
    throw new ApiError(
      'unauthorized',
      'Authorization must be "Bearer <install id>", with 32 to 128 URL-safe characters',
    );
  }
  request.installHash = hashToken(installId);
}
