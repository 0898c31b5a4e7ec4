export const sizeOf = async (uri: string): Promise<number> => (await (await fetch(uri)).blob()).size;
