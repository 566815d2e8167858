import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { configureAudioSession } from './audioSession';

export type PlaybackResult = 'finished' | 'interrupted' | 'failed';

export interface Playback {
  /** Always resolves, after the player is released. */
  result: Promise<PlaybackResult>;
  stop(): void;
}

const LOAD_TIMEOUT_MS = 5000;
/** A playing clip reports its status every 500 ms. */
const STATUS_TIMEOUT_MS = 3000;
/** At the end of a clip, iOS can report `playing: false` before `didJustFinish`. */
const PAUSE_TIMEOUT_MS = 250;

function releasePlayer(player: AudioPlayer): void {
  try {
    // On Android, remove() only unregisters the player and release() only frees it.
    player.remove();
    player.release();
  } catch {
    // The native object is already destroyed.
  }
}

/** Plays one bundled asset on its own player. */
export function startPlayback(getSource: () => number, rate: number): Playback {
  let state: 'loading' | 'loaded' | 'started' | 'settled' = 'loading';
  let player: AudioPlayer | undefined;
  let subscription: { remove(): void } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveResult: (result: PlaybackResult) => void;
  const result = new Promise<PlaybackResult>(resolve => {
    resolveResult = resolve;
  });

  function settleResult(playbackResult: PlaybackResult): void {
    if (state === 'settled') return;
    state = 'settled';
    clearTimeout(timer);
    subscription?.remove();
    if (player) releasePlayer(player);
    resolveResult(playbackResult);
  }

  function resetTimeout(timeoutMs: number, timeoutResult: PlaybackResult): void {
    clearTimeout(timer);
    timer = setTimeout(() => settleResult(timeoutResult), timeoutMs);
  }

  function playLoadedClip(): void {
    state = 'loaded';
    resetTimeout(STATUS_TIMEOUT_MS, 'interrupted');
    try {
      player?.setPlaybackRate(rate, 'high');
      player?.play();
    } catch {
      settleResult('failed');
    }
  }

  function handleStatus(status: AudioStatus): void {
    if (state === 'settled') return;
    if (status.error) {
      settleResult('failed');
    } else if (status.didJustFinish) {
      settleResult('finished');
    } else if (state === 'loading') {
      if (status.isLoaded) playLoadedClip();
    } else if (status.playing) {
      state = 'started';
      resetTimeout(STATUS_TIMEOUT_MS, 'interrupted');
    } else if (state === 'started' && !status.isBuffering) {
      resetTimeout(PAUSE_TIMEOUT_MS, 'interrupted');
    }
  }

  function loadClip(): void {
    if (state === 'settled') return;
    // Otherwise iOS deactivates the session 100 ms after a clip, under whatever starts next.
    player = createAudioPlayer(getSource(), { keepAudioSessionActive: true });
    subscription = player.addListener('playbackStatusUpdate', handleStatus);
    if (player.isLoaded) playLoadedClip();
  }

  resetTimeout(LOAD_TIMEOUT_MS, 'failed');
  configureAudioSession()
    .then(loadClip)
    .catch(() => settleResult('failed'));

  return { result, stop: () => settleResult('interrupted') };
}
