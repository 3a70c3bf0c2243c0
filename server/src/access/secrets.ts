import { createHash, randomBytes } from 'node:crypto';

/** Crockford's base 32, which has no look-alike letters. */
const RECOVERY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** All secrets are long and random, so an unsalted fast hash is sufficient. */
export function computeSha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns 120 random bits as six groups of four characters. */
export function generateRecoveryCode(): string {
  const generateGroup = (): string =>
    Array.from(randomBytes(4), (byte) => RECOVERY_ALPHABET[byte % 32]).join('');
  return Array.from({ length: 6 }, generateGroup).join('-');
}

/** Hashes a code as a person may have typed it. */
export function hashRecoveryCode(code: string): string {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return computeSha256(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
