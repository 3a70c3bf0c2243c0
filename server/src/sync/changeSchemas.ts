import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.js';
import {
  authorSchema,
  historyEventFieldsSchema,
  profileFieldsSchema,
  versionFieldsSchema,
  wordFieldsSchema,
} from './recordSchemas.js';

const baseSchema = z.object({ id: idSchema, recordId: idSchema, updatedAt: instantSchema });
const seenIdsSchema = z.object({
  seenVersionIds: z.array(idSchema),
  seenMediaIds: z.array(idSchema),
});
const optionalAuthorShape = authorSchema.partial().shape;
const deletedAtShape = { deletedAt: instantSchema.nullable() };
const deletableEntitySchema = z.enum(['word', 'version']);

const upsertBaseSchema = baseSchema.extend({ operation: z.literal('upsert') });
const snapshotBaseSchema = baseSchema.extend({ operation: z.literal('snapshot') });
const eventShape = {
  entity: z.literal('historyEvent'),
  fields: historyEventFieldsSchema.extend(optionalAuthorShape),
};

const upsertChangeSchema = z
  .discriminatedUnion('entity', [
    upsertBaseSchema.extend({
      entity: z.literal('profile'),
      fields: profileFieldsSchema.partial(),
    }),
    upsertBaseSchema.extend({ entity: z.literal('word'), fields: wordFieldsSchema.partial() }),
    upsertBaseSchema.extend({
      entity: z.literal('version'),
      fields: versionFieldsSchema.partial().extend(optionalAuthorShape),
    }),
    upsertBaseSchema.extend(eventShape),
  ])
  .meta({ id: 'UpsertChange' });

const snapshotChangeSchema = z
  .discriminatedUnion('entity', [
    snapshotBaseSchema.extend({ entity: z.literal('profile'), fields: profileFieldsSchema }),
    snapshotBaseSchema.extend({
      entity: z.literal('word'),
      fields: wordFieldsSchema.extend(deletedAtShape),
      ...seenIdsSchema.partial().shape,
    }),
    snapshotBaseSchema.extend({
      entity: z.literal('version'),
      fields: versionFieldsSchema.extend({ ...deletedAtShape, ...optionalAuthorShape }),
      ...seenIdsSchema.partial().shape,
    }),
    snapshotBaseSchema.extend(eventShape),
  ])
  .meta({ id: 'SnapshotChange' });

export const changeSchema = z
  .discriminatedUnion('operation', [
    upsertChangeSchema,
    snapshotChangeSchema,
    baseSchema
      .extend({
        operation: z.literal('delete'),
        entity: deletableEntitySchema,
        ...seenIdsSchema.shape,
      })
      .meta({ id: 'DeleteChange' }),
    baseSchema
      .extend({ operation: z.literal('restore'), entity: deletableEntitySchema })
      .meta({ id: 'RestoreChange' }),
    baseSchema
      .extend({ operation: z.literal('purge'), entity: deletableEntitySchema })
      .meta({ id: 'PurgeChange' }),
  ])
  .meta({ id: 'Change' });

export type Change = z.infer<typeof changeSchema>;
export type ChangeOf<Operation extends Change['operation']> = Extract<
  Change,
  { operation: Operation }
>;
export type SeenIds = z.infer<typeof seenIdsSchema>;

const rejectionCodeSchema = z
  .enum([
    'invalid_change',
    'forbidden',
    'immutable_field',
    'record_not_found',
    'word_not_found',
    'word_purged',
    'version_purged',
    'word_limit_reached',
    'storage_full',
  ])
  .meta({ id: 'RejectionCode' });
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const changeResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('applied') }),
    z.object({ status: z.literal('superseded') }),
    z.object({ status: z.literal('rejected'), code: rejectionCodeSchema }),
  ])
  .meta({ id: 'ChangeResult' });
export type ChangeResult = z.infer<typeof changeResultSchema>;
