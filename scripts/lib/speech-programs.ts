import { spawnSync } from 'node:child_process';

/** The voice tests speak with the first, and listen with the others. */
export const missingSpeechPrograms = (): string[] =>
  ['espeak-ng', 'ffmpeg', 'ffprobe'].filter((program) => spawnSync(program, ['-h']).error);
