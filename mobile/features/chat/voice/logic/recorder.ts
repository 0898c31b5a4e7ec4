import { createStore } from 'zustand/vanilla';
import { chatClientEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import type { LocalFile } from '@/api/local-file';
import type { Recording } from '@/services/audio/audio-devices';
import { clipEncoder } from '@/services/audio/clip-encoder';
import { microphone } from '@/services/audio/microphone';
import { stayAwake } from '@/services/audio/stay-awake';
import type { Workspace } from '@/services/workspace/workspace';
import { draftOf } from './drafts';
import { playerOf } from './player';
import { nextState, type Clip, type Outcome, type RecorderEvent, type RecorderState } from './recorder-state';
import { waveformOf } from './waveform';

const tickMs = 100;
const shortestMs = chatLimits.voiceMinSeconds * 1000;
const longestMs = chatLimits.voiceMaxSeconds * 1000;

const silence = { elapsedMs: 0, amplitudes: [] as number[] };

/** Does what the states of `nextState` call for, for one chat. It outlives the screen, to finish saving a draft. */
function createRecorder(workspace: Workspace, chatId: string) {
  const state = createStore<RecorderState>(() => ({ phase: 'idle' }));
  /** Apart from the state, so that ten ticks a second draw only the meter. */
  const meter = createStore(() => silence);
  const draft = draftOf(workspace.storage, chatId);
  let deliver: (clip: Clip) => Promise<void>;
  let running: { recording: Recording; stopWatching(): void } | undefined;
  /** A recording whose draft could not be stored, and which so holds the only copy. */
  let unsaved: Recording | undefined;
  let hasPartialDraft = false;

  function dispatch(event: RecorderEvent): void {
    const before = state.getState();
    const now = nextState(before, event);
    state.setState(now, true);
    if (now.phase === before.phase) return;
    if (now.phase === 'starting') void open();
    if (now.phase !== 'finishing') return;
    const finished = before.phase === 'draft' ? finishDraft(before.clip, now.outcome) : finishRecording(now.outcome);
    finished.then(dispatch, () => dispatch({ type: 'ended', hint: 'failed' }));
  }

  const announce = (activity: 'recording' | 'none') =>
    workspace.connection.tell(chatClientEvents.activity, { chatId, activity });

  function measure(recording: Recording): boolean {
    const { elapsedMs, amplitude, isLive } = recording.read();
    meter.setState(({ amplitudes }) => ({
      elapsedMs: Math.min(elapsedMs, longestMs),
      amplitudes: [...amplitudes, amplitude],
    }));
    return isLive;
  }

  function watch(recording: Recording): () => void {
    const allowSleep = stayAwake();
    const announcing = setInterval(() => announce('recording'), chatLimits.activityRepeatMs);
    const ticking = setInterval(() => {
      const isLive = measure(recording);
      // The device stops at the limit too, and may be a moment ahead.
      if (meter.getState().elapsedMs >= longestMs - (isLive ? 0 : 1_000)) dispatch({ type: 'limit' });
      else if (!isLive) dispatch({ type: 'interrupt' });
    }, tickMs);
    const stopFollowing = playerOf(workspace).state.subscribe(({ track }) => track && dispatch({ type: 'interrupt' }));
    announce('recording');

    return () => {
      clearInterval(ticking);
      clearInterval(announcing);
      stopFollowing();
      allowSleep();
      announce('none');
    };
  }

  const clipOf = (file: LocalFile, elapsedMs: number): Clip => ({
    file,
    durationMs: Math.round(elapsedMs),
    waveform: waveformOf(meter.getState().amplitudes),
  });

  /** If the page is closed while the microphone runs, this is the draft that its next start finds. */
  function keepPartial(file: LocalFile, elapsedMs: number): Promise<unknown> {
    hasPartialDraft = true;
    return draft.write(clipOf(file, elapsedMs)).catch(() => undefined);
  }

  async function open(): Promise<void> {
    playerOf(workspace).stop();
    meter.setState(silence);
    hasPartialDraft = false;
    const recording = await microphone.open(longestMs, keepPartial).catch(() => 'unavailable' as const);
    if (typeof recording === 'string') return dispatch({ type: 'ended', hint: recording });
    running = { recording, stopWatching: watch(recording) };
    dispatch({ type: 'opened' });
    clipEncoder.warmUp();
  }

  const isDelivered = (clip: Clip) =>
    deliver(clip).then(
      () => true,
      () => false,
    );

  async function finishRecording(outcome: Outcome): Promise<RecorderEvent> {
    const { recording, stopWatching } = running!;
    running = undefined;
    stopWatching();
    let isKept = false;
    try {
      measure(recording);
      const { elapsedMs } = meter.getState();
      if (outcome === 'drop') return { type: 'ended' };
      if (elapsedMs < shortestMs) return { type: 'ended', hint: 'too-short' };

      const clip = clipOf(await recording.stop(), elapsedMs);
      if (clip.file.size === 0) return { type: 'ended', hint: 'failed' };
      if (outcome === 'send' && (await isDelivered(clip))) return { type: 'ended' };

      isKept = true;
      const stored = await draft.write(clip).catch(() => void (unsaved = recording));
      const reason = outcome === 'send' ? 'not-sent' : outcome === 'keep' ? undefined : outcome;
      return { type: 'kept', clip: stored ?? clip, reason };
    } finally {
      if (unsaved !== recording) await recording.discard().catch(() => undefined);
      if (hasPartialDraft && !isKept) await draft.remove().catch(() => undefined);
    }
  }

  async function finishDraft(clip: Clip, outcome: Outcome): Promise<RecorderEvent> {
    playerOf(workspace).stop(clip.file.uri);
    if (outcome === 'send' && !(await isDelivered(clip))) return { type: 'kept', clip, reason: 'not-sent' };
    await Promise.all([draft.remove(), unsaved?.discard()]);
    unsaved = undefined;
    return { type: 'ended' };
  }

  void draft.read().then((clip) => clip && state.getState().phase === 'idle' && dispatch({ type: 'kept', clip }));

  return {
    state,
    meter,
    dispatch,

    /** Says where finished clips go. */
    deliverTo(send: typeof deliver): void {
      deliver = send;
    },

    /** For as long as the chat is on screen. Leaving it, or the app, interrupts a recording. */
    attach(): () => void {
      const interrupt = () => dispatch({ type: 'interrupt' });
      const stopFollowing = workspace.inFront.subscribe((isInFront) => isInFront || interrupt());
      return () => {
        stopFollowing();
        interrupt();
        const now = state.getState();
        if (now.phase === 'draft') playerOf(workspace).stop(now.clip.file.uri);
      };
    },
  };
}

export type Recorder = ReturnType<typeof createRecorder>;

const createRecorders = () => new Map<string, Recorder>();

export function recorderOf(workspace: Workspace, chatId: string): Recorder {
  const recorders = workspace.instance(createRecorders);
  if (!recorders.has(chatId)) recorders.set(chatId, createRecorder(workspace, chatId));
  return recorders.get(chatId)!;
}
