import fs from 'node:fs';
import path from 'node:path';

/** Returns every MP3 under `audioDirectory` as an `audioFile` path, sorted. */
export function listClipFiles(audioDirectory: string): string[] {
  if (!fs.existsSync(audioDirectory)) return [];
  return fs
    .readdirSync(audioDirectory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.mp3'))
    .map(file => file.replaceAll(path.sep, '/'))
    .sort();
}

/** Returns the name of a clip or recording: its file name without directory and extension. */
export function getClipName(file: string): string {
  return path.parse(file).name;
}
