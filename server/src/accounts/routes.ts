import { Router } from 'express';
import type { Context } from '../context.js';
import { authenticateOwner, readJsonBody } from '../http/requests.js';
import { subscriptionReportSchema } from './schemas.js';
import { deleteAccount, replaceRecoveryCode, reportSubscription } from './service.js';

export function createAccountRoutes(context: Context): Router {
  return Router()
    .put('/subscription', async (request, response) => {
      const caller = await authenticateOwner(context, request);
      const report = await readJsonBody(response, subscriptionReportSchema);
      response.json(await reportSubscription(context, caller, report));
    })
    .post('/account/recovery-code', async (request, response) => {
      const caller = await authenticateOwner(context, request);
      response.json({ recoveryCode: await replaceRecoveryCode(context, caller) });
    })
    .delete('/account', async (request, response) => {
      await deleteAccount(context, await authenticateOwner(context, request));
      response.status(204).end();
    });
}
