import type { Reading } from './Lexicon';

function joinAlternatives(readings: Reading[], key: 'inflection' | 'pronoun' | 'clitic'): string {
  return [...new Set(readings.flatMap(reading => reading[key] ?? []))].join(' or ');
}

function joinNonEmpty(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/**
 * Returns one learner-facing label for the readings of a spelling: "future with apni or tini".
 * A non-finite reading comes first, since it is commoner than the tumi past that it resembles.
 */
export function describeInflection(readings: Reading[]): string | undefined {
  const finiteReadings = readings.filter(reading => reading.pronoun);
  const otherReadings = readings.filter(reading => !reading.pronoun);
  const finiteLabel = joinNonEmpty(
    [joinAlternatives(finiteReadings, 'inflection'), joinAlternatives(finiteReadings, 'pronoun')],
    ' with ',
  );
  const label = joinNonEmpty([joinAlternatives(otherReadings, 'inflection'), finiteLabel], ', or ');
  return joinNonEmpty([label, joinAlternatives(readings, 'clitic')], ', ') || undefined;
}
