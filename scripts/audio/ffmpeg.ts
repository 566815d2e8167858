import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { runProgram } from './runProgram';
import { parsePcm, SAMPLE_RATE } from './samples';

export interface Mp3Output {
  samples: Float32Array;
  filePath: string;
}

const COMMON_ARGS = ['-nostdin', '-v', 'error', '-y'];
const MONO_ARGS = ['-ac', '1', '-ar', `${SAMPLE_RATE}`];
const MP3_ARGS = ['-c:a', 'libmp3lame', '-id3v2_version', '0', '-bitexact', '-f', 'mp3'];

export async function decodeAudio(filePath: string): Promise<Float32Array> {
  const args = [...COMMON_ARGS, '-i', filePath, ...MONO_ARGS, '-f', 's16le', '-'];
  return parsePcm(await runProgram('ffmpeg', args));
}

/**
 * Encodes all `outputs` in one ffmpeg process, whose start-up costs more than a clip's encoding.
 * Each file is renamed into place, so an interrupted run leaves no truncated MP3.
 */
export async function encodeMp3Files(outputs: Mp3Output[], bitrateKbps: number): Promise<void> {
  if (outputs.length === 0) return;
  const inputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'ektu-audio-'));
  const jobs = outputs.map((output, index) => ({
    ...output,
    inputPath: path.join(inputDirectory, `${index}.raw`),
    partialPath: `${output.filePath}.partial`,
  }));
  try {
    for (const { samples, inputPath, filePath } of jobs) {
      await fs.writeFile(inputPath, samples);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
    }
    await runProgram('ffmpeg', [
      ...COMMON_ARGS,
      ...jobs.flatMap(job => ['-f', 'f32le', ...MONO_ARGS, '-i', job.inputPath]),
      ...jobs.flatMap((job, index) => [
        '-map',
        `${index}`,
        '-b:a',
        `${bitrateKbps}k`,
        ...MP3_ARGS,
        job.partialPath,
      ]),
    ]);
    for (const job of jobs) await fs.rename(job.partialPath, job.filePath);
  } finally {
    await fs.rm(inputDirectory, { recursive: true });
    for (const job of jobs) await fs.rm(job.partialPath, { force: true });
  }
}
