import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';

export const subscriptionReportSchema = z
  .object({
    syncExpiresAt: instantSchema
      .nullable()
      .describe('Null, or a time at or before verifiedAt, reports a lapse or refund.'),
    unlimitedWords: z.boolean(),
    verifiedAt: instantSchema,
  })
  .meta({ id: 'SubscriptionReport' });
export type SubscriptionReport = z.infer<typeof subscriptionReportSchema>;

export const subscriptionStateSchema = z
  .object({ access: z.enum(['active', 'lapsed']), unlimitedWords: z.boolean() })
  .meta({ id: 'SubscriptionState' });
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

export const recoveryCodeResponseSchema = z.object({ recoveryCode: z.string() });
