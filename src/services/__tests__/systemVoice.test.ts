import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSystemVoice } from '../systemVoice';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}));

function createVoice(language: string, quality = Speech.VoiceQuality.Default): Speech.Voice {
  return { identifier: `${language}.${quality}`, name: language, language, quality };
}

function setVoices(...voices: Speech.Voice[]): void {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
}

async function requestUtterance() {
  const voice = createSystemVoice();
  const result = voice.speak('চা', 0.7);
  await jest.advanceTimersByTimeAsync(0);
  const options = jest.mocked(Speech.speak).mock.lastCall?.[1];
  const emitEvent = (name: 'onStart' | 'onDone') => (options?.[name] as () => void)();
  return { voice, result, options, emitEvent };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(Speech.speak).mockClear();
  jest.mocked(Speech.stop).mockClear();
  Platform.OS = 'ios';
  setVoices(createVoice('en-US'), createVoice('bn-IN'));
});

afterEach(() => {
  jest.useRealTimers();
});

describe('isAvailable', () => {
  it('is true on iOS with a Bengali voice', async () => {
    expect(await createSystemVoice().isAvailable()).toBe(true);
  });

  it('is false without a Bengali voice', async () => {
    setVoices(createVoice('en-US'));
    expect(await createSystemVoice().isAvailable()).toBe(false);
  });

  it('is false on Android', async () => {
    Platform.OS = 'android';
    expect(await createSystemVoice().isAvailable()).toBe(false);
  });

  it('is false when the voices cannot be listed', async () => {
    jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('Unavailable'));
    expect(await createSystemVoice().isAvailable()).toBe(false);
  });
});

describe('speak', () => {
  it('speaks despite the silent switch', async () => {
    const { options } = await requestUtterance();
    expect(options?.useApplicationAudioSession).toBe(true);
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it('prefers an enhanced voice', async () => {
    setVoices(createVoice('bn-IN'), createVoice('bn-IN', Speech.VoiceQuality.Enhanced));
    const { options } = await requestUtterance();
    expect(options?.voice).toBe('bn-IN.Enhanced');
  });

  it('finishes at the end of the utterance', async () => {
    const { result, emitEvent } = await requestUtterance();
    emitEvent('onStart');
    emitEvent('onDone');
    expect(await result).toBe('finished');
  });

  it('fails without a Bengali voice', async () => {
    setVoices();
    expect(await createSystemVoice().speak('চা', 1)).toBe('failed');
  });

  it('fails when the utterance ends without starting', async () => {
    const { result, emitEvent } = await requestUtterance();
    emitEvent('onDone');
    expect(await result).toBe('failed');
  });

  it('cancels an utterance that does not start in 3 s', async () => {
    const { result } = await requestUtterance();
    jest.advanceTimersByTime(3000);
    expect(await result).toBe('failed');
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('is interrupted when a started utterance never ends', async () => {
    const { result, emitEvent } = await requestUtterance();
    emitEvent('onStart');
    jest.advanceTimersByTime(30_000);
    expect(await result).toBe('interrupted');
  });

  it('is interrupted by the next utterance', async () => {
    const { voice, result } = await requestUtterance();
    void voice.speak('দুধ', 1);
    expect(await result).toBe('interrupted');
  });
});

describe('stop', () => {
  it('prevents an utterance that is not queued yet', async () => {
    const voice = createSystemVoice();
    void voice.speak('চা', 1);
    voice.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});
