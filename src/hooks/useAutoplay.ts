import { useEffect, useEffectEvent } from 'react';

import type { SpokenText } from '../domain/pack';
import { autoplayTexts, stopSpeech } from '../stores/speech';
import { useAppDispatch } from './useStore';

/** Speaks `texts` when they appear or change, and stops when they go. */
export function useAutoplay(texts: SpokenText[], onFailure?: () => void) {
  const dispatch = useAppDispatch();
  const playlistKey = texts.map(text => text.audioFile).join();

  const playTexts = useEffectEvent(async () => {
    if ((await dispatch(autoplayTexts(texts))) === 'failed') onFailure?.();
  });

  useEffect(() => {
    if (playlistKey === '') return;
    void playTexts();
    return () => dispatch(stopSpeech());
  }, [playlistKey, dispatch]);
}
