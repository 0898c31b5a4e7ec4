import { longestClipSeconds } from '@contract/rules/clip-length';
import { OfflineError } from '@/api/errors';
import { clipFormat, type ClipEncoder } from './audio-devices';

// Holds all of a voice, and takes half as long to encode as 48 kHz.
const sampleRate = 24_000;

const loadEncoder = () => import('./aac-encoder').catch(() => Promise.reject(new OfflineError()));

/** Most browsers record only Opus, which iPhones do not play. */
export const clipEncoder: ClipEncoder = {
  warmUp: () => void loadEncoder().catch(() => undefined),

  async encode(uri) {
    const { encodeAac } = await loadEncoder();
    const recorded = await (await fetch(uri)).arrayBuffer();
    const decoded = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(recorded);
    // A page that was busy at the limit has stopped the recorder late.
    const samples = decoded.getChannelData(0).subarray(0, longestClipSeconds * sampleRate);
    return new Uint8Array(await encodeAac(samples, sampleRate, clipFormat.bitRate));
  },
};
