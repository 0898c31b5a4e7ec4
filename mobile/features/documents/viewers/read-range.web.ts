export async function readRange(uri: string, start: number, end: number): Promise<string | Uint8Array> {
  const file = await (await fetch(uri)).blob();
  return new Uint8Array(await file.slice(start, end).arrayBuffer());
}
