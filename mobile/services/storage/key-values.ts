/** The part of AsyncStorage that we use. It is small (about 5 MB), so bulky data goes into files. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** JSON values under a common prefix. */
export function createShelf<Value>(storage: KeyValues, prefix: string) {
  const keys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

  async function read(key: string): Promise<Value | undefined> {
    const text = await storage.getItem(prefix + key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  }

  const remove = (key: string) => storage.removeItem(prefix + key);

  return {
    keys,
    read,
    remove,
    write: (key: string, value: Value) => storage.setItem(prefix + key, JSON.stringify(value)),
    async entries(): Promise<[string, Value][]> {
      const entries = await Promise.all((await keys()).map(async (key) => ({ key, value: await read(key) })));
      return entries.flatMap(({ key, value }): [string, Value][] => (value === undefined ? [] : [[key, value]]));
    },
    clear: async () => void (await Promise.all((await keys()).map(remove))),
  };
}
