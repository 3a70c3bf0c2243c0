import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  personNameSchema,
  roleSchema,
} from '../http/schemas.js';

const offsetSchema = z.int().min(0).max(3_600_000);
const longTextSchema = createTextSchema(0, 500).nullable();

const audioSchema = z
  .object({
    mediaId: idSchema,
    durationMs: offsetSchema,
    levels: z
      .string()
      .regex(/^[0-9a-v]{0,240}$/)
      .nullable(),
    trimStartMs: offsetSchema.nullable(),
    trimEndMs: offsetSchema.nullable(),
  })
  .meta({ id: 'Audio' });

export const authorSchema = z.object({ authorId: idSchema, authorName: personNameSchema });
export type Author = z.infer<typeof authorSchema>;

export const profileFieldsSchema = z.object({
  name: createTextSchema(1, 40),
  birthDate: calendarDateSchema.nullable(),
  color: z.enum(['teal', 'orange', 'pink', 'purple', 'green', 'blue']),
  avatarMediaId: idSchema.nullable(),
  createdAt: instantSchema,
});

export const wordFieldsSchema = z.object({
  correctWord: createTextSchema(1, 100),
  meaning: longTextSchema,
  photoMediaId: idSchema.nullable(),
  createdAt: instantSchema,
});

export const versionFieldsSchema = z.object({
  wordId: idSchema,
  childForm: createTextSchema(1, 100),
  heardOn: calendarDateSchema,
  audio: audioSchema.nullable(),
  createdAt: instantSchema,
});

export const historyEventFieldsSchema = z.object({
  wordId: idSchema,
  versionId: idSchema.nullable(),
  type: z.enum(['created', 'edited', 'versionAdded', 'recordingReplaced', 'photoChanged']),
  field: createTextSchema(1, 40).nullable(),
  oldValue: longTextSchema,
  newValue: longTextSchema,
  oldMediaId: idSchema.nullable(),
  newMediaId: idSchema.nullable(),
  at: instantSchema,
});

const deletionShape = { updatedAt: instantSchema, deletedAt: instantSchema.nullable() };

export const recordSchema = z
  .discriminatedUnion('entity', [
    profileFieldsSchema
      .extend({ entity: z.literal('profile'), id: idSchema, updatedAt: instantSchema })
      .meta({ id: 'ProfileRecord' }),
    wordFieldsSchema
      .extend({ entity: z.literal('word'), id: idSchema, ...deletionShape })
      .meta({ id: 'WordRecord' }),
    versionFieldsSchema
      .extend({
        entity: z.literal('version'),
        id: idSchema,
        ...deletionShape,
        ...authorSchema.shape,
      })
      .meta({ id: 'VersionRecord' }),
    historyEventFieldsSchema
      .extend({ entity: z.literal('historyEvent'), id: idSchema, ...authorSchema.shape })
      .meta({ id: 'HistoryEventRecord' }),
    z
      .object({
        entity: z.literal('member'),
        id: idSchema,
        displayName: personNameSchema,
        role: roleSchema,
        status: z.enum(['invited', 'accepted', 'removed']),
        inviteExpiresAt: instantSchema.nullable(),
      })
      .meta({ id: 'MemberRecord' }),
    z
      .object({ entity: z.literal('media'), id: idSchema })
      .meta({ id: 'MediaRecord', description: 'The file with this id is stored.' }),
    z
      .object({
        entity: z.literal('tombstone'),
        id: idSchema,
        purgedEntity: z.enum(['word', 'version', 'media']),
      })
      .meta({ id: 'TombstoneRecord' }),
  ])
  .meta({ id: 'SyncRecord' });

export type SyncRecord = z.infer<typeof recordSchema>;
export type RecordOf<Entity extends SyncRecord['entity']> = Extract<SyncRecord, { entity: Entity }>;
