import headline from '@expo-google-fonts/fraunces/600SemiBold_Italic/Fraunces_600SemiBold_Italic.ttf';
import text from '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf';
import { cardFonts } from './designs/card';

export const fontAssets = { [cardFonts.headline]: headline, [cardFonts.text]: text };
