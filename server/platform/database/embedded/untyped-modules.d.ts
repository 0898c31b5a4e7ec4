declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}

declare module 'pg/lib/utils' {
  const utils: { prepareValue(value: unknown): string | Buffer | null };
  export default utils;
}
