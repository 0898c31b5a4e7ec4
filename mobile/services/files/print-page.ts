import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. Escape users' text in `html`. */
export const printPage = (html: string): Promise<void> => printAsync({ html });
