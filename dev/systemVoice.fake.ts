import type { PlaybackResult } from '../src/services/audio';
import type { SystemVoice } from '../src/services/systemVoice';

export interface FakeSystemVoice extends SystemVoice {
  /** Nothing is recorded while the voice is unavailable, which is the default. */
  readonly spokenScripts: string[];
  setAvailable(isAvailable: boolean): void;
  setResult(result: PlaybackResult): void;
}

export function createFakeSystemVoice(): FakeSystemVoice {
  const spokenScripts: string[] = [];
  let hasVoice = false;
  let playbackResult: PlaybackResult = 'finished';

  return {
    spokenScripts,
    isAvailable: async () => hasVoice,
    async speak(script) {
      if (!hasVoice) return 'failed';
      spokenScripts.push(script);
      return playbackResult;
    },
    stop() {},
    setAvailable(isAvailable) {
      hasVoice = isAvailable;
    },
    setResult(result) {
      playbackResult = result;
    },
  };
}
