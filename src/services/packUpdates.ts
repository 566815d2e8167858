import type { Pack } from '../domain/pack';
import { downloadNewerPack, type PackFetch } from './packDownload';
import type { PackFiles } from './packFiles';

export interface PackUpdates {
  /** Resolves to the stored pack when it is newer than `bundledVersion`. Never rejects. */
  loadDownloadedPack(bundledVersion: number): Promise<Pack | null>;
  /** Stores a newer valid pack for the next launch. Never rejects. */
  checkForUpdate(activeVersion: number, now: Date): Promise<void>;
}

export interface PackUpdatesOptions {
  /** Null disables downloads. */
  url: string | null;
  files: PackFiles;
  fetch: PackFetch;
}

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
const LAST_ATTEMPT_FILE_NAME = 'last-attempt.txt';
/** The file name holds the version, so versions are compared without reading a pack. */
const PACK_FILE_NAME_PATTERN = /^pack-(\d+)\.json$/;

function getPackFileName(version: number): string {
  return `pack-${version}.json`;
}

/** Returns 0 when no pack is stored. */
async function getStoredVersion(files: PackFiles): Promise<number> {
  const fileNames = await files.listFileNames();
  const versions = fileNames.map(name => Number(PACK_FILE_NAME_PATTERN.exec(name)?.[1] ?? 0));
  return Math.max(0, ...versions);
}

/** Deletes older packs and the temporary files of interrupted writes. */
async function deleteObsoleteFiles(files: PackFiles, currentVersion: number): Promise<void> {
  const currentFileNames = [LAST_ATTEMPT_FILE_NAME, getPackFileName(currentVersion)];
  for (const fileName of await files.listFileNames()) {
    if (!currentFileNames.includes(fileName)) await files.deleteFile(fileName);
  }
}

async function isCheckDue(files: PackFiles, now: Date): Promise<boolean> {
  const lastAttemptTime = Date.parse((await files.readFile(LAST_ATTEMPT_FILE_NAME)) ?? '');
  if (Number.isNaN(lastAttemptTime)) return true;
  // The last attempt is in the future after the clock is set back.
  return Math.abs(now.getTime() - lastAttemptTime) >= CHECK_INTERVAL_MS;
}

async function readStoredPack(files: PackFiles, bundledVersion: number): Promise<Pack | null> {
  const storedVersion = await getStoredVersion(files);
  if (storedVersion <= bundledVersion) return null;

  const fileName = getPackFileName(storedVersion);
  const text = await files.readFile(fileName);
  if (text === null) return null;
  try {
    // Validated before it was stored. A release that changes PackSchema must therefore bundle a
    // version at least as high as every published pack.
    return JSON.parse(text) as Pack;
  } catch {
    // A corrupt file would otherwise prevent the download of the same version.
    await files.deleteFile(fileName);
    return null;
  }
}

export function createPackUpdates({ url, files, fetch }: PackUpdatesOptions): PackUpdates {
  let isChecking = false;

  async function updateStoredPack(packUrl: string, activeVersion: number): Promise<void> {
    const currentVersion = Math.max(activeVersion, await getStoredVersion(files));
    const pack = await downloadNewerPack(packUrl, currentVersion, fetch);
    if (pack) await files.writeFile(getPackFileName(pack.version), JSON.stringify(pack));
    await deleteObsoleteFiles(files, pack?.version ?? currentVersion);
  }

  return {
    loadDownloadedPack: bundledVersion => readStoredPack(files, bundledVersion).catch(() => null),

    async checkForUpdate(activeVersion, now) {
      if (!url || isChecking) return;
      isChecking = true;
      try {
        if (!(await isCheckDue(files, now))) return;
        // Written first, so that a failed or terminated attempt also counts.
        await files.writeFile(LAST_ATTEMPT_FILE_NAME, now.toISOString());
        await updateStoredPack(url, activeVersion);
      } catch {
        // The download is optional: the active pack stays in use until the next attempt.
      } finally {
        isChecking = false;
      }
    },
  };
}
