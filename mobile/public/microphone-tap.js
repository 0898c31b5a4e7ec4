// Hands the microphone's samples to the page. It runs on the audio thread, so a busy page loses none of them.
const blockLength = 2048;

registerProcessor(
  'microphone-tap',
  class extends AudioWorkletProcessor {
    block = new Float32Array(blockLength);
    filled = 0;

    process([[samples]]) {
      for (const sample of samples ?? []) {
        this.block[this.filled++] = sample;
        if (this.filled < blockLength) continue;
        this.port.postMessage(this.block);
        this.filled = 0;
      }
      return true;
    }
  },
);
