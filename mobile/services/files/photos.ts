import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalFile } from '@/api/local-file';
import { sizeOf } from './size-of';

export interface Photo extends LocalFile {
  width: number;
  height: number;
}

const longestEdge = 2048;

/** Redraws a picture, which shrinks it, turns it upright, converts HEIC and leaves its location behind. */
export async function toPhoto(uri: string, { keepTransparency = false } = {}): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const image =
    Math.max(width, height) > longestEdge
      ? await context.resize(width > height ? { width: longestEdge } : { height: longestEdge }).renderAsync()
      : original;
  const format = keepTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.82 });
  // A camera's picture takes 50 to 200 MB, and ten may follow each other before any is collected.
  for (const held of new Set([context, original, image])) held.release();
  return {
    uri: saved.uri,
    width: saved.width,
    height: saved.height,
    name: `photo.${format}`,
    mimeType: `image/${format}`,
    size: await sizeOf(saved.uri),
  };
}

/** Opens the system's photo picker. Cancelling gives an empty list. */
export async function pickPhotos({ limit = 1, keepTransparency = false } = {}): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  const photos: Photo[] = [];
  for (const { uri } of (assets ?? []).slice(0, limit)) photos.push(await toPhoto(uri, { keepTransparency }));
  return photos;
}
