import { z } from 'zod';

import {
  authorNameSchema,
  childFormSchema,
  correctWordSchema,
  meaningSchema,
  profileNameSchema,
} from '@/domain/inputSchemas';
import { MAX_LEVEL_COUNT } from '@/domain/recording';
import { HISTORY_EVENT_TYPES, PROFILE_COLORS } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';

// docs/archive-format.md describes these schemas. A change must keep every earlier archive valid.
export const MANIFEST_NAME = 'manifest.json';
export const FORMAT_NAME = 'lellow-archive';
export const FORMAT_VERSION = 1;

const LATEST_TIMESTAMP = Date.UTC(9999, 0);

// Media ids become file names, so this pattern also keeps an import inside the media directory.
const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const countSchema = z.int().nonnegative();
const timestampSchema = countSchema.max(LATEST_TIMESTAMP);

const revisionShape = { createdAt: timestampSchema, updatedAt: timestampSchema };
const authorShape = { authorId: idSchema.nullable(), authorName: authorNameSchema };

const fileSchema = z.object({
  path: z.string(),
  byteCount: countSchema,
  crc32: countSchema,
  sha256: z.string(),
});

const mediaFileSchema = fileSchema.extend({ mediaId: idSchema, kind: z.enum(['audio', 'photo']) });

const audioSchema = z.object({
  mediaId: idSchema,
  durationMs: countSchema,
  levels: z
    .string()
    .regex(/^[0-9a-v]*$/)
    .max(MAX_LEVEL_COUNT)
    .nullable(),
  trimStartMs: countSchema.nullable(),
  trimEndMs: countSchema.nullable(),
});

const versionSchema = z.object({
  id: idSchema,
  childForm: childFormSchema,
  heardOn: z.iso.date(),
  audio: audioSchema.nullable(),
  ...revisionShape,
  deletedAt: timestampSchema.nullable(),
  ...authorShape,
});

const historyEventSchema = z.object({
  id: idSchema,
  versionId: idSchema.nullable(),
  type: z.enum(HISTORY_EVENT_TYPES),
  field: z.string().max(40).nullable(),
  oldValue: meaningSchema.nullable(),
  newValue: meaningSchema.nullable(),
  oldMediaId: idSchema.nullable(),
  newMediaId: idSchema.nullable(),
  at: timestampSchema,
  ...authorShape,
});

const wordSchema = z.object({
  id: idSchema,
  correctWord: correctWordSchema,
  meaning: meaningSchema.nullable(),
  photoMediaId: idSchema.nullable(),
  ...revisionShape,
  deletedAt: timestampSchema.nullable(),
  versions: z.array(versionSchema),
  historyEvents: z.array(historyEventSchema),
});

export const manifestPageSchema = z.object({
  words: z.array(wordSchema),
  drafts: z.array(z.object({ audio: audioSchema, createdAt: timestampSchema })),
  files: z.array(mediaFileSchema),
});

/** The two fields that every format version keeps. */
export const formatSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

export const manifestSchema = formatSchema.extend({
  exportedAt: timestampSchema,
  exporterRole: z.enum(['owner', 'editor']),
  partNumber: z.int().positive(),
  isLastPart: z.boolean(),
  profile: z.object({
    id: idSchema,
    name: profileNameSchema,
    birthDate: z.iso.date().nullable(),
    color: z.enum(PROFILE_COLORS),
    avatarMediaId: idSchema.nullable(),
    ...revisionShape,
  }),
  avatarFile: mediaFileSchema.nullable(),
  pages: z.array(fileSchema),
});

export type ArchiveFile = z.infer<typeof fileSchema>;
export type ArchiveMediaFile = z.infer<typeof mediaFileSchema>;
export type ArchiveWord = z.infer<typeof wordSchema>;
export type ManifestPage = z.infer<typeof manifestPageSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** Nests the word's records, which makes their parent ids redundant. */
export function toArchiveWord(bundle: WordBundle): ArchiveWord {
  const { profileId: _, ...word } = bundle.word;
  return {
    ...word,
    versions: bundle.versions.map(({ profileId, wordId, ...version }) => version),
    historyEvents: bundle.historyEvents.map(({ profileId, wordId, ...event }) => event),
  };
}
