import { create } from 'zustand';
import type { Credentials } from '@/lib/access-link';

/** The access letter that was opened or scanned, until it is used. It is never stored. */
export const useLetter = create<{ credentials?: Credentials }>(() => ({}));

export const setLetter = (credentials?: Credentials): void => useLetter.setState({ credentials });
