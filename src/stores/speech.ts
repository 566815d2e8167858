import type { SpokenText } from '../domain/pack';
import type { PlaybackResult } from '../services/audio';
import { selectSettings } from './selectors';
import type { AppThunk } from './store';

export const SLOW_RATE = 0.7;

export function stopSpeech(): AppThunk {
  return (_dispatch, _getState, { audio, systemVoice }) => {
    audio.stopClip();
    systemVoice.stop();
  };
}

/** Uses the phone's voice when it is chosen, and the clip otherwise or when that voice fails. */
export function speakText(text: SpokenText, rate = 1): AppThunk<Promise<PlaybackResult>> {
  return async (dispatch, getState, { audio, systemVoice }) => {
    dispatch(stopSpeech());
    if (selectSettings(getState()).voice === 'system') {
      const result = await systemVoice.speak(text.script, rate);
      if (result !== 'failed') return result;
    }
    return audio.playClip(text.audioFile, rate);
  };
}

/** Speaks `texts` in order, if autoplay is on. Resolves with the first result that ends them. */
export function autoplayTexts(texts: SpokenText[]): AppThunk<Promise<PlaybackResult>> {
  return async (dispatch, getState) => {
    if (!selectSettings(getState()).autoplayAudio) return 'interrupted';
    for (const text of texts) {
      const result = await dispatch(speakText(text));
      if (result !== 'finished') return result;
    }
    return 'finished';
  };
}

export function playChime(chime: 'correct' | 'incorrect' | 'complete'): AppThunk {
  return (_, getState, { audio }) => {
    if (selectSettings(getState()).soundEffects) audio.playChime(chime);
  };
}
