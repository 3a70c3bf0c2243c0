import { calculateAge } from '@/domain/age';
import { formatLongAge } from '@/domain/formatting';
import { normalizeWord } from '@/domain/normalizeWord';
import type { CalendarDate, Profile, Version } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';

import { sanitizeFileName } from '../fileNames';

/** How a keepsake looks on this device. The theme and the locale live in the layers above. */
export interface KeepsakeStyle {
  /** The child's light palette. */
  palette: Record<'accent' | 'text' | 'tint' | 'surface', string>;
  formatDate: (date: CalendarDate) => string;
}

export interface DateLabels {
  date: string;
  /** Null without a birth date. */
  age: string | null;
}

export type DateLabeler = (date: CalendarDate) => DateLabels;

/** Caches the labels: `Intl` is slow on Hermes, and many versions share a date. */
export function createDateLabeler({ birthDate }: Profile, style: KeepsakeStyle): DateLabeler {
  const labelsByDate = new Map<CalendarDate, DateLabels>();
  return (date) => {
    let labels = labelsByDate.get(date);
    if (!labels) {
      const age = calculateAge(birthDate, date);
      labels = { date: style.formatDate(date), age: age && formatLongAge(age) };
      labelsByDate.set(date, labels);
    }
    return labels;
  };
}

/** Returns the versions that a dictionary shows, oldest first; none for a deleted word. */
export function listShownVersions({ word, versions }: WordBundle): Version[] {
  if (word.deletedAt !== null) return [];
  return versions.filter(({ deletedAt }) => deletedAt === null).reverse();
}

/** Returns the heading that the word comes under, in the order of `listWordIds`. */
export function getSectionLetter(correctWord: string): string {
  // Decomposition files が under か, and a Hangul syllable under its first consonant.
  const key = normalizeWord(correctWord);
  const [letter = ''] = /^[\p{Script=Hangul}\u3040-\u30ff]/u.test(key) ? key.normalize('NFD') : key;
  if (!/\p{L}/u.test(letter)) return '#';
  return /\p{Script=Han}/u.test(letter) ? '字' : letter.toUpperCase();
}

/** `Mila’s words`, `Mila’s dictionary`. */
export function getKeepsakeFileStem({ name }: Profile, noun: string): string {
  return `${sanitizeFileName(name)}’s ${noun}`;
}
