import type { OpenSound, SoundProgress } from './audio-devices';

// One element for all sounds: Safari lets it go on to the next clip only because a tap once started it.
let element: HTMLAudioElement | undefined;

export const openSound: OpenSound = async (uri, _title, onProgress) => {
  const audio = (element ??= new Audio());
  const listening = new AbortController();
  const { signal } = listening;
  const report = (status: SoundProgress['status']) =>
    signal.aborted || onProgress({ positionMs: audio.currentTime * 1000, status });
  const reportProgress = () => report(audio.paused ? 'paused' : 'playing');

  audio.src = uri;
  for (const name of ['timeupdate', 'play', 'pause']) audio.addEventListener(name, reportProgress, { signal });
  audio.addEventListener('ended', () => report('ended'), { signal });
  audio.addEventListener('error', () => report('failed'), { signal });

  return {
    // A browser that wants another tap leaves it paused.
    play: () => void audio.play().catch(reportProgress),
    pause: () => audio.pause(),
    seek: (positionMs) => void (audio.currentTime = positionMs / 1000),
    setRate: (rate) => void (audio.defaultPlaybackRate = audio.playbackRate = rate),
    close() {
      listening.abort();
      audio.removeAttribute('src');
      audio.load();
    },
  };
};
