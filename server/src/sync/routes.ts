import { Router } from 'express';
import type { Context } from '../context.js';
import { authenticateRequest, parseInput, readJsonBody } from '../http/requests.js';
import { MAX_PUSH_BYTES } from '../limits.js';
import { pullRecords } from './pullService.js';
import { pushChanges } from './pushService.js';
import { pullQuerySchema, pushEnvelopeSchema } from './schemas.js';

export function createSyncRoutes(context: Context): Router {
  return Router()
    .post('/sync/push', async (request, response) => {
      const caller = await authenticateRequest(context, request);
      const push = await readJsonBody(response, pushEnvelopeSchema, MAX_PUSH_BYTES);
      response.json(await pushChanges(context, caller, push));
    })
    .get('/sync/pull', async (request, response) => {
      const caller = await authenticateRequest(context, request);
      response.json(await pullRecords(context, caller, parseInput(pullQuerySchema, request.query)));
    });
}
