import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { writePackFiles } from '../writeBundledPack';
import { compileFixture } from './fixtureCourse';

describe('writePackFiles', () => {
  const { pack } = compileFixture();
  let outputDirectory: string;
  let wordsFile: string;

  beforeEach(() => {
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ektu-pack-'));
    wordsFile = path.join(outputDirectory, 'words.json');
    writePackFiles(pack, outputDirectory);
  });
  afterEach(() => fs.rmSync(outputDirectory, { recursive: true }));

  it('writes a section as JSON', () => {
    expect(JSON.parse(fs.readFileSync(wordsFile, 'utf8'))).toEqual(pack.words);
  });

  it('leaves an unchanged file untouched', () => {
    fs.utimesSync(wordsFile, 0, 0);
    writePackFiles(pack, outputDirectory);
    expect(fs.statSync(wordsFile).mtimeMs).toBe(0);
  });

  it('rewrites a changed file', () => {
    writePackFiles({ ...pack, words: [] }, outputDirectory);
    expect(fs.readFileSync(wordsFile, 'utf8')).toBe('[]');
  });
});
