import { z } from 'zod';

import { encodeHexadecimal } from '@/domain/encodeHexadecimal';
import type { Cryptography } from '@/services/crypto/Cryptography';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { readStoredValue } from '@/storage/readStoredValue';

const OWNER_KEY = 'sync.owner';
const CLIENT_SECRET_KEY = 'sync.clientSecret';
const getMemberKey = (profileId: string): string => `sync.member.${profileId}`;

const ownerCredentialSchema = z.object({
  token: z.string(),
  authorId: z.string(),
  /** Kept only until the parent has saved it. */
  recoveryCode: z.string().nullable(),
});
export type OwnerCredential = z.infer<typeof ownerCredentialSchema>;

/** The secrets in secure storage. Null removes one. */
export interface Credentials {
  getOwner(): Promise<OwnerCredential | null>;
  setOwner(credential: OwnerCredential | null): Promise<void>;
  getMemberToken(profileId: string): Promise<string | null>;
  setMemberToken(profileId: string, token: string | null): Promise<void>;
  /** Lets this device repeat an invite acceptance whose response was lost. */
  getClientSecret(): Promise<string>;
}

/** Returns 128 random bits as lowercase hexadecimal. */
export function createSecret(cryptography: Cryptography): string {
  return encodeHexadecimal(cryptography.getRandomBytes(16));
}

export function createCredentials(
  secureStore: KeyValueStore,
  cryptography: Cryptography,
): Credentials {
  // The keychain is slow, and every run needs the tokens.
  const cachedValues = new Map<string, unknown>();

  async function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    if (!cachedValues.has(key)) {
      const value = await readStoredValue(secureStore, key, schema);
      // A write during the read is newer.
      if (!cachedValues.has(key)) cachedValues.set(key, value);
    }
    return cachedValues.get(key) as Value | null;
  }

  async function writeValue(key: string, value: unknown): Promise<void> {
    if (value === null) await secureStore.removeItem(key);
    else await secureStore.setItem(key, JSON.stringify(value));
    cachedValues.set(key, value);
  }

  const secretSchema = z.string();
  return {
    getOwner: () => readValue(OWNER_KEY, ownerCredentialSchema),
    setOwner: (credential) => writeValue(OWNER_KEY, credential),
    getMemberToken: (profileId) => readValue(getMemberKey(profileId), secretSchema),
    setMemberToken: (profileId, token) => writeValue(getMemberKey(profileId), token),
    async getClientSecret() {
      const storedSecret = await readValue(CLIENT_SECRET_KEY, secretSchema);
      if (storedSecret) return storedSecret;
      const secret = createSecret(cryptography);
      await writeValue(CLIENT_SECRET_KEY, secret);
      return secret;
    },
  };
}
