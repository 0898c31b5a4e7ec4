import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { clipFileAt, clipFormat, type Microphone, type Recording } from './audio-devices';
import { holdAudioSession, setAudioMode } from './audio-mode';

// The native recorder takes its platform's options flat. Only expo-audio's hook flattens them by itself.
const options = {
  extension: `.${clipFormat.extension}`,
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: clipFormat.bitRate,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
};

function follow(recorder: AudioRecorder, giveBack: () => Promise<void>): Recording {
  // The recorder's own duration is 0 once the system has stopped it.
  const startedAt = performance.now();
  const file = new File(recorder.uri!);
  let elapsedMs = 0;
  let hasFailed = false;
  let stopped: Promise<void> | undefined;

  recorder.addListener('recordingStatusUpdate', ({ hasError }) => (hasFailed ||= hasError));
  const stopOnce = () => (stopped ??= recorder.stop().finally(giveBack));

  return {
    read() {
      const { isRecording, metering = -160 } = recorder.getStatus();
      const isLive = isRecording && !hasFailed;
      if (isLive) elapsedMs = performance.now() - startedAt;
      return { elapsedMs, amplitude: 10 ** (metering / 20), isLive };
    },
    async stop() {
      await stopOnce();
      return clipFileAt(file.uri, file.size);
    },
    async discard() {
      // Android throws when it is stopped before it has any sound.
      await stopOnce().catch(() => undefined);
      if (file.exists) file.delete();
    },
  };
}

export const microphone: Microphone = {
  async open(maxMs) {
    if (!(await getRecordingPermissionsAsync()).granted)
      return (await requestRecordingPermissionsAsync()).granted ? 'just-allowed' : 'denied';

    const releaseSession = holdAudioSession();
    let recorder: AudioRecorder | undefined;
    async function giveBack(): Promise<void> {
      recorder?.release();
      releaseSession();
      await setAudioMode('playback');
    }

    try {
      await setAudioMode('recording');
      recorder = new AudioModule.AudioRecorder(options);
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxMs / 1000 });
      return follow(recorder, giveBack);
    } catch {
      await giveBack();
      return 'unavailable';
    }
  },
};
