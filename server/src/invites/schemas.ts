import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, personNameSchema } from '../http/schemas.js';

const randomHexSchema = z
  .string()
  .regex(/^[0-9a-f]{32}$/)
  .describe('128 random bits in lowercase hexadecimal.');

export const inviteParamsSchema = z.object({ code: randomHexSchema });

export const createInviteRequestSchema = z.object({
  profileId: idSchema,
  code: randomHexSchema,
  ownerName: createTextSchema(1, 40),
  inviteeName: personNameSchema.optional().describe('Labels the invite until it is accepted.'),
});
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;

export const inviteSchema = z
  .object({ memberId: idSchema, expiresAt: instantSchema })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const acceptInviteRequestSchema = z.object({
  displayName: createTextSchema(1, 40),
  clientSecret: randomHexSchema,
});
export type AcceptInviteRequest = z.infer<typeof acceptInviteRequestSchema>;

export const memberSessionSchema = z
  .object({
    token: z.string(),
    profileId: idSchema,
    memberId: idSchema.describe("Also the member's author id."),
  })
  .meta({ id: 'MemberSession' });
export type MemberSession = z.infer<typeof memberSessionSchema>;
