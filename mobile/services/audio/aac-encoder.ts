import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output, Quality } from 'mediabunny';

registerAacEncoder();

/** Mono samples as AAC in MP4. The work is done in a worker. */
export async function encodeAac(data: Float32Array, sampleRate: number, bitrate: number): Promise<ArrayBuffer> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate }) });
  output.addAudioTrack(source);
  await output.start();

  // A second at a time, since the encoder moves all waiting samples after each frame.
  for (let timestamp = 0; timestamp * sampleRate < data.length; timestamp++) {
    const second = data.slice(timestamp * sampleRate, (timestamp + 1) * sampleRate);
    const sample = new AudioSample({ data: second, format: 'f32', numberOfChannels: 1, sampleRate, timestamp });
    await source.add(sample).finally(() => sample.close());
  }
  await output.finalize();
  return output.target.buffer!;
}
