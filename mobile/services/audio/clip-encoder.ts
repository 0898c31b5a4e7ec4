import { File } from 'expo-file-system';
import type { ClipEncoder } from './audio-devices';

/** A phone records in the clips' format. */
export const clipEncoder: ClipEncoder = {
  warmUp() {},
  encode: (uri) => new File(uri).bytes(),
};
