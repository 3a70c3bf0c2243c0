import { z } from 'zod';

import { MAX_MEANING_LENGTH, MAX_NAME_LENGTH, MAX_WORD_LENGTH } from './limits';
import { MAX_LEVEL_COUNT } from './recording';
import { PROFILE_COLORS, type CalendarDate } from './types';

// NUL and unpaired surrogates cannot be stored as text, and no keyboard produces them.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

const FUTURE_DATE_MESSAGE = 'Choose today or an earlier day.';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .refine((text) => text.length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const calendarDateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date >= '1900-01-01', 'Choose a date after 1900.');

export const authorNameSchema = createTextSchema(MAX_NAME_LENGTH);
export const profileNameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');
export const correctWordSchema = createTextSchema(MAX_WORD_LENGTH).min(1, 'Enter the real word.');
export const childFormSchema = createTextSchema(MAX_WORD_LENGTH).min(1, 'Enter how they say it.');
export const meaningSchema = createTextSchema(MAX_MEANING_LENGTH);

export const recordingSchema = z
  .object({
    mediaId: z.uuid(),
    durationMs: z.int().positive(),
    levels: z
      .string()
      .regex(/^[0-9a-v]+$/)
      .max(MAX_LEVEL_COUNT)
      .nullable(),
    trimStartMs: z.int().nonnegative().nullable(),
    trimEndMs: z.int().positive().nullable(),
  })
  .refine(({ durationMs, trimStartMs, trimEndMs }) => {
    const endMs = trimEndMs ?? durationMs;
    return (trimStartMs ?? 0) < endMs && endMs <= durationMs;
  }, 'Choose a part of the recording to keep.');

const profileInputSchema = z.object({
  name: profileNameSchema,
  birthDate: calendarDateSchema.nullable(),
  color: z.enum(PROFILE_COLORS),
  avatarMediaId: z.uuid().nullable(),
});

/** An empty `meaning` means none. */
export const wordInputSchema = z.object({
  correctWord: correctWordSchema,
  meaning: meaningSchema,
  photoMediaId: z.uuid().nullable(),
});

const versionInputSchema = z.object({
  childForm: childFormSchema,
  heardOn: calendarDateSchema,
  audio: recordingSchema.nullable(),
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
export type WordInput = z.infer<typeof wordInputSchema>;
export type VersionInput = z.infer<typeof versionInputSchema>;
export type WordWithVersionInput = WordInput & VersionInput;

export interface HeardOnBounds {
  today: CalendarDate;
  birthDate: CalendarDate | null;
  /** The stored date of an edited version. It stays valid after the birth date changes. */
  storedHeardOn?: CalendarDate;
}

export function createHeardOnSchema(bounds: HeardOnBounds): z.ZodISODate {
  const { today, birthDate, storedHeardOn } = bounds;
  return calendarDateSchema
    .refine((date) => date === storedHeardOn || date <= today, FUTURE_DATE_MESSAGE)
    .refine(
      (date) => date === storedHeardOn || birthDate === null || date >= birthDate,
      'That day is before their birth date.',
    );
}

export function createProfileSchema(today: CalendarDate): typeof profileInputSchema {
  return profileInputSchema.extend({
    birthDate: calendarDateSchema.refine((date) => date <= today, FUTURE_DATE_MESSAGE).nullable(),
  });
}

export function createVersionSchema(bounds: HeardOnBounds): typeof versionInputSchema {
  return versionInputSchema.extend({ heardOn: createHeardOnSchema(bounds) });
}

export function createWordWithVersionSchema(
  bounds: HeardOnBounds,
): z.ZodType<WordWithVersionInput, WordWithVersionInput> {
  return wordInputSchema.extend(createVersionSchema(bounds).shape);
}
