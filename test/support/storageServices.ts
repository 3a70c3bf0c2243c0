import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Clock } from '@/services/clock/Clock';
import type { Cryptography } from '@/services/crypto/Cryptography';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import type { StorageServices } from '@/services/Services';

import { createMemoryFileStore, type MemoryDisk } from './memoryFileStore';
import { createMemoryDatabase } from './sqlJsConnection';

export interface TestClock extends Clock {
  setTime(time: number | string): void;
  advance(durationMs: number): void;
}

/** A clock that moves only when a test moves it. A string without an offset is local time. */
function createTestClock(initialTime: number | string = '2027-01-11T12:00'): TestClock {
  let currentTime = new Date(initialTime).getTime();
  return {
    getTime: () => currentTime,
    setTime: (time) => void (currentTime = new Date(time).getTime()),
    advance: (durationMs) => void (currentTime += durationMs),
  };
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  calculateSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};

export interface TestStorageServices extends StorageServices {
  clock: TestClock;
  disk: MemoryDisk;
}

/** One device's storage. Opening a second journal on it is an app restart. */
export function createTestStorageServices(): TestStorageServices {
  const clock = createTestClock();
  const disk: MemoryDisk = new Map();
  return {
    openDatabase: createMemoryDatabase().open,
    documents: createMemoryFileStore(disk, 'documents', clock),
    cache: createMemoryFileStore(disk, 'cache', clock),
    keyValueStore: createMemoryKeyValueStore(),
    cryptography: nodeCryptography,
    clock,
    disk,
  };
}
