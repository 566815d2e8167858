/** Finds the recordings that replace synthetic clips, and tracks which ones have been encoded. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { getClipName } from './clipFiles';

export interface Recording {
  filePath: string;
  checksum: string;
}

/** Maps a clip name to the checksum of the recording that its MP3 was encoded from. */
export type RecordingManifest = Record<string, string>;

const MANIFEST_FILE = 'recordings.json';

/** Returns the recordings in `recordingDirectory` by clip name. */
export function readRecordings(recordingDirectory: string): Map<string, Recording> {
  const recordings = new Map<string, Recording>();
  if (!fs.existsSync(recordingDirectory)) return recordings;
  for (const entry of fs.readdirSync(recordingDirectory, { withFileTypes: true })) {
    if (!entry.isFile() || entry.name.startsWith('.') || entry.name === 'README.md') continue;
    const clipName = getClipName(entry.name);
    const filePath = path.join(recordingDirectory, entry.name);
    const duplicate = recordings.get(clipName);
    if (duplicate) {
      throw new Error(`Clip ${clipName} has two recordings: ${duplicate.filePath} and ${filePath}`);
    }
    const checksum = createHash('sha1').update(fs.readFileSync(filePath)).digest('hex');
    recordings.set(clipName, { filePath, checksum });
  }
  return recordings;
}

export function readRecordingManifest(audioDirectory: string): RecordingManifest {
  const manifestPath = path.join(audioDirectory, MANIFEST_FILE);
  if (!fs.existsSync(manifestPath)) return {};
  return v.parse(
    v.record(v.string(), v.string()),
    JSON.parse(fs.readFileSync(manifestPath, 'utf8')),
  );
}

export function writeRecordingManifest(audioDirectory: string, manifest: RecordingManifest): void {
  const manifestPath = path.join(audioDirectory, MANIFEST_FILE);
  const clipNames = Object.keys(manifest).sort();
  if (clipNames.length === 0) fs.rmSync(manifestPath, { force: true });
  else fs.writeFileSync(manifestPath, `${JSON.stringify(manifest, clipNames, 2)}\n`);
}
