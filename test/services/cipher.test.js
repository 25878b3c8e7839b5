import { aesDecryptAsync } from 'expo-crypto';

import { cipher } from '../../services/cipher';

// expo-crypto's Web Crypto implementation stands in for its native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'));
jest.mock('expo-crypto', () => {
  const aes = jest.requireActual('expo-crypto/build/aes');
  return { ...aes, aesDecryptAsync: jest.fn(aes.aesDecryptAsync) };
});

const PLAINTEXT = '{"text":"Dr. Muñoz accepted 🚑"}';

describe('cipher', () => {
  let key;
  let ciphertext;

  beforeEach(async () => {
    key = await cipher.generateKey();
    ciphertext = await cipher.encrypt(PLAINTEXT, key);
  });

  it('decrypts what it encrypted', async () => {
    expect(await cipher.decrypt(ciphertext, key)).toBe(PLAINTEXT);
  });

  it('uses a new nonce for each value', async () => {
    expect(await cipher.encrypt(PLAINTEXT, key)).not.toBe(ciphertext);
  });

  it('cannot decrypt with another key', async () => {
    await expect(cipher.decrypt(ciphertext, await cipher.generateKey())).rejects.toMatchObject({
      name: 'OperationError',
    });
  });

  it('drops the zeros that older Android versions append', async () => {
    aesDecryptAsync.mockResolvedValueOnce(new TextEncoder().encode(PLAINTEXT + '\0'.repeat(16)));

    expect(await cipher.decrypt(ciphertext, key)).toBe(PLAINTEXT);
  });
});
