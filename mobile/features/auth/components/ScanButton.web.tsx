/** In a browser there is nothing to scan with: the phone's own camera opens the link. */
export const ScanButton = (): null => null;
