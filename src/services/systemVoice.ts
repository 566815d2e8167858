import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { configureAudioSession } from './audioSession';
import type { Playback, PlaybackResult } from './playback';

export interface SystemVoice {
  /** True only on iOS with an installed Bengali voice. */
  isAvailable(): Promise<boolean>;
  /** Replaces the current utterance. Never rejects. */
  speak(script: string, rate: number): Promise<PlaybackResult>;
  stop(): void;
}

const BENGALI_LANGUAGE_PATTERN = /^bn(?:[-_]|$)/i;
const START_TIMEOUT_MS = 3000;
/** expo-speech sends no event when the system pauses an utterance, as it does for a call. */
const UTTERANCE_TIMEOUT_MS = 30_000;

async function findBengaliVoice(): Promise<Speech.Voice | undefined> {
  // On Android, expo-speech cannot distinguish an on-device voice from a network voice.
  if (Platform.OS !== 'ios') return undefined;
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const bengaliVoices = voices.filter(voice => BENGALI_LANGUAGE_PATTERN.test(voice.language));
  return (
    bengaliVoices.find(voice => voice.quality === Speech.VoiceQuality.Enhanced) ?? bengaliVoices[0]
  );
}

function startUtterance(script: string, rate: number): Playback {
  let state: 'preparing' | 'queued' | 'started' | 'settled' = 'preparing';
  let timer = setTimeout(() => cancelUtterance('failed'), START_TIMEOUT_MS);
  let resolveResult: (result: PlaybackResult) => void;
  const result = new Promise<PlaybackResult>(resolve => {
    resolveResult = resolve;
  });

  function settleResult(playbackResult: PlaybackResult): void {
    state = 'settled';
    clearTimeout(timer);
    resolveResult(playbackResult);
  }

  function cancelUtterance(playbackResult: PlaybackResult): void {
    if (state === 'queued' || state === 'started') Speech.stop().catch(() => undefined);
    settleResult(playbackResult);
  }

  function handleStart(): void {
    if (state === 'settled') return;
    state = 'started';
    clearTimeout(timer);
    timer = setTimeout(() => cancelUtterance('interrupted'), UTTERANCE_TIMEOUT_MS);
  }

  async function queueUtterance(): Promise<void> {
    // Looked up for each utterance, because the learner can delete a voice at any time.
    const [voice] = await Promise.all([findBengaliVoice(), configureAudioSession()]);
    if (state === 'settled') return;
    if (!voice) {
      settleResult('failed');
      return;
    }
    state = 'queued';
    Speech.speak(script, {
      voice: voice.identifier,
      language: voice.language,
      rate,
      useApplicationAudioSession: true,
      onStart: handleStart,
      onDone: () => settleResult(state === 'started' ? 'finished' : 'failed'),
      onStopped: () => settleResult('interrupted'),
      onError: () => settleResult('failed'),
    });
  }

  queueUtterance().catch(() => settleResult('failed'));

  return { result, stop: () => cancelUtterance('interrupted') };
}

export function createSystemVoice(): SystemVoice {
  let utterance: Playback | undefined;

  return {
    isAvailable: async () => (await findBengaliVoice()) !== undefined,

    speak(script, rate) {
      utterance?.stop();
      utterance = startUtterance(script, rate);
      return utterance.result;
    },

    stop() {
      utterance?.stop();
    },
  };
}
