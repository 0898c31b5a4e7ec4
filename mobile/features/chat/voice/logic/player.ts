import { createStore } from 'zustand/vanilla';
import type { Sound, SoundProgress } from '@/services/audio/audio-devices';
import { openSound } from '@/services/audio/open-sound';
import type { Workspace } from '@/services/workspace/workspace';
import { t } from '../locales';

export interface Track {
  id: string;
  durationMs: number;
  /** Missing for a draft. */
  origin?: { chatId: string; senderId: string; seq?: number };
  /** The clip's address on this device, after fetching it if need be. */
  open(): Promise<string>;
  onHeard?(): void;
  /** What plays on after it. */
  next?(): Track | undefined;
}

interface PlayerState {
  track?: Track;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
  rate: number;
  /** Why the last track did not play. */
  failure?: { trackId: string; error: unknown };
}

const rates = [1, 1.5, 2];

/** The one player of a workspace: starting a clip ends the one before. */
function createPlayer() {
  const state = createStore<PlayerState>(() => ({ status: 'paused', positionMs: 0, rate: 1 }));
  let sound: Sound | undefined;
  let turn = 0;

  function load(track: Track | undefined, positionMs = 0, failure?: PlayerState['failure']): number {
    sound?.close();
    sound = undefined;
    state.setState({ track, positionMs, failure, status: track ? 'loading' : 'paused' });
    return ++turn;
  }

  async function start(track: Track, fromMs: number): Promise<void> {
    const ownTurn = load(track, fromMs);
    const fail = (error: unknown) => ownTurn === turn && load(undefined, 0, { trackId: track.id, error });
    let isHeard = false;

    function follow({ status, positionMs }: SoundProgress): void {
      if (status === 'failed') return void fail(new Error('The clip cannot be played'));
      if (!isHeard && (status === 'ended' || positionMs > fromMs)) {
        isHeard = true;
        track.onHeard?.();
      }
      if (status !== 'ended') return state.setState({ status, positionMs });
      const next = track.next?.();
      void (next ? start(next, 0) : load(undefined));
    }

    try {
      const uri = await track.open();
      if (ownTurn !== turn) return;
      const opened = await openSound(uri, t('voiceMessage'), follow);
      if (ownTurn !== turn) return opened.close();
      sound = opened;
      const { rate, positionMs } = state.getState();
      sound.setRate(rate);
      if (positionMs > 0) sound.seek(positionMs);
      sound.play();
      state.setState({ status: 'playing' });
    } catch (error) {
      fail(error);
    }
  }

  const isCurrent = (trackId: string) => state.getState().track?.id === trackId;

  return {
    state,

    toggle(track: Track): void {
      if (!isCurrent(track.id)) return void start(track, 0);
      if (!sound) return void load(undefined);
      const wasPlaying = state.getState().status === 'playing';
      if (wasPlaying) sound.pause();
      else sound.play();
      state.setState({ status: wasPlaying ? 'paused' : 'playing' });
    },

    seek(track: Track, positionMs: number): void {
      if (!isCurrent(track.id)) return void start(track, positionMs);
      sound?.seek(positionMs);
      state.setState({ positionMs });
    },

    /** The speed stays for the clips that follow. */
    cycleRate(): void {
      const rate = rates[(rates.indexOf(state.getState().rate) + 1) % rates.length]!;
      sound?.setRate(rate);
      state.setState({ rate });
    },

    /** With an id, only if that track is the current one. */
    stop(trackId?: string): void {
      if (trackId === undefined || isCurrent(trackId)) load(undefined);
    },
  };
}

export const playerOf = (workspace: Workspace) => workspace.instance(createPlayer);
