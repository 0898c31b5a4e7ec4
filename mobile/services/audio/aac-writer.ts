import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output, Quality } from 'mediabunny';

registerAacEncoder();

/** Encodes mono samples as they come, in a worker. Most browsers record only Opus, which iPhones do not play. */
export async function openAacWriter(sampleRate: number, bitrate: number) {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate }),
    transform: { sampleRate: 48_000 },
  });
  let written = 0;
  output.addAudioTrack(source);
  await output.start();

  return {
    async add(data: Float32Array): Promise<void> {
      const timestamp = written / sampleRate;
      const sample = new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate, timestamp });
      written += data.length;
      await source.add(sample).finally(() => sample.close());
    },
    async finish(): Promise<ArrayBuffer> {
      await output.finalize();
      return output.target.buffer!;
    },
    cancel: () => output.cancel(),
  };
}
