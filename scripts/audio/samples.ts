/** Signal processing on mono samples in the range -1 to 1. */

export const SAMPLE_RATE = 22_050;

const FRAME_MS = 10;
const FADE_MS = 4;
const LEADING_SILENCE_MS = 60;
const TRAILING_SILENCE_MS = 30;
const TARGET_LEVEL_DB = -18;
/** Leaves headroom for the overshoot of MP3 encoding. */
const PEAK_LIMIT_DB = -2;
/** Frames this far below the loudest one are pauses or closures and do not count as loudness. */
const LOUDNESS_GATE_DB = -20;

export function countSamples(durationMs: number): number {
  return Math.round((SAMPLE_RATE * durationMs) / 1000);
}

export function convertDecibels(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Parses signed 16-bit little-endian PCM. */
export function parsePcm(pcm: Buffer): Float32Array {
  return new Float32Array(Math.floor(pcm.length / 2)).map(
    (_, index) => pcm.readInt16LE(index * 2) / 32_768,
  );
}

function measureRms(values: Float32Array): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value * value, 0) / values.length);
}

function measureFrameLevels(samples: Float32Array): Float32Array {
  const frameLength = countSamples(FRAME_MS);
  return new Float32Array(Math.ceil(samples.length / frameLength)).map((_, index) =>
    measureRms(samples.subarray(index * frameLength, (index + 1) * frameLength)),
  );
}

/** Removes the frames at each end that are below `thresholdDb`, relative to the loudest frame. */
export function trimSilence(samples: Float32Array, thresholdDb: number): Float32Array {
  const levels = measureFrameLevels(samples);
  const threshold = measurePeak(levels) * convertDecibels(thresholdDb);
  if (threshold === 0) throw new Error('The audio is silent');
  const isAudible = Array.from(levels, level => level >= threshold);
  const frameLength = countSamples(FRAME_MS);
  const startIndex = isAudible.indexOf(true) * frameLength;
  let endIndex = (isAudible.lastIndexOf(true) + 1) * frameLength;
  // Synthetic speech stops abruptly inside the last frame, and the fade-out must cover that sample.
  while (Math.abs(samples[endIndex - 1] ?? 0) < threshold) endIndex -= 1;
  return samples.subarray(startIndex, endIndex);
}

/** Scales the gated RMS to `TARGET_LEVEL_DB`, or less if the peak would pass `PEAK_LIMIT_DB`. */
export function normalizeLoudness(samples: Float32Array): Float32Array {
  const levels = measureFrameLevels(samples);
  const gate = measurePeak(levels) * convertDecibels(LOUDNESS_GATE_DB);
  const gain = Math.min(
    convertDecibels(TARGET_LEVEL_DB) / measureRms(levels.filter(level => level >= gate)),
    convertDecibels(PEAK_LIMIT_DB) / measurePeak(samples),
  );
  return samples.map(sample => sample * gain);
}

/** Fades both ends to avoid clicks, and adds silence so that a player's start-up cuts nothing. */
export function padWithSilence(samples: Float32Array): Float32Array {
  const fadeLength = countSamples(FADE_MS);
  const faded = samples.map(
    (sample, index) =>
      sample * Math.min(1, (index + 1) / fadeLength, (samples.length - index) / fadeLength),
  );
  const offset = countSamples(LEADING_SILENCE_MS);
  const padded = new Float32Array(offset + samples.length + countSamples(TRAILING_SILENCE_MS));
  padded.set(faded, offset);
  return padded;
}
