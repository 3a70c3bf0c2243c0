import { Router } from 'express';
import type { Context } from '../context.js';
import { authenticateOwner, authenticateRequest, parseInput } from '../http/requests.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteProfile, listProfiles } from './service.js';

export function createProfileRoutes(context: Context): Router {
  return Router()
    .get('/profiles', async (request, response) => {
      response.json(await listProfiles(context, await authenticateRequest(context, request)));
    })
    .delete('/profiles/:id', async (request, response) => {
      const caller = await authenticateOwner(context, request);
      await deleteProfile(context, caller, parseInput(idParamsSchema, request.params).id);
      response.status(204).end();
    });
}
