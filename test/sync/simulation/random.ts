import type { Cryptography } from '@/services/crypto/Cryptography';

import { nodeCryptography } from '../../support/storageServices';
import { createHash } from 'node:crypto';

export interface Random {
  /** Returns an integer from 0 up to, but not including, `limit`. */
  getInteger(limit: number): number;
  hasChance(percentage: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  /** Ids follow the seed too, since they decide the order of rows. */
  cryptography: Cryptography;
}

export function createRandom(seed: number | string): Random {
  let counter = 0;
  const getBytes = (): Buffer => createHash('sha256').update(`${seed}/${counter++}`).digest();
  const getInteger = (limit: number): number => getBytes().readUInt32BE() % limit;
  return {
    getInteger,
    hasChance: (percentage) => getInteger(100) < percentage,
    pickItem: (items) => items[getInteger(items.length)],
    cryptography: {
      ...nodeCryptography,
      createId: () =>
        getBytes()
          .toString('hex')
          .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
    },
  };
}
