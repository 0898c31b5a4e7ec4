import { clipFileAt, clipFormat, type Microphone, type Recording } from './audio-devices';

// Nobody answers a permission question faster.
const quickestAnswerMs = 600;
const warmUpDelayMs = 1_500;

const loadEncoder = () => import('./aac-writer');
const ignore = () => undefined;
const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

let audioContext: Promise<AudioContext> | undefined;

/** One for the page, kept suspended between recordings, so that the next starts at once and offline too. */
function loadContext(): Promise<AudioContext> {
  return (audioContext ??= (async () => {
    const context = new AudioContext();
    try {
      await Promise.all([context.suspend(), context.audioWorklet.addModule('/microphone-tap.js')]);
      return context;
    } catch (error) {
      audioContext = undefined;
      void context.close();
      throw error;
    }
  })());
}

function record(stream: MediaStream, context: AudioContext, maxMs: number): Recording {
  const source = context.createMediaStreamSource(stream);
  const tap = new AudioWorkletNode(context, 'microphone-tap', { channelCount: 1, channelCountMode: 'explicit' });
  // Samples wait in this chain while the encoder loads, and are then encoded as they come, not all at the end.
  const opened = loadEncoder().then(({ openAacWriter }) => openAacWriter(context.sampleRate, clipFormat.bitRate));
  let written: Promise<unknown> = opened;
  let elapsedMs = 0;
  let amplitude = 0;
  let hasFailed = false;
  let uri: string | undefined;

  tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
    if (elapsedMs >= maxMs) return;
    elapsedMs += (data.length / context.sampleRate) * 1000;
    amplitude = Math.hypot(...data) / Math.sqrt(data.length);
    written = written.then(async () => (await opened).add(data));
    written.catch(() => (hasFailed = true));
  };
  source.connect(tap).connect(context.destination);

  function free(): void {
    if (!tap.port.onmessage) return;
    tap.port.onmessage = null;
    source.disconnect();
    tap.disconnect();
    stopTracks(stream);
    void context.suspend();
  }

  return {
    read() {
      const isLive = !hasFailed && stream.active && context.state === 'running';
      return { elapsedMs, amplitude, isLive };
    },
    async stop() {
      free();
      await written;
      const blob = new Blob([await (await opened).finish()], { type: clipFormat.mimeType });
      return clipFileAt((uri = URL.createObjectURL(blob)), blob.size);
    },
    async discard() {
      free();
      if (uri) URL.revokeObjectURL(uri);
      else void written.finally(async () => (await opened).cancel()).catch(ignore);
    },
  };
}

export const microphone: Microphone = {
  warmUp() {
    if (isSecureContext)
      setTimeout(() => void Promise.all([loadEncoder(), loadContext()]).catch(ignore), warmUpDelayMs);
  },

  async open(maxMs) {
    if (!isSecureContext) return 'insecure';
    const permission = await navigator.permissions.query({ name: 'microphone' }).then(({ state }) => state, ignore);
    const askedAt = performance.now();
    let stream: MediaStream | undefined;
    try {
      stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1, echoCancellation: false } });
      if (permission !== 'granted' && performance.now() - askedAt > quickestAnswerMs) {
        stopTracks(stream);
        return 'just-allowed';
      }
      const context = await loadContext();
      await context.resume();
      return record(stream, context, maxMs);
    } catch (error) {
      if (stream) stopTracks(stream);
      return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },
};
