/** `npx tsx scripts/audio/renderChimes.ts`: synthesizes the sound effects in assets/sounds/. */
import path from 'node:path';

import { encodeMp3Files } from './ffmpeg';
import { SOUND_DIRECTORY } from './paths';
import { convertDecibels, countSamples, measurePeak, SAMPLE_RATE } from './samples';

interface Chime {
  name: string;
  midiNotes: number[];
  noteIntervalMs: number;
  attackMs: number;
  /** The time constant of the fundamental. Harmonic n decays n times faster, like a struck bar. */
  decayMs: number;
  harmonicGains: number[];
  peakDb: number;
}

const BITRATE_KBPS = 64;
const DECAYS_PER_NOTE = 5;

const CHIMES: Chime[] = [
  // D5 to A5.
  {
    name: 'correct',
    midiNotes: [74, 81],
    noteIntervalMs: 85,
    attackMs: 5,
    decayMs: 90,
    harmonicGains: [1, 0.25, 0.06],
    peakDb: -9,
  },
  // D4 to B3. The harmonics keep it audible on a phone speaker, which drops the fundamental.
  {
    name: 'incorrect',
    midiNotes: [62, 59],
    noteIntervalMs: 130,
    attackMs: 16,
    decayMs: 80,
    harmonicGains: [1, 0.5, 0.15],
    peakDb: -12,
  },
  // The major pentatonic scale on D5, as in raga Bhupali.
  {
    name: 'complete',
    midiNotes: [74, 76, 78, 81, 83, 86],
    noteIntervalMs: 85,
    attackMs: 5,
    decayMs: 190,
    harmonicGains: [1, 0.22, 0.08],
    peakDb: -7,
  },
];

function calculateNoteSample(chime: Chime, midiNote: number, elapsedMs: number): number {
  if (elapsedMs < 0) return 0;
  const phase = (2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12) * elapsedMs) / 1000;
  const tone = chime.harmonicGains.reduce((sum, gain, index) => {
    const harmonic = index + 1;
    return (
      sum + gain * Math.sin(phase * harmonic) * Math.exp((-elapsedMs * harmonic) / chime.decayMs)
    );
  }, 0);
  return tone * Math.min(1, elapsedMs / chime.attackMs);
}

function synthesizeChime(chime: Chime): Float32Array {
  const { midiNotes, noteIntervalMs, decayMs, peakDb } = chime;
  const durationMs = (midiNotes.length - 1) * noteIntervalMs + DECAYS_PER_NOTE * decayMs;
  const samples = new Float32Array(countSamples(durationMs)).map((_, sampleIndex) => {
    const timeMs = (sampleIndex * 1000) / SAMPLE_RATE;
    const fadeOutGain = Math.min(1, (durationMs - timeMs) / decayMs);
    return (
      fadeOutGain *
      midiNotes.reduce(
        (sum, note, index) =>
          sum + calculateNoteSample(chime, note, timeMs - index * noteIntervalMs),
        0,
      )
    );
  });
  const gain = convertDecibels(peakDb) / measurePeak(samples);
  return samples.map(sample => sample * gain);
}

encodeMp3Files(
  CHIMES.map(chime => ({
    samples: synthesizeChime(chime),
    filePath: path.join(SOUND_DIRECTORY, `${chime.name}.mp3`),
  })),
  BITRATE_KBPS,
).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
