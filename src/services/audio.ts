import { type Playback, type PlaybackResult, startPlayback } from './playback';

export type { PlaybackResult };
export type Chime = 'correct' | 'incorrect' | 'complete';

export interface AudioService {
  hasClip(audioFile: string): boolean;
  /** Replaces the current clip. Never rejects. */
  playClip(audioFile: string, rate?: number): Promise<PlaybackResult>;
  stopClip(): void;
  /** Replaces the current chime and leaves speech playing. */
  playChime(chime: Chime): void;
}

const CHIME_SOURCES: Record<Chime, () => number> = {
  correct: () => require('../../assets/sounds/correct.mp3'),
  incorrect: () => require('../../assets/sounds/incorrect.mp3'),
  complete: () => require('../../assets/sounds/complete.mp3'),
};

/** `clipMap` maps each bundled `audioFile` to a function that returns its asset id. */
export function createAudioService(clipMap: Record<string, () => number>): AudioService {
  let clipPlayback: Playback | undefined;
  let chimePlayback: Playback | undefined;

  function findClipSource(audioFile: string): (() => number) | undefined {
    // A downloaded pack can name an inherited property, such as "constructor".
    return Object.hasOwn(clipMap, audioFile) ? clipMap[audioFile] : undefined;
  }

  return {
    hasClip: audioFile => findClipSource(audioFile) !== undefined,

    async playClip(audioFile, rate = 1) {
      clipPlayback?.stop();
      const getSource = findClipSource(audioFile);
      if (!getSource) return 'failed';
      clipPlayback = startPlayback(getSource, rate);
      return clipPlayback.result;
    },

    stopClip() {
      clipPlayback?.stop();
    },

    playChime(chime) {
      chimePlayback?.stop();
      chimePlayback = startPlayback(CHIME_SOURCES[chime], 1);
    },
  };
}
