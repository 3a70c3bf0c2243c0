import { Router } from 'express';
import type { Context } from '../context.js';
import { profiles } from '../database/schema.js';
import { ApiError } from '../http/errors.js';

export function createHealthRoutes({ database, logger }: Context): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await database.select({ id: profiles.id }).from(profiles).limit(0);
    } catch (error) {
      logger.error({ error }, 'health check failed');
      throw new ApiError('unavailable', 'The database is unreachable or not migrated');
    }
    response.json({ status: 'ok' });
  });
}
