import {
  convertDecibels,
  countSamples,
  measurePeak,
  normalizeLoudness,
  padWithSilence,
  trimSilence,
} from '../samples';

const createSignal = (durationMs: number, level: number) =>
  new Float32Array(countSamples(durationMs)).fill(level);

test('trims silence to within one frame', () => {
  const signal = createSignal(500, 0).fill(0.5, countSamples(200), countSamples(300));
  expect(trimSilence(signal, -40).length).toBeLessThanOrEqual(countSamples(110));
});

test('rejects silent audio', () => {
  expect(() => trimSilence(createSignal(100, 0), -40)).toThrow('silent');
});

test.each([0.01, 0.9])('normalizes a level of %d to -18 dBFS', level => {
  expect(measurePeak(normalizeLoudness(createSignal(100, level)))).toBeCloseTo(
    convertDecibels(-18),
  );
});

test('limits the gain so that a peak does not clip', () => {
  const signal = createSignal(500, 0.01).fill(0.5, 100, 101);
  expect(measurePeak(normalizeLoudness(signal))).toBeCloseTo(convertDecibels(-2));
});

test('pads 60 ms in front', () => {
  expect(padWithSilence(createSignal(100, 0.5)).findIndex(sample => sample !== 0)).toBe(
    countSamples(60),
  );
});
