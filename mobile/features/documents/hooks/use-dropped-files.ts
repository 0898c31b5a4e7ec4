import type { LocalFile } from '@/api/local-file';

/** Whether files are being dragged over the screen in front. Only a browser can drop any. */
export const useDroppedFiles: (onDrop: ((files: LocalFile[]) => void) | undefined) => boolean = () => false;
