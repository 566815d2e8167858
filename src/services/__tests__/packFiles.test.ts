import { File } from 'expo-file-system';

import { createPackFiles } from '../packFiles';

const mockTextByPath = new Map<string, string>();

jest.mock('expo-file-system', () => {
  class MockEntry {
    path: string;
    constructor(parent: { path: string }, name: string) {
      this.path = `${parent.path}/${name}`;
    }
    create() {}
  }
  class MockDirectory extends MockEntry {
    get exists() {
      return mockTextByPath.size > 0;
    }
    list() {
      if (!this.exists) throw new Error(`Directory ${this.path} does not exist`);
      return [...mockTextByPath.keys()].map(path => ({ name: path.split('/').pop() }));
    }
  }
  class MockFile extends MockEntry {
    get exists() {
      return mockTextByPath.has(this.path);
    }
    async text() {
      return mockTextByPath.get(this.path);
    }
    write(text: string) {
      mockTextByPath.set(this.path, text);
    }
    delete() {
      mockTextByPath.delete(this.path);
    }
    async move(destination: MockFile) {
      mockTextByPath.set(destination.path, mockTextByPath.get(this.path)!);
      this.delete();
    }
  }
  return { Directory: MockDirectory, File: MockFile, Paths: { cache: { path: 'cache' } } };
});

beforeEach(() => mockTextByPath.clear());

it('lists no file before the first write', async () => {
  expect(await createPackFiles().listFileNames()).toEqual([]);
});

it('reads a missing file as null', async () => {
  expect(await createPackFiles().readFile('pack-2.json')).toBeNull();
});

it('writes one file under the cache directory', async () => {
  await createPackFiles().writeFile('pack-2.json', 'text');
  expect([...mockTextByPath]).toEqual([['cache/content-packs/pack-2.json', 'text']]);
});

it('keeps the previous text when a write stops partway', async () => {
  const files = createPackFiles();
  await files.writeFile('pack-2.json', 'previous');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    write.call(this, 'ne');
    throw new Error('Disk full');
  });
  await expect(files.writeFile('pack-2.json', 'next')).rejects.toThrow('Disk full');
  expect(await files.readFile('pack-2.json')).toBe('previous');
});

it('deletes a file', async () => {
  const files = createPackFiles();
  await files.writeFile('pack-2.json', 'text');
  await files.deleteFile('pack-2.json');
  expect(await files.listFileNames()).toEqual([]);
});
