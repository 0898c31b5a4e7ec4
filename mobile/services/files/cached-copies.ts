import { Paths } from 'expo-file-system';
import { sharedFolderName } from './share-file';

/** The name that each library gives its folder, or starts its files with, in the app's cache. */
export const libraryCopies = {
  'expo-image-picker': ['ImagePicker'],
  'expo-document-picker': ['DocumentPicker'],
  'expo-camera': ['Camera'],
  'expo-image-manipulator': ['ImageManipulator'],
  'expo-audio': ['Audio', 'ExpoAudio'],
  'react-native-view-shot': ['ReactNative-snapshot-image'],
};

/** For the end of a session: these lie outside the person's own folder. The app's unpacked assets stay. */
export function removeCachedCopies(): void {
  const names = [sharedFolderName, ...Object.values(libraryCopies).flat()];
  for (const entry of Paths.cache.list()) if (names.some((name) => entry.name.startsWith(name))) entry.delete();
}
