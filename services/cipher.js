import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM with a random nonce per value. Keys and ciphertexts are Base64. */
export const cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(plaintext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // The Android implementation of fromCombined takes bytes only, although its type also allows Base64.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    const bytes = await aesDecryptAsync(sealedData, key);
    // Android returns the cipher's whole output buffer, which on older versions ends in zeros where the tag was.
    const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, byteCount));
  },
};
