import type { PackFiles } from '../src/services/packFiles';

export function createFakePackFiles(): PackFiles {
  const textByFileName = new Map<string, string>();
  return {
    listFileNames: async () => [...textByFileName.keys()],
    readFile: async fileName => textByFileName.get(fileName) ?? null,
    async writeFile(fileName, text) {
      textByFileName.set(fileName, text);
    },
    async deleteFile(fileName) {
      textByFileName.delete(fileName);
    },
  };
}
