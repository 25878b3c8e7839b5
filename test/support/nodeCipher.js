import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** The interface and the ciphertext layout of services/cipher.js: Base64 of nonce, ciphertext and tag. */
export const nodeCipher = {
  generateKey: async () => randomBytes(KEY_LENGTH).toString('base64'),

  async encrypt(plaintext, encodedKey) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(encodedKey, 'base64'), nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString('base64');
  },

  async decrypt(ciphertext, encodedKey) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(encodedKey, 'base64'), bytes.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]).toString();
  },
};
