import type { LocalFile } from '@/api/local-file';

/** Why a microphone did not open. After `just-allowed` the next try works. */
export type MicrophoneProblem = 'denied' | 'just-allowed' | 'insecure' | 'unavailable';

/** A running recording, in mono. */
export interface Recording {
  /** `amplitude` is from 0 to 1. `isLive` turns false when the system takes the microphone away. */
  read(): { elapsedMs: number; amplitude: number; isLive: boolean };
  /** Frees the microphone, also when it rejects. */
  stop(): Promise<LocalFile>;
  /** Frees the microphone if it still runs, and deletes the file. */
  discard(): Promise<void>;
}

/** Takes all that is recorded so far. The file lasts until this has resolved. */
export type OnPartial = (file: LocalFile, elapsedMs: number) => Promise<unknown>;

export interface Microphone {
  /** Phones never call `onPartial`: their file cannot be played before it is closed. */
  open(maxMs: number, onPartial: OnPartial): Promise<Recording | MicrophoneProblem>;
}

export interface ClipEncoder {
  /** Fetches whatever encoding needs, while there may still be a connection. */
  warmUp(): void;
  /** A recording in `clipFormat`: mono AAC in MP4, which every platform plays. */
  encode(uri: string): Promise<Uint8Array<ArrayBuffer>>;
}

export interface SoundProgress {
  positionMs: number;
  /** `paused` also when the system did it, for a call or for unplugged headphones. */
  status: 'playing' | 'paused' | 'ended' | 'failed';
}

export interface Sound {
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  setRate(rate: number): void;
  close(): void;
}

/** `title` is for the lock screen. */
export type OpenSound = (uri: string, title: string, onProgress: (progress: SoundProgress) => void) => Promise<Sound>;

export const clipFormat = { extension: 'm4a', mimeType: 'audio/mp4', bitRate: 48_000 } as const;

/** The type of what a browser has recorded in its own format. The outbox encodes it before it goes up. */
export const unencodedType = 'audio/*';

export const clipFileAt = (uri: string, size: number, mimeType: string = clipFormat.mimeType): LocalFile => ({
  uri,
  size,
  name: `voice.${clipFormat.extension}`,
  mimeType,
});
