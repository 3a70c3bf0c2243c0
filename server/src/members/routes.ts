import { Router } from 'express';
import type { Context } from '../context.js';
import { authenticateRequest, parseInput } from '../http/requests.js';
import { idParamsSchema } from '../http/schemas.js';
import { removeMember } from './service.js';

export function createMemberRoutes(context: Context): Router {
  return Router().delete('/members/:id', async (request, response) => {
    const caller = await authenticateRequest(context, request);
    await removeMember(context, caller, parseInput(idParamsSchema, request.params).id);
    response.status(204).end();
  });
}
