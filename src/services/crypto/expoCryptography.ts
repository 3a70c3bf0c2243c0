import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import { encodeHexadecimal } from '@/domain/encodeHexadecimal';

import type { Cryptography } from './Cryptography';

export const expoCryptography: Cryptography = {
  createId: () => randomUUID(),
  // expo-crypto's own getRandomBytes falls back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async calculateSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return encodeHexadecimal(new Uint8Array(hash));
  },
};
