import { Router } from 'express';
import type { Context } from '../context.js';
import { authenticateOwner, parseInput, readJsonBody } from '../http/requests.js';
import { renderIncompleteLinkPage, renderInvitePage } from './landingPage.js';
import {
  acceptInviteRequestSchema,
  createInviteRequestSchema,
  inviteParamsSchema,
} from './schemas.js';
import { acceptInvite, createInvite } from './service.js';

export function createInviteRoutes(context: Context): Router {
  return Router()
    .post('/invites', async (request, response) => {
      const caller = await authenticateOwner(context, request);
      const body = await readJsonBody(response, createInviteRequestSchema);
      response.status(201).json(await createInvite(context, caller, body));
    })
    .get('/invites/:code', (request, response) => {
      const { data: params } = inviteParamsSchema.safeParse(request.params);
      if (params) response.send(renderInvitePage(params.code));
      else response.status(404).send(renderIncompleteLinkPage());
    })
    .post('/invites/:code/accept', async (request, response) => {
      const { code } = parseInput(inviteParamsSchema, request.params);
      const body = await readJsonBody(response, acceptInviteRequestSchema);
      response.json(await acceptInvite(context, code, body));
    });
}
