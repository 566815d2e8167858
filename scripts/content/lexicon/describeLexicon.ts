import type { CompileContext } from '../context';
import type { WordSource } from '../source/types';
import { describeInflection } from './describeInflection';
import {
  findEarliestReading,
  getGradableIndex,
  groupReadings,
  type ReadingGroup,
  suggestHint,
} from './selectReadings';

function describeWord({ id, script, romanization, regionalVariant, english }: WordSource): string {
  const variant = regionalVariant
    ? ` (${regionalVariant.region}: ${regionalVariant.script} ${regionalVariant.romanization})`
    : '';
  return `${id}: ${script} ${romanization}${variant} = ${english}`;
}

function describeGroup(group: ReadingGroup, { lexicon, syllabus }: CompileContext): string {
  const reading = findEarliestReading(group, syllabus);
  const gradableIndex = getGradableIndex(reading, syllabus);
  const isRegional = group.every(member => member.region === reading.region);
  const word = reading.wordId ? syllabus.findWord(reading.wordId) : undefined;
  return [
    `${reading.script} ${reading.romanization}`,
    suggestHint(reading, lexicon.findReadings(reading.script)),
    reading.english ?? word?.english,
    describeInflection([reading]),
    isRegional && reading.region && `${reading.region} only`,
    reading.grammarIds.length > 0 && `needs ${reading.grammarIds.join(', ')}`,
    gradableIndex === Infinity ? 'never graded' : `from ${syllabus.describeLesson(gradableIndex)}`,
  ]
    .filter(Boolean)
    .join(' | ');
}

/** `query` is a spelling, a word id or a romanization. Returns one line for each reading. */
export function describeQuery(query: string, context: CompileContext): string[] {
  const { lexicon, syllabus } = context;
  const word = syllabus.findWord(query);
  const readings = word
    ? lexicon.listWordReadings(query)
    : [
        ...lexicon.findReadings(query),
        ...lexicon.listReadings().filter(reading => reading.romanization === query),
      ];
  if (readings.length === 0) return [`${query}: no reading or word id`];
  const lines = groupReadings(readings).map(group => `  ${describeGroup(group, context)}`);
  return [word ? `${describeWord(word)} (${word.partOfSpeech})` : query, ...lines];
}

/** Lists the grammar and words of each lesson up to and including `lessonIndex`. */
export function describeTaught(
  lessonIndex: number,
  { source, syllabus }: CompileContext,
): string[] {
  return source.lessons.slice(0, lessonIndex + 1).flatMap(({ index, grammarIds, words }) => {
    const grammar = grammarIds.length > 0 ? ` (grammar: ${grammarIds.join(', ')})` : '';
    return [
      syllabus.describeLesson(index) + grammar,
      ...words.map(word => `  ${describeWord(word)}`),
    ];
  });
}
