import { z } from 'zod';

const MAX_DATE_MS = 8_640_000_000_000_000;

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const instantSchema = z.int().min(0).max(MAX_DATE_MS);
export const calendarDateSchema = z.iso.date();
export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text whose length, in UTF-16 code units, is within the bounds. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) =>
        text.length >= minLength && text.length <= maxLength && !UNSTORABLE_CHARACTER.test(text),
      `Expected ${minLength} to ${maxLength} UTF-16 code units, without NUL or lone surrogates`,
    )
    .meta({ minLength, maxLength });
}

export const personNameSchema = createTextSchema(0, 40);
export const roleSchema = z.enum(['owner', 'editor']).meta({ id: 'Role' });
