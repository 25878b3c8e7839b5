import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTaskQueue } from './taskQueue';

// Android cannot read an AsyncStorage entry above 2 MB. A UTF-16 code unit takes at most 4 bytes once it is
// encoded as UTF-8 and Base64, so a value of this length always fits.
export const MAX_VALUE_LENGTH = 450_000;

const TOKEN_KEY = 'sessionToken';
const ACTIVE_USER_KEY = 'activeUserId';
const CLOCK_OFFSET_KEY = 'clockOffsetMs';

class StorageError extends Error {
  code = 'storageFailed';
}

/** Returns a key-value store whose values are encrypted with the user's key from the secure store. */
function createUserStorage({ secureStore, cipher }, userId) {
  const keyPrefix = `user.${userId}.`;
  const secureStoreKey = `encryptionKey.${userId}`;
  const runInOrder = createTaskQueue();
  let encryptionKey = null;

  async function createEncryptionKey() {
    // Entries without their key, as after restoring a backup on another phone, can never be decrypted.
    const storedKeys = await AsyncStorage.getAllKeys();
    await Promise.all(storedKeys.filter((key) => key.startsWith(keyPrefix)).map((key) => AsyncStorage.removeItem(key)));
    const newKey = await cipher.generateKey();
    await secureStore.setItem(secureStoreKey, newKey);
    return newKey;
  }

  async function loadEncryptionKey() {
    encryptionKey ??= (await secureStore.getItem(secureStoreKey)) ?? (await createEncryptionKey());
    return encryptionKey;
  }

  async function readValue(name) {
    const key = await loadEncryptionKey();
    const ciphertext = await AsyncStorage.getItem(keyPrefix + name);
    return ciphertext && cipher.decrypt(ciphertext, key);
  }

  async function writeValue(name, value) {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new StorageError(`length of "${name}" (${value.length}) exceeds ${MAX_VALUE_LENGTH}`);
    }
    try {
      await AsyncStorage.setItem(keyPrefix + name, await cipher.encrypt(value, await loadEncryptionKey()));
    } catch (cause) {
      throw new StorageError(`cannot write "${name}"`, { cause });
    }
  }

  return {
    getItem: (name) => runInOrder(() => readValue(name)),
    setItem: (name, value) => runInOrder(() => writeValue(name, value)),
    removeItem: (name) => runInOrder(() => AsyncStorage.removeItem(keyPrefix + name)),
  };
}

/** The app's only access to AsyncStorage and the secure store. */
export function createStorage({ secureStore, cipher }) {
  const storagesByUserId = new Map();

  return {
    getUserStorage(userId) {
      if (!storagesByUserId.has(userId)) {
        storagesByUserId.set(userId, createUserStorage({ secureStore, cipher }, userId));
      }
      return storagesByUserId.get(userId);
    },

    /** The secure store outlives an iOS reinstall and AsyncStorage does not, so a session needs both. */
    async readSession() {
      const userId = await AsyncStorage.getItem(ACTIVE_USER_KEY);
      const token = userId && (await secureStore.getItem(TOKEN_KEY));
      return token ? { token, userId } : null;
    },

    async writeSession({ token, userId }) {
      await secureStore.setItem(TOKEN_KEY, token);
      await AsyncStorage.setItem(ACTIVE_USER_KEY, userId);
    },

    async removeSession() {
      await AsyncStorage.removeItem(ACTIVE_USER_KEY);
      await secureStore.removeItem(TOKEN_KEY);
    },

    readClockOffsetMs: async () => Number(await AsyncStorage.getItem(CLOCK_OFFSET_KEY)),
    writeClockOffsetMs: (offsetMs) => AsyncStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)),
  };
}
