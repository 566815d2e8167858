import type { Settings } from '../../domain/records';
import { openTestStore } from '../../test-utils/testStore';
import { autoplayTexts, playChime, speakText } from '../speech';

const TEA = { script: 'চা', romanization: 'cha', audioFile: 'cha.mp3' };
const MILK = { script: 'দুধ', romanization: 'dudh', audioFile: 'dudh.mp3' };

async function openSpeechStore(settings: Partial<Settings> = {}) {
  const { store, services } = await openTestStore({ settings });
  services.systemVoice.setAvailable(true);
  return { store, audio: services.audio, systemVoice: services.systemVoice };
}

test('the bundled clip is the default, even when the phone has a voice', async () => {
  const { store, audio } = await openSpeechStore();
  await store.dispatch(speakText(TEA));
  expect(audio.playedClips).toEqual([{ audioFile: 'cha.mp3', rate: 1 }]);
});

describe("with the phone's voice chosen", () => {
  test('the script is spoken instead of the clip', async () => {
    const { store, audio, systemVoice } = await openSpeechStore({ voice: 'system' });
    await store.dispatch(speakText(TEA));
    expect([systemVoice.spokenScripts, audio.playedClips]).toEqual([['চা'], []]);
  });

  test('the clip plays at the same rate when the voice fails', async () => {
    const { store, audio, systemVoice } = await openSpeechStore({ voice: 'system' });
    systemVoice.setResult('failed');
    await store.dispatch(speakText(TEA, 0.7));
    expect(audio.playedClips).toEqual([{ audioFile: 'cha.mp3', rate: 0.7 }]);
  });

  test('the clip does not play when the voice is interrupted', async () => {
    const { store, audio, systemVoice } = await openSpeechStore({ voice: 'system' });
    systemVoice.setResult('interrupted');
    await store.dispatch(speakText(TEA));
    expect(audio.playedClips).toEqual([]);
  });

  test('speech fails when the voice is uninstalled and the clip is missing', async () => {
    const { store, audio, systemVoice } = await openSpeechStore({ voice: 'system' });
    systemVoice.setAvailable(false);
    audio.setMissing(() => true);
    expect(await store.dispatch(speakText(TEA))).toBe('failed');
  });

  test('a playing clip is stopped first', async () => {
    const { store, audio } = await openSpeechStore({ voice: 'system' });
    const stopClip = jest.spyOn(audio, 'stopClip');
    await store.dispatch(speakText(TEA));
    expect(stopClip).toHaveBeenCalledTimes(1);
  });
});

describe('autoplay', () => {
  test.each([
    ['finished', ['cha.mp3', 'dudh.mp3']],
    ['interrupted', ['cha.mp3']],
  ] as const)('with the clip result "%s" plays %j', async (result, expectedFiles) => {
    const { store, audio } = await openSpeechStore();
    audio.setResult(result);
    await store.dispatch(autoplayTexts([TEA, MILK]));
    expect(audio.playedClips.map(clip => clip.audioFile)).toEqual(expectedFiles);
  });

  test('plays nothing when it is off', async () => {
    const { store, audio } = await openSpeechStore({ autoplayAudio: false });
    await store.dispatch(autoplayTexts([TEA]));
    expect(audio.playedClips).toEqual([]);
  });
});

describe('the sound effects toggle', () => {
  test.each([
    [true, ['correct']],
    [false, []],
  ])('set to %s plays the chimes %j', async (soundEffects, expectedChimes) => {
    const { store, audio } = await openSpeechStore({ soundEffects });
    store.dispatch(playChime('correct'));
    expect(audio.playedChimes).toEqual(expectedChimes);
  });

  test('does not mute speech', async () => {
    const { store, audio } = await openSpeechStore({ soundEffects: false });
    await store.dispatch(speakText(TEA));
    expect(audio.playedClips).toHaveLength(1);
  });
});
