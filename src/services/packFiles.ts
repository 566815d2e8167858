import { Directory, File, Paths } from 'expo-file-system';

/** One directory of text files. */
export interface PackFiles {
  listFileNames(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  readFile(fileName: string): Promise<string | null>;
  /** Atomic: `fileName` never holds a part of `text`. */
  writeFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

/** Neither platform backs up the cache. If the system purges it, the pack is downloaded again. */
function getPackDirectory(): Directory {
  return new Directory(Paths.cache, 'content-packs');
}

export function createPackFiles(): PackFiles {
  return {
    async listFileNames() {
      const directory = getPackDirectory();
      return directory.exists ? directory.list().map(entry => entry.name) : [];
    },

    async readFile(fileName) {
      const file = new File(getPackDirectory(), fileName);
      return file.exists ? file.text() : null;
    },

    async writeFile(fileName, text) {
      const directory = getPackDirectory();
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(text);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },

    async deleteFile(fileName) {
      const file = new File(getPackDirectory(), fileName);
      if (file.exists) file.delete();
    },
  };
}
