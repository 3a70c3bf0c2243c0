import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRoutes } from './accounts/routes.js';
import type { Context } from './context.js';
import { createHealthRoutes } from './health/routes.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createCorsHandler, createRateLimiter, createRequestLogger } from './http/middleware.js';
import { createInviteRoutes } from './invites/routes.js';
import { createMediaRoutes } from './media/routes.js';
import { createMemberRoutes } from './members/routes.js';
import { createProfileRoutes } from './profiles/routes.js';
import { createSessionRoutes } from './sessions/routes.js';
import { createSyncRoutes } from './sync/routes.js';

export function createApp(context: Context): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet(), createCorsHandler(config.CORS_ORIGINS));
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('cache-control', 'no-store');
    next();
  });
  app.use(['/sessions', '/account/recovery-code', '/invites'], createRateLimiter(config));

  app.use(
    createSyncRoutes(context),
    createMediaRoutes(context),
    createProfileRoutes(context),
    createSessionRoutes(context),
    createAccountRoutes(context),
    createInviteRoutes(context),
    createMemberRoutes(context),
    createHealthRoutes(context),
  );

  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
