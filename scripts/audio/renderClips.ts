/** Brings the clip files up to date with the course and its recordings. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';

import { getClipName } from './clipFiles';
import { type Clip, formatClip } from './clips';
import { synthesizeSpeech } from './espeak';
import { decodeAudio, encodeMp3Files, type Mp3Output } from './ffmpeg';
import { buildInventory } from './inventory';
import type { AudioPaths } from './paths';
import { type Recording, readRecordingManifest, writeRecordingManifest } from './recordings';
import { normalizeLoudness, padWithSilence, trimSilence } from './samples';

const BATCH_SIZE = 25;
const BITRATE_KBPS = 32;
/** A synthetic h is 40 dB below a vowel, whereas a recording's room noise can be as loud. */
const SYNTHETIC_SILENCE_DB = -55;
const RECORDED_SILENCE_DB = -35;

async function loadSamples(clip: Clip, recording: Recording | undefined): Promise<Float32Array> {
  const speech = recording
    ? trimSilence(await decodeAudio(recording.filePath), RECORDED_SILENCE_DB)
    : trimSilence(await synthesizeSpeech(clip), SYNTHETIC_SILENCE_DB);
  return padWithSilence(normalizeLoudness(speech));
}

/** Renders the missing and stale clips. Returns how many it rendered. Stops at the first error. */
export async function renderClips(
  clips: Clip[],
  paths: AudioPaths,
  onProgress: (renderedCount: number, totalCount: number) => void,
): Promise<number> {
  const { missingClips, staleClips, recordings } = buildInventory(clips, paths);
  const pendingClips = [...staleClips, ...missingClips];
  const manifest = readRecordingManifest(paths.audioDirectory);
  let renderedCount = 0;

  async function renderBatch(batch: Clip[]): Promise<void> {
    const outputs: Mp3Output[] = [];
    for (const clip of batch) {
      const samples = await loadSamples(clip, recordings.get(clip.name)).catch((error: Error) => {
        throw new Error(`Cannot render ${formatClip(clip)}: ${error.message}`);
      });
      outputs.push({ samples, filePath: path.join(paths.audioDirectory, clip.audioFile) });
    }
    await encodeMp3Files(outputs, BITRATE_KBPS);

    for (const { name } of batch) {
      const recording = recordings.get(name);
      if (recording) manifest[name] = recording.checksum;
      else delete manifest[name];
    }
    writeRecordingManifest(paths.audioDirectory, manifest);
    renderedCount += batch.length;
    onProgress(renderedCount, pendingClips.length);
  }

  const limit = pLimit(os.availableParallelism());
  const batches = Array.from({ length: Math.ceil(pendingClips.length / BATCH_SIZE) }, (_, index) =>
    pendingClips.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  try {
    await Promise.all(batches.map(batch => limit(renderBatch, batch)));
  } finally {
    limit.clearQueue();
  }
  return renderedCount;
}

/** Deletes the clip files that `clips` does not name. Returns how many. Keeps all recordings. */
export function deleteUnusedClips(clips: Clip[], paths: AudioPaths): number {
  const { unusedFiles } = buildInventory(clips, paths);
  const manifest = readRecordingManifest(paths.audioDirectory);
  for (const file of unusedFiles) {
    fs.rmSync(path.join(paths.audioDirectory, file));
    delete manifest[getClipName(file)];
  }
  writeRecordingManifest(paths.audioDirectory, manifest);
  return unusedFiles.length;
}
