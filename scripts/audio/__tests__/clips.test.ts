import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { type Clip, describeClip, findClipErrors, writeClipMap } from '../clips';
import type { Mp3Output } from '../ffmpeg';
import type { AudioPaths } from '../paths';
import { deleteUnusedClips, renderClips } from '../renderClips';

// The fake MP3 holds its sample count, which is larger for a recording than for synthetic speech.
jest.mock('../espeak', () => ({ synthesizeSpeech: async () => new Float32Array(1000).fill(0.5) }));
jest.mock('../ffmpeg', () => ({
  decodeAudio: async () => new Float32Array(9000).fill(0.5),
  encodeMp3Files: async (outputs: Mp3Output[]) =>
    outputs.forEach(output => mockWriteFile(output.filePath, `${output.samples.length}`)),
}));

function mockWriteFile(filePath: string, content: string): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

const tea = describeClip({ script: 'চা', romanization: 'cha' }, 'female');
const rice = describeClip({ script: 'ভাত', romanization: 'bhat' }, 'female');

let rootDirectory: string;
let paths: AudioPaths;

const renderAll = (...clips: Clip[]) => renderClips(clips, paths, () => {});
const getRecordingPath = (clip: Clip) => path.join(paths.recordingDirectory, `${clip.name}.wav`);
const readSampleCount = (clip: Clip) =>
  Number(fs.readFileSync(path.join(paths.audioDirectory, clip.audioFile), 'utf8'));

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ektu-clips-'));
  paths = {
    audioDirectory: path.join(rootDirectory, 'audio'),
    recordingDirectory: path.join(rootDirectory, 'recordings'),
    clipMapPath: path.join(rootDirectory, 'generated/clipMap.ts'),
  };
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

describe('describeClip', () => {
  test('uses only characters that Android keeps in a resource name', () => {
    expect(tea.audioFile).toMatch(/^[a-z0-9]+\/[a-z0-9_]+\.mp3$/);
  });

  test('gives each voice its own file', () => {
    expect(describeClip(tea.text, 'male').audioFile).not.toBe(tea.audioFile);
  });

  test('shares a file between texts that sound the same', () => {
    expect(describeClip({ script: 'চা।', romanization: 'cha.' }, 'female').audioFile).toBe(
      tea.audioFile,
    );
  });
});

describe('findClipErrors', () => {
  test('reports nothing after a render', async () => {
    await renderAll(tea);
    expect(findClipErrors([tea], paths)).toEqual([]);
  });

  test('reports a missing clip once, with its text and the command', () => {
    expect(findClipErrors([tea, tea], paths)).toEqual([
      expect.stringMatching(/Missing.*চা.*npm run audio:render/),
    ]);
  });

  test('reports an unused clip', async () => {
    await renderAll(tea);
    expect(findClipErrors([], paths)).toEqual([expect.stringContaining(tea.audioFile)]);
  });

  test('reports a recording that has not been encoded', async () => {
    await renderAll(tea);
    mockWriteFile(getRecordingPath(tea), 'take 1');
    expect(findClipErrors([tea], paths)).toEqual([expect.stringContaining('changed')]);
  });

  test('reports a recording that matches no clip', () => {
    mockWriteFile(getRecordingPath(tea), 'take 1');
    expect(findClipErrors([], paths)).toEqual([expect.stringContaining('matches no clip')]);
  });
});

describe('writeClipMap', () => {
  test('requires only the clips that exist', async () => {
    await renderAll(tea);
    writeClipMap([tea, rice], paths);
    expect(fs.readFileSync(paths.clipMapPath, 'utf8').match(/require\(.*\)/g)).toEqual([
      `require('../audio/${tea.audioFile}')`,
    ]);
  });

  test('does not rewrite an unchanged map', () => {
    writeClipMap([tea], paths);
    fs.utimesSync(paths.clipMapPath, 0, 0);
    writeClipMap([tea], paths);
    expect(fs.statSync(paths.clipMapPath).mtimeMs).toBe(0);
  });
});

describe('renderClips', () => {
  test('renders only missing clips', async () => {
    await renderAll(tea);
    expect(await renderAll(tea, rice)).toBe(1);
  });

  test('replaces a synthetic clip when a recording is added', async () => {
    await renderAll(tea);
    const syntheticSampleCount = readSampleCount(tea);
    mockWriteFile(getRecordingPath(tea), 'take 1');
    await renderAll(tea);
    expect(readSampleCount(tea)).toBeGreaterThan(syntheticSampleCount);
  });

  describe('with an encoded recording', () => {
    beforeEach(async () => {
      mockWriteFile(getRecordingPath(tea), 'take 1');
      await renderAll(tea);
    });

    test('skips it while it is unchanged', async () => {
      expect(await renderAll(tea)).toBe(0);
    });

    test('encodes it again when it changes', async () => {
      mockWriteFile(getRecordingPath(tea), 'take 2');
      expect(await renderAll(tea)).toBe(1);
    });

    test('returns to synthetic speech when it is deleted', async () => {
      fs.rmSync(getRecordingPath(tea));
      await renderAll(tea, rice);
      expect(readSampleCount(tea)).toBe(readSampleCount(rice));
    });
  });
});

test('deleteUnusedClips deletes only the clips that the course does not name', async () => {
  await renderAll(tea, rice);
  deleteUnusedClips([tea], paths);
  expect(findClipErrors([tea], paths)).toEqual([]);
});
