import { File } from 'expo-file-system';

export const sizeOf = async (uri: string): Promise<number> => new File(uri).size;
