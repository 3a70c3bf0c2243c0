import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

export const CHECKSUM_HEADER = 'x-content-sha256';

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const mediaQuerySchema = z.object({ profileId: idSchema });
export const checksumHeadersSchema = z.object({ [CHECKSUM_HEADER]: sha256Schema });

export const storedMediaSchema = z
  .object({ size: z.int(), sha256: sha256Schema })
  .meta({ id: 'StoredMedia' });
export type StoredMedia = z.infer<typeof storedMediaSchema>;
