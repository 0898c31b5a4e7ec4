import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { createBlobFileStore } from './blob-file-store';

const store = createStore('employee-communication', 'files');

export const deviceFiles = createBlobFileStore({
  get: (path) => get(path, store),
  set: (path, entry) => set(path, entry, store),
  delete: (paths) => delMany(paths, store),
  keys: () => keys<string>(store),
});
