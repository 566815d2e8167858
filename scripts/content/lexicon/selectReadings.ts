import path from 'node:path';

import type { Reading } from './Lexicon';
import type { Syllabus } from './Syllabus';

/** Readings of one spelling that share a word and a romanization. Never empty. */
export type ReadingGroup = [Reading, ...Reading[]];

/** The part of a hint that names the word: its id, "name" or "glossary". */
export function getOwnerId(reading: Reading): string {
  return reading.wordId ?? reading.kind;
}

function getTier({ kind, origin }: Reading): number {
  return (origin === 'clitic' ? 2 : 0) + (kind === 'glossary' ? 1 : 0);
}

function keepLowest(readings: Reading[], getRank: (reading: Reading) => number): Reading[] {
  const lowestRank = Math.min(...readings.map(getRank));
  return readings.filter(reading => getRank(reading) === lowestRank);
}

/** Headwords and listed forms override generated forms, which override clitic forms. */
function getPrecedence({ origin }: Reading): number {
  return { headword: 0, listed: 0, generated: 1, clitic: 2 }[origin];
}

export function groupReadings(readings: Reading[]): ReadingGroup[] {
  const groups = new Map<string, ReadingGroup>();
  for (const reading of readings) {
    const key = `${getOwnerId(reading)}:${reading.script}:${reading.romanization}`;
    const group = groups.get(key);
    if (!group || getPrecedence(reading) < getPrecedence(group[0])) groups.set(key, [reading]);
    else if (getPrecedence(reading) === getPrecedence(group[0])) group.push(reading);
  }
  return [...groups.values()];
}

/** Returns the groups of the first tier that has any. More than one is an ambiguity. */
export function selectGroups(readings: Reading[]): ReadingGroup[] {
  return groupReadings(keepLowest(readings, getTier));
}

/** Applies the hint on the token at `tokenIndex` of the spelling. A word id takes priority. */
export function filterByHint(readings: Reading[], hint: string, tokenIndex: number): Reading[] {
  const [name, romanization] = hint.split(':');
  const isRomanizedAs = (reading: Reading, expected?: string) =>
    reading.romanization.split(' ')[tokenIndex] === expected;
  const ownReadings = readings.filter(reading => getOwnerId(reading) === name);
  if (romanization) return ownReadings.filter(reading => isRomanizedAs(reading, romanization));
  if (ownReadings.length > 0) return ownReadings;
  return readings.filter(reading => isRomanizedAs(reading, name));
}

/** Returns the shortest hint on the last token that selects `target` among `readings`. */
export function suggestHint(target: Reading, readings: Reading[]): string {
  const tokens = target.romanization.split(' ');
  const ownerId = getOwnerId(target);
  const romanization = tokens.at(-1) ?? '';
  const isSufficient = (hint: string) => {
    const groups = selectGroups(filterByHint(readings, hint, tokens.length - 1));
    return (
      groups.length === 1 &&
      getOwnerId(groups[0]?.[0] ?? target) === ownerId &&
      groups[0]?.[0].romanization === target.romanization
    );
  };
  return `@${[ownerId, romanization].find(isSufficient) ?? `${ownerId}:${romanization}`}`;
}

/** Returns the index of the first lesson that may grade `reading`. */
export function getGradableIndex(reading: Reading, syllabus: Syllabus): number {
  if (reading.kind === 'glossary') return Infinity;
  const wordIndex = reading.wordId ? syllabus.findWord(reading.wordId)?.lessonIndex : 0;
  const grammarIndexes = reading.grammarIds.map(id => syllabus.getGrammarLessonIndex(id));
  return Math.max(wordIndex ?? Infinity, ...grammarIndexes);
}

/** Returns the reading of `group` that may be graded first. */
export function findEarliestReading(group: ReadingGroup, syllabus: Syllabus): Reading {
  return keepLowest(group, reading => getGradableIndex(reading, syllabus))[0] ?? group[0];
}

/** Returns the reading whose gloss a sentence in `file` shows: its own directory's, if any. */
export function findDisplayReading(group: ReadingGroup, file: string): Reading {
  if (group.length === 1) return group[0];
  const directory = path.dirname(file);
  const localReading = group.find(
    reading => reading.english && path.dirname(reading.file) === directory,
  );
  return localReading ?? group.find(reading => reading.english) ?? group[0];
}
