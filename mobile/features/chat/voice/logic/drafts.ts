import pLimit from 'p-limit';
import { clipFileAt, clipFormat } from '@/services/audio/audio-devices';
import type { PersonStorage } from '@/services/storage/person-storage';
import type { Clip } from './recorder-state';

type StoredDraft = Omit<Clip, 'file'> & { size: number; mimeType: string };

/** A chat's unsent recording on the device. */
export function draftOf(storage: PersonStorage, chatId: string) {
  const shelf = storage.shelf<StoredDraft>('unsent', 'chat', 'voice-drafts');
  const path = `${storage.folderOf('unsent', 'chat')}voice-drafts/${chatId}.${clipFormat.extension}`;
  const inTurn = pLimit(1);

  async function read(): Promise<Clip | undefined> {
    const stored = await shelf.read(chatId);
    const uri = stored && (await storage.files.uriOf(path));
    if (!uri) return undefined;
    return {
      file: clipFileAt(uri, stored.size, stored.mimeType),
      durationMs: stored.durationMs,
      waveform: stored.waveform,
    };
  }

  return {
    read,
    /** Resolves to the stored copy. */
    write: ({ file, ...measures }: Clip): Promise<Clip | undefined> =>
      inTurn(async () => {
        await storage.files.copyIn(path, file.uri);
        await shelf.write(chatId, { ...measures, size: file.size, mimeType: file.mimeType });
        return read();
      }),
    remove: (): Promise<void> =>
      inTurn(async () => {
        await shelf.remove(chatId);
        await storage.files.remove(path);
      }),
  };
}
