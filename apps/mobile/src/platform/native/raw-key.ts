const HEX_KEY_PATTERN = /^[0-9a-f]{64}$/;

/** SQLCipher takes any other format as a passphrase, and runs 256,000 PBKDF2 rounds on each open. */
export function formatRawKey(encryptionKey: string): string {
  if (!HEX_KEY_PATTERN.test(encryptionKey)) {
    throw new Error(`encryptionKey of length ${encryptionKey.length} is not 64 hexadecimal digits`);
  }
  return `x'${encryptionKey}'`;
}
