import type { LocalFile } from '@/api/local-file';
import { clipFileAt, unencodedType, type Microphone, type OnPartial, type Recording } from './audio-devices';

// Nobody answers a permission question faster.
const quickestAnswerMs = 600;
const sliceMs = 2_000;
// Above the clips' own rate, since this is encoded once more.
const audioBitsPerSecond = 64_000;

const ignore = () => undefined;
const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** One for the page, kept suspended between recordings, so that the next starts at once. */
let audioContext: AudioContext | undefined;

/** The sound passes through the context, which makes it mono and whose clock counts what was really recorded. */
function record(stream: MediaStream, context: AudioContext, onPartial: OnPartial): Recording {
  const source = context.createMediaStreamSource(stream);
  const analyser = context.createAnalyser();
  const mono = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
  source.connect(analyser).connect(mono);
  const recorder = new MediaRecorder(mono.stream, { audioBitsPerSecond });
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(sliceMs);

  const startedAt = context.currentTime;
  const elapsedMs = () => (context.currentTime - startedAt) * 1000;
  const samples = new Float32Array(analyser.fftSize);
  const slices: Blob[] = [];
  let whole: LocalFile | undefined;
  let isFree = false;

  function soFar(): LocalFile {
    const blob = new Blob(slices, { type: slices[0]?.type });
    return clipFileAt(URL.createObjectURL(blob), blob.size, unencodedType);
  }

  recorder.ondataavailable = ({ data }) => {
    slices.push(data);
    if (isFree) return;
    const partial = soFar();
    void onPartial(partial, elapsedMs()).finally(() => URL.revokeObjectURL(partial.uri));
  };

  function free(): void {
    if (isFree) return;
    isFree = true;
    recorder.stop();
    source.disconnect();
    analyser.disconnect();
    stopTracks(stream);
    void context.suspend();
  }

  return {
    read() {
      analyser.getFloatTimeDomainData(samples);
      return {
        elapsedMs: elapsedMs(),
        amplitude: Math.hypot(...samples) / Math.sqrt(samples.length),
        isLive: recorder.state === 'recording' && stream.active && context.state === 'running',
      };
    },
    async stop() {
      free();
      await stopped;
      return (whole = soFar());
    },
    async discard() {
      free();
      if (whole) URL.revokeObjectURL(whole.uri);
    },
  };
}

export const microphone: Microphone = {
  async open(_maxMs, onPartial) {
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
      await (audioContext ??= new AudioContext()).resume();
      return record(stream, audioContext, onPartial);
    } catch (error) {
      if (stream) stopTracks(stream);
      return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },
};
