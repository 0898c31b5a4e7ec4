import type { AppPart } from '@/lib/parts/app-part';
import { OthersLetter } from './components/OthersLetter';

export const auth: AppPart = { id: null, HeaderStrip: OthersLetter };
