import { File, Paths } from 'expo-file-system';

/** Unencrypted text files, for public data that is too large for AsyncStorage. */
export const files = {
  async readText(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },

  async writeText(fileName, text) {
    await new File(Paths.document, fileName).write(text);
  },
};
