import type { AudioService, Chime, PlaybackResult } from '../src/services/audio';

export interface FakeAudio extends AudioService {
  /** A missing clip is not recorded. */
  readonly playedClips: { audioFile: string; rate: number }[];
  readonly playedChimes: Chime[];
  setMissing(predicate: (audioFile: string) => boolean): void;
  setResult(result: PlaybackResult): void;
}

export function createFakeAudio(): FakeAudio {
  const playedClips: FakeAudio['playedClips'] = [];
  const playedChimes: Chime[] = [];
  let isMissing: (audioFile: string) => boolean = () => false;
  let playbackResult: PlaybackResult = 'finished';

  return {
    playedClips,
    playedChimes,
    hasClip: audioFile => !isMissing(audioFile),
    async playClip(audioFile, rate = 1) {
      if (isMissing(audioFile)) return 'failed';
      playedClips.push({ audioFile, rate });
      return playbackResult;
    },
    stopClip() {},
    playChime(chime) {
      playedChimes.push(chime);
    },
    setMissing(predicate) {
      isMissing = predicate;
    },
    setResult(result) {
      playbackResult = result;
    },
  };
}
