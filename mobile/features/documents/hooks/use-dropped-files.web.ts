import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { LocalFile } from '@/api/local-file';

const toLocalFile = (file: File): LocalFile => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  mimeType: file.type || 'application/octet-stream',
  size: file.size,
});

export function useDroppedFiles(onDrop: ((files: LocalFile[]) => void) | undefined): boolean {
  const [isOver, setOver] = useState(false);
  const isActive = useIsFocused() && onDrop !== undefined;
  const receive = useLatestCallback((files: File[]) => onDrop?.(files.map(toLocalFile)));

  useEffect(() => {
    if (!isActive) return;
    const listening = new AbortController();
    const on = (type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          event.preventDefault();
          handle(event);
        },
        { signal: listening.signal },
      );
    on('dragover', () => setOver(true));
    on('dragleave', ({ relatedTarget }) => relatedTarget || setOver(false));
    on('drop', ({ dataTransfer }) => {
      setOver(false);
      receive(Array.from(dataTransfer!.files));
    });
    return () => listening.abort();
  }, [isActive, receive]);

  return isActive && isOver;
}
