import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no `crypto` for uuid to find by itself.
export const newId = (): string => v4({ random: getRandomBytes(16) });
