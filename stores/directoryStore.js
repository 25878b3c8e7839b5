import { createStore } from 'zustand';

import { buildPlaceIndex } from '../utils/placeIndex';
import { loadCities, toHospitalPlace } from '../utils/places';

const FILE_NAME = 'directory.json';

/** A missing or truncated download falls back to the bundled list, which is required lazily to keep it out of startup. */
async function readDirectory(files) {
  const downloadedDirectory = await files
    .readText(FILE_NAME)
    .then(JSON.parse)
    .catch(() => null);
  return downloadedDirectory ?? require('../assets/data/hospitals.json');
}

/** Holds the device's copy of the public hospital directory. `directory` is null until `loadDirectory()`. */
export function createDirectoryStore({ files, api }) {
  const indexesByDirectory = new WeakMap();

  return createStore((set, get) => ({
    directory: null,

    async loadDirectory() {
      if (get().directory) return;
      const directory = await readDirectory(files);
      set((state) => ({ directory: state.directory ?? directory }));
    },

    /** Replaces the device's copy when the server's ETag differs. */
    async syncDirectory() {
      await get().loadDirectory();
      const directory = await api.getChangedDirectory(get().directory.etag);
      if (!directory) return;
      set({ directory });
      await files.writeText(FILE_NAME, JSON.stringify(directory));
    },

    /** Resolves to the index of the loaded directory's "hospitals", or of "origins", which adds the cities. */
    getPlaceIndex(scope) {
      const { directory } = get();
      const indexes = indexesByDirectory.get(directory) ?? {};
      indexesByDirectory.set(directory, indexes);
      indexes[scope] ??= buildPlaceIndex([
        ...directory.items.map(toHospitalPlace),
        ...(scope === 'origins' ? loadCities() : []),
      ]);
      return indexes[scope];
    },
  }));
}
