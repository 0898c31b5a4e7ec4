import type { LocalFile } from '@/api/local-file';
import type { MicrophoneProblem } from '@/services/audio/audio-devices';

export interface Clip {
  file: LocalFile;
  durationMs: number;
  waveform: number[];
}

/** What the composer has to say after a try that gave no message. */
export type Hint = MicrophoneProblem | 'too-short' | 'failed';
/** Why there is a draft that the person did not ask for. */
type DraftReason = 'limit' | 'interrupted' | 'not-sent';
export type Outcome = 'send' | 'drop' | 'keep' | DraftReason;

export type RecorderState =
  | { phase: 'idle'; hint?: Hint }
  | { phase: 'starting'; grip: 'held' | 'locked' | 'released' | 'lost' }
  | { phase: 'recording'; grip: 'held' | 'locked' }
  /** `waiting` is a finger that is already down for the next clip. */
  | { phase: 'finishing'; outcome: Outcome; waiting?: 'held' | 'locked' }
  | { phase: 'draft'; clip: Clip; reason?: DraftReason };

export type RecorderEvent =
  /** The finger: `slip` is the system taking the touch away. */
  | { type: 'press' | 'release' | 'slip' | 'lock' }
  /** The buttons. */
  | { type: 'start-locked' | 'stop' | 'send' | 'cancel' }
  /** The device. */
  | { type: 'opened' | 'limit' | 'interrupt' }
  | { type: 'ended'; hint?: Hint }
  | { type: 'kept'; clip: Clip; reason?: DraftReason };

const finishing = (outcome: Outcome): RecorderState => ({ phase: 'finishing', outcome });

/**
 *        press, start-locked              opened                      lock
 *   idle ───────────────────▶ starting ──────────▶ recording (held) ───────▶ recording (locked)
 *    ▲ ▲        ended            │                        │ release ▸ send          │ send ▸ send
 *    │ └─────────────────────────┘                        │ slip ▸ keep             │ stop ▸ keep
 *    │                                                    ▼                         │
 *    └────────── ended (sent, dropped, too short) ─── finishing ◀───────────────────┘
 *                                                       │   ▲      either way: cancel ▸ drop,
 *                                                  kept ▼   │ send, cancel     limit, interrupt ▸ keep
 *                                                       draft
 *
 * Only `release` and `send` ever send. A finger that is gone before the microphone has opened leaves `starting`
 * waiting for it, so that there is always someone to close it again.
 */
export function nextState(state: RecorderState, event: RecorderEvent): RecorderState {
  if (event.type === 'ended') {
    const grip = state.phase === 'finishing' && event.hint !== 'failed' ? state.waiting : undefined;
    return grip ? { phase: 'starting', grip } : { phase: 'idle', hint: event.hint };
  }
  if (event.type === 'kept') return { phase: 'draft', clip: event.clip, reason: event.reason };
  const { type } = event;

  switch (state.phase) {
    case 'idle':
    case 'starting': {
      if (type === 'press') return { phase: 'starting', grip: 'held' };
      if (type === 'start-locked') return { phase: 'starting', grip: 'locked' };
      if (state.phase === 'idle') return state;
      const { grip } = state;
      if (type === 'opened') {
        if (grip === 'held' || grip === 'locked') return { phase: 'recording', grip };
        return finishing(grip === 'released' ? 'send' : 'drop');
      }
      if (grip === 'held' && type === 'lock') return { phase: 'starting', grip: 'locked' };
      const isReleased = grip === 'held' ? type === 'release' : type === 'send' || type === 'stop';
      if (isReleased) return { phase: 'starting', grip: 'released' };
      const isLost = type === 'cancel' || type === 'interrupt' || (grip === 'held' && type === 'slip');
      return isLost ? { phase: 'starting', grip: 'lost' } : state;
    }
    case 'recording':
      if (type === 'cancel') return finishing('drop');
      if (type === 'limit') return finishing('limit');
      if (type === 'interrupt') return finishing('interrupted');
      if (state.grip === 'locked')
        return type === 'send' ? finishing('send') : type === 'stop' ? finishing('keep') : state;
      if (type === 'lock') return { phase: 'recording', grip: 'locked' };
      return type === 'release' ? finishing('send') : type === 'slip' ? finishing('interrupted') : state;
    case 'draft':
      return type === 'send' ? finishing('send') : type === 'cancel' ? finishing('drop') : state;
    case 'finishing':
      return { ...state, waiting: type === 'press' ? 'held' : type === 'start-locked' ? 'locked' : undefined };
  }
}

/** How the person has the recording in hand, from the first touch on. */
export const gripOf = (state: RecorderState): 'held' | 'locked' | undefined =>
  'grip' in state && (state.grip === 'held' || state.grip === 'locked') ? state.grip : undefined;
