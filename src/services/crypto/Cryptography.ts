export interface Cryptography {
  /** Returns a random lowercase UUID. */
  createId(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 digest of `bytes` as lowercase hexadecimal. */
  calculateSha256(bytes: Uint8Array): Promise<string>;
}
