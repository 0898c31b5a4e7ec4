import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';
import type { ImageSource } from './embed';

/** The print engine cannot read the app's files, so they go into the page. */
export const addressForPage = async (uri: string, mimeType: string): Promise<string> =>
  `data:${mimeType};base64,${await new File(uri).base64()}`;

/** A PNG of the card as the screen draws it, in the screen's own resolution. */
export const renderImage = ({ view }: ImageSource): Promise<string> => captureRef(view, { format: 'png' });
