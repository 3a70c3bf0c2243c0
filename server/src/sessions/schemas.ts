import { z } from 'zod';
import { subscriptionReportSchema } from '../accounts/schemas.js';
import { createTextSchema, idSchema, instantSchema } from '../http/schemas.js';

const deviceNameSchema = createTextSchema(1, 100);

export const createSessionRequestSchema = z.object({
  deviceName: deviceNameSchema,
  subscription: subscriptionReportSchema,
});
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const recoverSessionRequestSchema = z.object({
  deviceName: deviceNameSchema,
  recoveryCode: createTextSchema(1, 100),
});
export type RecoverSessionRequest = z.infer<typeof recoverSessionRequestSchema>;

export const ownerSessionSchema = z
  .object({
    token: z.string(),
    sessionId: idSchema,
    authorId: idSchema.describe("The same for all of the owner's phones."),
  })
  .meta({ id: 'OwnerSession' });
export type OwnerSession = z.infer<typeof ownerSessionSchema>;

export const newAccountSessionSchema = ownerSessionSchema
  .extend({ recoveryCode: z.string() })
  .meta({ id: 'NewAccountSession' });
export type NewAccountSession = z.infer<typeof newAccountSessionSchema>;

const sessionSummarySchema = z
  .object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: instantSchema,
    lastSeenAt: instantSchema.describe('Accurate to one hour.'),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SessionSummary' });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const sessionListSchema = z.object({ sessions: z.array(sessionSummarySchema) });
