import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Platform, TextInput } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { OfflineError } from '@/api/errors';
import { WorkspaceContext } from '@/lib/session/use-workspace';
import { openPersonStorage } from '@/services/storage/person-storage';
import { device, resetDevice } from '@/test/fake-audio';
import { chatStoreOf } from '../logic/chat-store';
import { VoiceComposer, VoiceMessage } from '.';
import { startVoice } from './part';

const mockWakeLocks = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockWakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => void mockWakeLocks.delete(tag),
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  notificationAsync: async () => {},
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    const { files } = jest.requireMock('expo-audio').device;
    return {
      uri,
      get size() {
        return files.get(uri);
      },
      get exists() {
        return files.has(uri);
      },
      delete: () => files.delete(uri),
    };
  },
}));
jest.mock('expo-router', () => ({}));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

let values;
let workspace;
let onSend;

/** A start of the app, on what the last one has stored. */
function launch() {
  const instances = new Map();
  const keyValues = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
  const files = {
    uriOf: async (path) => (device.files.has(path) ? path : undefined),
    copyIn: async (path, uri) => void device.files.set(path, device.files.get(uri)),
    remove: async (path) => void device.files.delete(path),
  };
  workspace = {
    userId: 'me',
    inFront: createStore(() => true),
    connection: { tell: jest.fn(), ask: jest.fn(async () => ({})), on: jest.fn(() => () => {}) },
    storage: openPersonStorage({ keyValues, files }, 'me'),
    media: { open: jest.fn(async ({ key }) => `file:///${key}.m4a`) },
    instance: (create) => instances.get(create) ?? instances.set(create, create(workspace)).get(create),
  };
}

const pass = (ms = 0) =>
  act(async () => {
    jest.advanceTimersByTime(ms);
    await jest.advanceTimersByTimeAsync(0);
  });

async function show(element) {
  render(<WorkspaceContext value={workspace}>{element}</WorkspaceContext>);
  await pass();
}

const showComposer = () =>
  show(
    <VoiceComposer chatId="chat" onSend={onSend} showMicrophone>
      <TextInput aria-label="Message" />
    </VoiceComposer>,
  );

const microphone = () => screen.getByRole('button', { name: 'Record a voice message' });

/** Straight to the handlers, as the responder system calls them. */
async function touch(element, step, pageX = 300, pageY = 700) {
  await act(async () => void element.props[`onResponder${step}`]({ nativeEvent: { pageX, pageY } }));
  await pass();
}

async function tap(name, index = 0) {
  fireEvent.press(screen.getAllByRole('button', { name })[index]);
  await pass();
}

async function hold(ms) {
  await touch(microphone(), 'Grant');
  await pass(ms);
}

const release = () => touch(microphone(), 'Release');
const sentSeconds = () => onSend.mock.calls.map(([{ durationMs }]) => Math.round(durationMs / 1000));

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
  values = new Map();
  onSend = jest.fn(async () => {});
  launch();
});

describe('recording', () => {
  beforeEach(showComposer);

  // However a test has ended: no microphone runs, the screen may sleep, and playback would be loud.
  afterEach(() => {
    expect(device.recorders.filter(({ isReleased }) => !isReleased)).toEqual([]);
    expect([...mockWakeLocks]).toEqual([]);
    expect(device.mode.allowsRecording).toBeFalsy();
    expect([...device.files.keys()].filter((uri) => uri.includes('/cache/'))).toEqual([]);
  });

  test('a hold sends mono AAC with its true length, though the recorder reports none, and keeps the screen on', async () => {
    await hold(20_000);
    expect(screen.getByRole('timer', { name: 'Recording, 0:20' })).toBeOnTheScreen();
    expect(mockWakeLocks.size).toBe(1);
    expect(impactAsync).toHaveBeenCalled();
    await release();

    expect(sentSeconds()).toEqual([20]);
    const [{ file, waveform }] = onSend.mock.calls[0];
    expect(file).toMatchObject({ mimeType: 'audio/mp4', size: 4_000 });
    expect([waveform.length, Math.min(...waveform), Math.max(...waveform)]).toEqual([64, 1, 100]);
    expect(device.recorders[0].options).toMatchObject({
      extension: '.m4a',
      numberOfChannels: 1,
      ...(Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
    });
    const told = workspace.connection.tell.mock.calls.map(([, { activity }]) => activity);
    expect(told).toEqual([...Array(7).fill('recording'), 'none']);
  });

  test('the permission dialog swallows the release, and the microphone does not start', async () => {
    device.permission = 'undetermined';
    await hold(5_000);
    expect(device.recorders).toEqual([]);
    expect(screen.getByText('The microphone is ready. Hold to record')).toBeOnTheScreen();

    await hold(2_000);
    await release();
    expect(sentSeconds()).toEqual([2]);
  });

  test('a refused permission and a busy microphone are explained', async () => {
    Object.assign(device, { permission: 'denied', answer: Promise.resolve('denied') });
    await hold(100);
    expect(screen.getByText('Allow microphone in settings to record')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

    Object.assign(device, { permission: 'granted', nextRecording: 'busy' });
    await hold(100);
    expect(screen.getByText('The microphone is missing or in use')).toBeOnTheScreen();
  });

  test('under a second is discarded, also when the recorder throws on the quick stop', async () => {
    device.nextRecording = 'throws';
    await hold(900);
    await release();
    expect(onSend).not.toHaveBeenCalled();
    expect(screen.getByText('Hold to record, release to send')).toBeOnTheScreen();
  });

  test('a finger that lifts before the microphone has opened leaves nothing running', async () => {
    const { onResponderGrant, onResponderRelease } = microphone().props;
    await act(async () => {
      onResponderGrant({ nativeEvent: {} });
      onResponderRelease();
    });
    await pass(3_000);
    expect(device.recorders).toHaveLength(1);
    expect(onSend).not.toHaveBeenCalled();
  });

  test.each(['empty', 'throws'])(
    'a recorder that fails (%s) gives an error and no bubble, and the next works',
    async (fate) => {
      device.nextRecording = fate;
      await hold(3_000);
      await release();
      expect(screen.getByText('Nothing was recorded. Try again')).toBeOnTheScreen();

      await hold(2_000);
      await release();
      expect(sentSeconds()).toEqual([2]);
    },
  );

  test('a hold that begins while the last clip is still being saved records the next', async () => {
    onSend.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500)));
    await hold(2_000);
    await release();
    await hold(500);
    await pass(3_000);
    await release();
    expect(sentSeconds()).toEqual([2, 3]);
  });

  test('sliding left cancels', async () => {
    await hold(3_000);
    await touch(microphone(), 'Move', 180);
    await release();
    expect(onSend).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('sliding up locks, and the draft can be heard, loudly, before it is sent', async () => {
    await hold(1_000);
    const held = microphone();
    const { onResponderRelease } = held.props;
    await touch(held, 'Move', 300, 620);
    await act(async () => onResponderRelease());
    await pass(4_000);
    await tap('Stop and listen');
    await tap('Play voice message');
    expect(device.players).toMatchObject([
      {
        playing: true,
        modeAtStart: { allowsRecording: false, playsInSilentMode: true, shouldRouteThroughEarpiece: false },
      },
    ]);
    expect(onSend).not.toHaveBeenCalled();

    await tap('Send voice message');
    expect(sentSeconds()).toEqual([5]);
    expect(device.players[0].isReleased).toBe(true);
    expect([...device.files.keys(), ...values.keys()]).toEqual([]);
  });

  test('taps alone, and a screen reader, record and send', async () => {
    await hold(100);
    await release();
    await tap('Hands-free');
    await pass(2_000);
    await tap('Send voice message');

    fireEvent(microphone(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    await pass();
    await pass(3_000);
    await tap('Send voice message');
    expect(sentSeconds()).toEqual([2, 3]);
  });

  test.each([
    ['a call or an alarm', () => void (device.recorders[0].isRecording = false)],
    ['the lock button', () => workspace.inFront.setState(false)],
    ['the system taking the touch', () => microphone().props.onResponderTerminate()],
    ['leaving the chat', () => screen.unmount()],
  ])('%s at 0:40 leaves a 0:40 draft that survives a restart, and sends nothing', async (_cause, interrupt) => {
    await hold(40_000);
    await act(async () => void interrupt());
    await pass(10_000);

    launch();
    await showComposer();
    expect(screen.getByText('0:40')).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
    await tap('Discard recording');
    expect([...device.files.keys(), ...values.keys()]).toEqual([]);
  });

  test('our own timer stops at 5:00 when the recorder has forgotten its limit', async () => {
    await hold(310_000);
    expect(screen.getByText(/The 5 minutes are up/)).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
    await tap('Send voice message');
    expect(onSend.mock.calls[0][0].durationMs).toBe(300_000);
  });

  test('a clip that cannot be queued stays as a draft', async () => {
    onSend.mockRejectedValueOnce(new Error('The disk is full'));
    await hold(2_000);
    await release();
    expect(screen.getByText(/Your recording is still here/)).toBeOnTheScreen();
    await tap('Send voice message');
    expect(sentSeconds()).toEqual([2, 2]);
    expect(microphone()).toBeOnTheScreen();
  });
});

describe('playing', () => {
  const clip = (seq) => ({
    ...{ id: `id${seq}`, clientId: `client${seq}`, chatId: 'chat', seq, senderId: 'anna', kind: 'voice' },
    ...{ mediaKey: `clip${seq}`, durationMs: 20_000, waveform: [10, 100], played: false },
  });
  const hold = (...messages) =>
    chatStoreOf(workspace).state.setState({
      threads: { chat: { messages: new Map(messages.map((message) => [message.seq, message])) } },
    });
  const audible = () => device.players.filter(({ playing }) => playing).map(({ uri }) => uri);
  const reported = () => workspace.connection.ask.mock.calls.map(([, { seq }]) => seq);

  async function report(status) {
    await act(async () => device.players.at(-1).report(status));
    await pass();
  }

  beforeEach(async () => {
    const clips = [1, 2, 4].map(clip);
    hold(...clips, { seq: 3, kind: 'text' });
    startVoice(workspace);
    await show(clips.map((message) => <VoiceMessage key={message.id} message={message} />));
  });

  test('consecutive clips play on at the chosen speed, and each is marked as played', async () => {
    expect(screen.getAllByText('0:20')).toHaveLength(3);
    expect(workspace.media.open).not.toHaveBeenCalled();
    await tap('Play voice message');
    await tap('Speed: 1×');
    await report({ didJustFinish: true });
    expect(audible()).toEqual(['file:///clip2.m4a']);
    expect(device.players[1].rate).toBe(1.5);

    await report({ didJustFinish: true });
    expect(audible()).toEqual([]);
    expect(reported()).toEqual([1, 2]);
    expect(screen.getAllByLabelText('Not played yet')).toHaveLength(1);
  });

  test('one plays at a time, from where it was scrubbed to, and stops when it is deleted', async () => {
    await tap('Play voice message');
    const slider = screen.getAllByRole('slider')[2];
    slider.props.onLayout({ nativeEvent: { layout: { width: 100 } } });
    slider.props.onStartShouldSetResponder({ nativeEvent: { pageX: 60, pageY: 0, locationX: 10 } });
    await touch(slider, 'Release', 125);
    expect(audible()).toEqual(['file:///clip4.m4a']);
    expect(device.players[1].currentTime).toBe(15);

    await act(async () => hold({ ...clip(4), deleted: true }));
    expect(audible()).toEqual([]);
  });

  test('a recording that takes over from a clip keeps running', async () => {
    await tap('Play voice message');
    await showComposer();
    await touch(microphone(), 'Grant');
    await pass(3_000);
    expect(audible()).toEqual([]);
    expect(device.recorders[0].isRecording).toBe(true);
    await release();
    expect(sentSeconds()).toEqual([3]);
  });

  test('offline, an unfetched clip says so, and what was heard is reported after a restart', async () => {
    workspace.media.open.mockRejectedValueOnce(new OfflineError());
    workspace.connection.ask.mockRejectedValue(new OfflineError());
    await tap('Play voice message');
    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();

    await tap('Play voice message', 1);
    await report({ currentTime: 0.2 });
    launch();
    startVoice(workspace);
    await pass();
    expect(reported()).toEqual([2]);
    expect([...values.keys()]).toEqual([]);
  });
});
