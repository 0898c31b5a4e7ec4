import { expect, onTestFinished } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { createBlobFileStore } from '@/services/storage/blob-file-store';
import { openWorkspace } from '@/services/workspace/open-workspace';
import { startProxy } from './tcp-proxy';

const emptyDisk = () => ({ values: new Map(), blobs: new Map() });

/** Storage that outlives the app. Once `alive()` is false, the killed app's writes no longer land. */
function storageOn({ values, blobs }, alive) {
  return {
    keyValues: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void (alive() && values.set(key, value)),
      removeItem: async (key) => void (alive() && values.delete(key)),
      getAllKeys: async () => [...values.keys()],
    },
    files: createBlobFileStore({
      get: async (path) => blobs.get(path),
      set: async (path, entry) => void (alive() && blobs.set(path, entry)),
      delete: async (paths) => paths.forEach((path) => alive() && blobs.delete(path)),
      keys: async () => [...blobs.keys()],
    }),
  };
}

/** All that is in a device's files. */
export const diskTextOf = ({ disk }) =>
  new Blob([...disk.blobs.values()].flatMap(({ content }) => [content, '\n'])).text();

/** The app's real services for one person on one device, behind a `network` of its own (see `startProxy`). */
export async function openDevice(person, parts = [], { timeoutMs = 10_000, disk = emptyDisk() } = {}) {
  const network = await startProxy(person.url);
  let me = await person.call(accountRoutes.me);
  let launch = 0;

  const device = {
    network,
    disk,
    workspace: undefined,
    endedWith: undefined,

    async start() {
      const thisLaunch = ++launch;
      device.workspace = await openWorkspace({
        serverUrl: network.url,
        token: person.token,
        me,
        parts,
        device: storageOn(device.disk, () => launch === thisLaunch),
        timing: { timeoutMs, retryMs: 20 },
        onSessionEnded: (refusal) => (device.endedWith = refusal.code),
        onRestored(fresh) {
          me = fresh;
          void device.start();
        },
      });
      device.workspace.me.subscribe((fresh) => (me = fresh));
    },

    /** As the system kills an app: nothing more is stored or sent. */
    kill() {
      launch++;
      network.dropAll();
      device.workspace.close();
    },

    until: (status) => expect.poll(() => device.workspace.connection.status.getState(), { interval: 10 }).toBe(status),
  };

  onTestFinished(() => {
    device.kill();
    network.close();
  });
  await device.start();
  await device.until('online');
  return device;
}

/** A file as a picker or the recorder would hand it over. */
export function localFile(content, name, mimeType) {
  const blob = new Blob([content], { type: mimeType });
  return { uri: URL.createObjectURL(blob), name, mimeType, size: blob.size };
}
