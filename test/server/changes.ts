import { randomUUID } from 'node:crypto';

import type { components } from '@/sync/apiSchema';

type Change = components['schemas']['Change'];

/** Completes a change with a new id, and the current time unless it states one. */
export function createChange(values: object, recordId: string = randomUUID()): Change {
  return {
    id: randomUUID(),
    recordId,
    updatedAt: Date.now(),
    operation: 'upsert',
    ...values,
  } as Change;
}

export function createProfileChange(): Change {
  const fields = {
    name: 'Mila',
    birthDate: null,
    color: 'teal',
    avatarMediaId: null,
    createdAt: 1,
  };
  return createChange({ entity: 'profile', fields });
}

export function createWordChange(correctWord = 'yellow'): Change {
  const fields = { correctWord, meaning: null, photoMediaId: null, createdAt: 1 };
  return createChange({ entity: 'word', fields });
}

export function createVersionChange(wordId: string): Change {
  const fields = { wordId, childForm: 'lellow', heardOn: '2026-03-01', audio: null, createdAt: 1 };
  return createChange({ entity: 'version', fields });
}
