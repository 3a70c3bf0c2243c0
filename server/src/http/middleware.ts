import cors from 'cors';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { CHECKSUM_HEADER } from '../media/schemas.js';
import { ApiError } from './errors.js';

/** Logs the route pattern, never the URL: it can contain an invite code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        errorCode: response.locals.errorCode as string | undefined,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(entry, response.writableFinished ? 'request completed' : 'request aborted');
    });
    next();
  };
}

/** An allowed origin that ends in `:*` matches any port. */
export function createCorsHandler(allowedOrigins: string[]): RequestHandler {
  const isAllowed = (origin: string): boolean =>
    allowedOrigins.includes(origin) || allowedOrigins.includes(origin.replace(/:\d+$/, ':*'));
  return cors({
    origin: (origin, callback) => callback(null, origin !== undefined && isAllowed(origin)),
    exposedHeaders: [CHECKSUM_HEADER, 'retry-after'],
    maxAge: 7_200,
  });
}

export function createRateLimiter(config: Config): RequestHandler {
  return rateLimit({
    limit: config.RATE_LIMIT_REQUEST_COUNT,
    windowMs: config.RATE_LIMIT_WINDOW_SECONDS * 1000,
    standardHeaders: true,
    legacyHeaders: false,
    // This check prints the client address.
    validate: { ip: false },
    handler: (_request, _response, next) => next(new ApiError('rate_limited', 'Too many requests')),
  });
}
