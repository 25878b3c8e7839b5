import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage, MAX_VALUE_LENGTH } from '../../utils/storage';

const cipher = {
  generateKey: async () => 'key',
  encrypt: async (plaintext) => Buffer.from(plaintext).toString('hex'),
  decrypt: async (ciphertext) => Buffer.from(ciphertext, 'hex').toString(),
};
const secrets = new Map();
const secureStore = {
  getItem: jest.fn(async (key) => secrets.get(key) ?? null),
  setItem: async (key, value) => secrets.set(key, value),
};

const openStorage = () => createStorage({ secureStore, cipher });
const openUserStorage = (userId = 'dana') => openStorage().getUserStorage(userId);

beforeEach(async () => {
  secrets.clear();
  await AsyncStorage.clear();
});

describe('user storage', () => {
  beforeEach(() => openUserStorage().setItem('noteQueue', 'text'));

  it('writes only ciphertext', async () => {
    expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
      ['user.dana.noteQueue', await cipher.encrypt('text')],
    ]);
  });

  it('hides a value from another user', async () => {
    expect(await openUserStorage('theo').getItem('noteQueue')).toBeNull();
  });

  it('keeps its values when the secure store is unreadable for a time', async () => {
    const userStorage = openUserStorage();
    secureStore.getItem.mockRejectedValueOnce(new Error('the keychain is locked'));

    await expect(userStorage.getItem('noteQueue')).rejects.toThrow('locked');

    expect(await userStorage.getItem('noteQueue')).toBe('text');
  });

  it('drops values whose key is lost', async () => {
    secrets.clear();

    expect(await openUserStorage().getItem('noteQueue')).toBeNull();
  });

  it('applies concurrent operations in call order', async () => {
    const userStorage = openUserStorage();

    await Promise.all([userStorage.setItem('noteQueue', 'newer'), userStorage.removeItem('noteQueue')]);

    expect(await userStorage.getItem('noteQueue')).toBeNull();
  });

  it('refuses a value that Android could not read back', async () => {
    const write = openUserStorage().setItem('noteQueue', 'a'.repeat(MAX_VALUE_LENGTH + 1));

    await expect(write).rejects.toMatchObject({ code: 'storageFailed' });
  });
});

describe('readSession', () => {
  const session = { token: 'token', userId: 'dana' };

  beforeEach(() => openStorage().writeSession(session));

  it('returns the stored session', async () => {
    expect(await openStorage().readSession()).toEqual(session);
  });

  it('ignores a token that outlived a reinstall', async () => {
    await AsyncStorage.clear();

    expect(await openStorage().readSession()).toBeNull();
  });
});
