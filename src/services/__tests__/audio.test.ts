import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioService } from '../audio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

function createMockPlayer() {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  return {
    isLoaded: false,
    play: jest.fn(),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus(status: Partial<AudioStatus>) {
      listeners.forEach(listener => listener(status));
    },
  };
}

let players: ReturnType<typeof createMockPlayer>[];

const createAudio = () => createAudioService({ 'cha.mp3': () => 1, 'dudh.mp3': () => 2 });
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const countLivePlayers = () => players.filter(player => !player.release.mock.calls.length).length;

async function requestClip(rate?: number) {
  const audio = createAudio();
  const result = audio.playClip('cha.mp3', rate);
  await flushPromises();
  return { audio, result, player: players[0]! };
}

async function startClip(rate?: number) {
  const clip = await requestClip(rate);
  clip.player.emitStatus({ isLoaded: true });
  clip.player.emitStatus({ isLoaded: true, playing: true });
  return clip;
}

beforeEach(() => {
  jest.useFakeTimers();
  players = [];
  (createAudioPlayer as jest.Mock).mockImplementation(() => {
    const player = createMockPlayer();
    players.push(player);
    return player;
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('createAudioService', () => {
  it('makes no native call at creation', async () => {
    const modeCallCount = jest.mocked(setAudioModeAsync).mock.calls.length;
    createAudio();
    await flushPromises();
    expect(players).toEqual([]);
    expect(setAudioModeAsync).toHaveBeenCalledTimes(modeCallCount);
  });
});

describe('hasClip', () => {
  it('is true for a bundled clip', () => {
    expect(createAudio().hasClip('cha.mp3')).toBe(true);
  });

  it.each(['unknown.mp3', 'constructor', '__proto__'])('is false for "%s"', audioFile => {
    expect(createAudio().hasClip(audioFile)).toBe(false);
  });
});

describe('playClip', () => {
  it('plays despite the silent switch', async () => {
    await startClip();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it('plays once after loading', async () => {
    const { player } = await startClip();
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('plays a clip that loaded before the subscription', async () => {
    const player = { ...createMockPlayer(), isLoaded: true };
    (createAudioPlayer as jest.Mock).mockReturnValueOnce(player);
    await requestClip();
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('keeps the pitch at a slow rate', async () => {
    const { player } = await startClip(0.7);
    expect(player.setPlaybackRate).toHaveBeenCalledWith(0.7, 'high');
  });

  it('finishes when a pause directly precedes the end', async () => {
    const { player, result } = await startClip();
    player.emitStatus({ playing: false });
    player.emitStatus({ didJustFinish: true });
    expect(await result).toBe('finished');
  });

  it('finishes a clip that is longer than every timeout', async () => {
    const { player, result } = await startClip();
    for (let elapsedMs = 0; elapsedMs < 20_000; elapsedMs += 500) {
      jest.advanceTimersByTime(500);
      player.emitStatus({ playing: true });
    }
    player.emitStatus({ didJustFinish: true });
    expect(await result).toBe('finished');
  });

  it('releases the player at the end', async () => {
    const { player } = await startClip();
    player.emitStatus({ didJustFinish: true });
    expect(countLivePlayers()).toBe(0);
  });

  it('fails for a missing clip', async () => {
    expect(await createAudio().playClip('constructor')).toBe('failed');
  });

  it('fails on a load error', async () => {
    const { player, result } = await requestClip();
    player.emitStatus({ error: 'Source error' });
    expect(await result).toBe('failed');
  });

  it('fails when loading takes 5 s', async () => {
    const { result } = await requestClip();
    jest.advanceTimersByTime(5000);
    expect(await result).toBe('failed');
  });

  it('fails when the player cannot be created', async () => {
    jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
      throw new Error('No decoder');
    });
    expect(await createAudio().playClip('cha.mp3')).toBe('failed');
  });

  it('fails when play throws', async () => {
    const { player, result } = await requestClip();
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    player.emitStatus({ isLoaded: true });
    expect(await result).toBe('failed');
  });

  it('is interrupted when the system pauses the player', async () => {
    const { player, result } = await startClip();
    player.emitStatus({ playing: false });
    jest.advanceTimersByTime(250);
    expect(await result).toBe('interrupted');
  });

  it('is interrupted when status updates stop', async () => {
    const { result } = await startClip();
    jest.advanceTimersByTime(3000);
    expect(await result).toBe('interrupted');
  });

  it('is interrupted by the next clip', async () => {
    const { audio, result } = await startClip();
    void audio.playClip('dudh.mp3');
    expect(await result).toBe('interrupted');
  });

  it('keeps one player over 200 clips', async () => {
    const audio = createAudio();
    for (let clipIndex = 0; clipIndex < 200; clipIndex += 1) {
      void audio.playClip('cha.mp3');
      await flushPromises();
      expect(countLivePlayers()).toBe(1);
    }
  });
});

describe('stopClip', () => {
  it('interrupts the clip', async () => {
    const { audio, result } = await startClip();
    audio.stopClip();
    expect(await result).toBe('interrupted');
  });

  it('leaves no player when it directly follows playClip', async () => {
    const audio = createAudio();
    void audio.playClip('cha.mp3');
    audio.stopClip();
    await flushPromises();
    expect(countLivePlayers()).toBe(0);
  });
});

describe('playChime', () => {
  it('does not interrupt speech', async () => {
    const { audio, player, result } = await startClip();
    audio.playChime('correct');
    await flushPromises();
    player.emitStatus({ didJustFinish: true });
    expect(await result).toBe('finished');
  });

  it.each(['correct', 'incorrect', 'complete'] as const)(
    'keeps one player over 200 "%s" chimes',
    async chime => {
      const audio = createAudio();
      for (let chimeIndex = 0; chimeIndex < 200; chimeIndex += 1) {
        audio.playChime(chime);
        await flushPromises();
        expect(countLivePlayers()).toBe(1);
      }
    },
  );
});
