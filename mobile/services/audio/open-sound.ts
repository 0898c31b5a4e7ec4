import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import type { OpenSound, SoundProgress } from './audio-devices';
import { holdAudioSession, setAudioMode } from './audio-mode';

function statusOf({ didJustFinish, playbackState, playing, isBuffering }: AudioStatus): SoundProgress['status'] {
  if (didJustFinish) return 'ended';
  if (playbackState === 'failed') return 'failed';
  return playing || isBuffering ? 'playing' : 'paused';
}

export const openSound: OpenSound = async (uri, title, onProgress) => {
  await setAudioMode('playback');
  const player = createAudioPlayer({ uri }, { updateInterval: 100, keepAudioSessionActive: true });
  const releaseSession = holdAudioSession();
  const listening = player.addListener('playbackStatusUpdate', (status) =>
    onProgress({ positionMs: status.currentTime * 1000, status: statusOf(status) }),
  );
  // Without this, Android ends playback a few minutes after the screen has gone dark.
  player.setActiveForLockScreen(true, { title });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (positionMs) => void player.seekTo(positionMs / 1000, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    close() {
      listening.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      releaseSession();
    },
  };
};
