import { Router } from 'express';
import type { Context } from '../context.js';
import { authenticateOwner, parseInput, readJsonBody } from '../http/requests.js';
import { idParamsSchema } from '../http/schemas.js';
import { createSessionRequestSchema, recoverSessionRequestSchema } from './schemas.js';
import { createAccountSession, deleteSession, listSessions, recoverSession } from './service.js';

export function createSessionRoutes(context: Context): Router {
  return Router()
    .post('/sessions', async (_request, response) => {
      const body = await readJsonBody(response, createSessionRequestSchema);
      response.status(201).json(await createAccountSession(context, body));
    })
    .post('/sessions/recover', async (_request, response) => {
      const body = await readJsonBody(response, recoverSessionRequestSchema);
      response.status(201).json(await recoverSession(context, body));
    })
    .get('/sessions', async (request, response) => {
      const caller = await authenticateOwner(context, request);
      response.json({ sessions: await listSessions(context, caller) });
    })
    .delete('/sessions/:id', async (request, response) => {
      const caller = await authenticateOwner(context, request);
      await deleteSession(context, caller, parseInput(idParamsSchema, request.params).id);
      response.status(204).end();
    });
}
