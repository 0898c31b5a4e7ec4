import { printAsync } from 'expo-print';

/** In points. iOS would lay the pages out as US Letter. */
const a4 = { width: 595, height: 842 };

/**
 * Opens the system's print dialog, which can also save a PDF. Escape users' text in `html`.
 * Resolves to false if the dialog was cancelled, which only iOS tells.
 */
export async function printPage(html: string): Promise<boolean> {
  try {
    await printAsync({ html, ...a4 });
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}
