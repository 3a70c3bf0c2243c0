import { z } from 'zod';
import { idSchema, roleSchema } from '../http/schemas.js';

const profileSummarySchema = z
  .object({
    id: idSchema,
    name: z.string().nullable().describe('Null for a deleted profile.'),
    role: roleSchema,
    access: z.enum(['active', 'lapsed', 'deleted']),
  })
  .meta({ id: 'ProfileSummary' });

export const profileListSchema = z.object({
  authorId: idSchema,
  profiles: z.array(profileSummarySchema),
});
export type ProfileList = z.infer<typeof profileListSchema>;
