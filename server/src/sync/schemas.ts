import { z } from 'zod';
import { idSchema, personNameSchema } from '../http/schemas.js';
import { MAX_PULL_RECORD_COUNT, MAX_PUSH_CHANGE_COUNT } from '../limits.js';
import { changeResultSchema, changeSchema } from './changeSchemas.js';
import { recordSchema } from './recordSchemas.js';

const cursorSchema = z.string().max(100);

/** Leaves `changes` unparsed, so that an invalid change is rejected alone. */
export const pushEnvelopeSchema = z.object({
  profileId: idSchema,
  cursor: cursorSchema.optional().describe('The stored pull cursor, if there is one.'),
  mode: z.enum(['normal', 'restore']).optional(),
  displayName: personNameSchema.optional().describe("Updates the caller's member record."),
  changes: z.array(z.unknown()),
});
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

export const pushRequestSchema = pushEnvelopeSchema
  .extend({ changes: z.array(changeSchema).max(MAX_PUSH_CHANGE_COUNT) })
  .meta({ id: 'PushRequest' });

export const pushResponseSchema = z
  .object({
    results: z.array(changeResultSchema).describe('In the order of `changes`.'),
    cursor: cursorSchema
      .optional()
      .describe('The new head, if a pull would only return what this push sent.'),
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  profileId: idSchema,
  since: cursorSchema.optional().describe('Omitted or empty to pull from the start.'),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_RECORD_COUNT).optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    records: z.array(recordSchema),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    remainingWordCount: z
      .int()
      .nullable()
      .describe('How many words an editor may still add. Null without a limit, and for the owner.'),
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
