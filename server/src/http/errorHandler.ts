import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './errors.js';

/** SQLSTATE classes for connection, resource and operator failures, and socket errors. */
const UNAVAILABLE_CODE = /^(08|53|57|ECONN|ETIMEDOUT|EPIPE)/;

function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return UNAVAILABLE_CODE.test(code) || isDatabaseUnavailable(error.cause);
}

/** Maps any error to its response, and logs those that are the server's fault. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parsers set `status` on errors that the request caused.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('payload_too_large', 'The body exceeds the size limit');
  if (status === 415) return new ApiError('unsupported_media_type', 'Unsupported body encoding');
  if (status < 500) return new ApiError('invalid_request', 'The URL or body is malformed');

  logger.error({ error }, 'request failed');
  return isDatabaseUnavailable(error)
    ? new ApiError('unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'The request failed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error, _request, response, _next) => {
    const { status, code, message } = convertToApiError(error, logger);
    response.locals.errorCode = code;
    response.status(status).json({ error: { code, message } });
  };
}
