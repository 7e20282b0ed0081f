type SerializedError = { type: string; message: string; stack: string; cause?: string };

/** For the log. Omits extra properties: a PostgreSQL error's `detail` can hold a whole row. */
export function serializeError(error: Error): SerializedError {
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    cause: error.cause instanceof Error ? error.cause.message : undefined,
  };
}
