/** Compares the clips that the course needs with the files on disk. */
import { listClipFiles } from './clipFiles';
import type { Clip } from './clips';
import type { AudioPaths } from './paths';
import { type Recording, readRecordingManifest, readRecordings } from './recordings';

export interface Inventory {
  missingClips: Clip[];
  /** Clips whose recording was added, changed or removed after their file was written. */
  staleClips: Clip[];
  unusedFiles: string[];
  recordings: Map<string, Recording>;
  unusedRecordings: Recording[];
}

/** `clips` may hold duplicates; the result does not. */
export function buildInventory(clips: Clip[], paths: AudioPaths): Inventory {
  const clipsByFile = new Map(clips.map(clip => [clip.audioFile, clip]));
  const uniqueClips = [...clipsByFile.values()];
  const clipNames = new Set(uniqueClips.map(clip => clip.name));
  const existingFiles = new Set(listClipFiles(paths.audioDirectory));
  const recordings = readRecordings(paths.recordingDirectory);
  const manifest = readRecordingManifest(paths.audioDirectory);

  return {
    missingClips: uniqueClips.filter(clip => !existingFiles.has(clip.audioFile)),
    staleClips: uniqueClips.filter(
      clip =>
        existingFiles.has(clip.audioFile) &&
        manifest[clip.name] !== recordings.get(clip.name)?.checksum,
    ),
    unusedFiles: [...existingFiles].filter(file => !clipsByFile.has(file)),
    recordings,
    unusedRecordings: [...recordings]
      .filter(([clipName]) => !clipNames.has(clipName))
      .map(([, recording]) => recording),
  };
}
