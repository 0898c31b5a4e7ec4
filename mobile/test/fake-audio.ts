// Stands in for expo-audio, and misbehaves in the ways that its native code does.
import { Platform } from 'react-native';

const startingState = () => ({
  permission: 'granted',
  /** What the person answers to the system's question. */
  answer: Promise.resolve('granted'),
  mode: {},
  recorders: [],
  players: [],
  /** By URI: their size. */
  files: new Map(),
  nextRecording: 'fine',
});

export const device = startingState();
export const resetDevice = () => Object.assign(device, startingState());

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export const getRecordingPermissionsAsync = async () => ({ granted: device.permission === 'granted' });
export async function requestRecordingPermissionsAsync() {
  device.permission = await device.answer;
  return getRecordingPermissionsAsync();
}
export const setAudioModeAsync = async (mode) => void (device.mode = mode);

/** On iOS, ending the session stops whatever records or plays. */
export async function setIsAudioActiveAsync(isActive) {
  if (isActive || Platform.OS !== 'ios') return;
  for (const recorder of device.recorders) recorder.isRecording = false;
  for (const player of device.players) player.playing = false;
}

class AudioRecorder {
  uri = `file:///cache/recording-${device.recorders.length}.m4a`;
  isRecording = false;
  isReleased = false;
  fate = device.nextRecording;

  constructor(options) {
    this.options = options;
    device.nextRecording = 'fine';
    device.recorders.push(this);
  }

  addListener() {}

  async prepareToRecordAsync() {
    if (this.fate === 'busy') throw new Error('The microphone is in use');
    device.files.set(this.uri, 0);
  }

  /** It forgets `forDuration`, as it does after an interruption. */
  record() {
    if (Platform.OS === 'ios' && !device.mode.allowsRecording) throw new Error('Recording not allowed');
    this.isRecording = true;
  }

  getStatus() {
    if (this.isReleased) throw new Error('The recorder was released');
    return { isRecording: this.isRecording, durationMillis: 0, metering: Date.now() % 2000 < 1000 ? -12 : -50 };
  }

  async stop() {
    this.isRecording = false;
    if (this.fate === 'throws') throw new Error('stop failed');
    device.files.set(this.uri, this.fate === 'empty' ? 0 : 4_000);
  }

  release() {
    this.isRecording = false;
    this.isReleased = true;
  }
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer({ uri }, { keepAudioSessionActive }) {
  let listener;
  const player = {
    uri,
    playing: false,
    isReleased: false,
    modeAtStart: device.mode,
    /** For tests: what the native player would report. */
    report: (status) => listener?.({ playing: player.playing, currentTime: 0, ...status }),
    addListener: (_name, added) => ((listener = added), { remove: () => (listener = undefined) }),
    play: () => (player.playing = true),
    pause() {
      player.playing = false;
      if (keepAudioSessionActive) return;
      setTimeout(() => device.players.some(({ playing }) => playing) || setIsAudioActiveAsync(false), 100);
    },
    seekTo: async (seconds) => (player.currentTime = seconds),
    setPlaybackRate: (rate) => (player.rate = rate),
    setActiveForLockScreen() {},
    clearLockScreenControls() {},
    remove() {},
    release: () => (player.isReleased = true),
  };
  device.players.push(player);
  return player;
}
