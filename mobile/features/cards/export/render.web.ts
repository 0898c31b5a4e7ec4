import { cardSvg } from '../designs/card';
import { cardSize } from '../designs/svg';
import { wordsOf } from '../wording';
import { embed, type ImageSource } from './embed';

const scale = 2;

/** The print frame shares the app's origin, and its policy allows fonts only from there. */
export const addressForPage = async (uri: string): Promise<string> => uri;

function toDataUri(blob: Blob): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(blob);
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
  });
}

/** An SVG that is drawn as an image loads nothing from outside, so all of it goes in. */
export async function renderImage({ card, media }: ImageSource): Promise<string> {
  const embedded = await embed(card, media, async (uri) => toDataUri(await (await fetch(uri)).blob()));
  const image = new Image();
  image.src = await toDataUri(new Blob([cardSvg(card, wordsOf(card), embedded)], { type: 'image/svg+xml' }));
  await image.decode();
  const canvas = new OffscreenCanvas(cardSize.width * scale, cardSize.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob());
}
