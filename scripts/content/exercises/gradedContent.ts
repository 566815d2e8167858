import { REGIONS } from '../../../src/domain/pack';
import type { CompileContext } from '../context';
import type { SourceLocation } from '../errors';
import type { Reading } from '../lexicon/Lexicon';
import { findEarliestReading, getGradableIndex } from '../lexicon/selectReadings';
import { containsWord } from '../sentences/containsWord';
import type { CompiledToken, Sentence } from '../sentences/SentenceCompiler';
import type { SentenceReference } from '../source/schemas';
import type { LessonSource, WordSource } from '../source/types';

export interface ExerciseContext extends CompileContext {
  lesson: LessonSource;
  location: SourceLocation;
  /** The fields that every exercise type has in common. */
  identity: { id: string; lessonId: string };
}

/** Returns `items` unless one of them failed to compile. */
export function requireAll<Item>(items: (Item | undefined)[]): Item[] | undefined {
  return items.every(item => item !== undefined) ? items : undefined;
}

export function resolveGradedWord(wordId: string, context: ExerciseContext) {
  const { syllabus, lesson, location, reportError } = context;
  const word = syllabus.findWord(wordId);
  if (!word) {
    reportError(location, `Unknown word id "${wordId}"`);
  } else if (word.lessonIndex > lesson.index) {
    const teachingLesson = syllabus.describeLesson(word.lessonIndex);
    reportError(location, `Word "${wordId}" is graded but is taught in ${teachingLesson}`);
  }
  return word;
}

export function resolveGradedWords(
  wordIds: string[],
  context: ExerciseContext,
): WordSource[] | undefined {
  return requireAll(wordIds.map(wordId => resolveGradedWord(wordId, context)));
}

function describeUntaught(reading: Reading, { syllabus, lesson }: ExerciseContext): string {
  if (reading.kind === 'glossary') return 'it is a glossary entry';
  const word = reading.wordId ? syllabus.findWord(reading.wordId) : undefined;
  const requirements = [
    ...(word ? [{ name: `word ${word.id}`, index: word.lessonIndex }] : []),
    ...reading.grammarIds.map(id => ({
      name: `grammar ${id}`,
      index: syllabus.getGrammarLessonIndex(id),
    })),
  ];
  return requirements
    .filter(({ index }) => index > lesson.index)
    .map(({ name, index }) => `${name} is taught in ${syllabus.describeLesson(index)}`)
    .join(' and ');
}

export function checkTokensTaught(tokens: CompiledToken[], context: ExerciseContext): void {
  const { syllabus, lesson, location, reportError } = context;
  for (const token of tokens) {
    const reading = findEarliestReading(token.readings, syllabus);
    if (getGradableIndex(reading, syllabus) <= lesson.index) continue;
    const reason = describeUntaught(reading, context);
    reportError(location, `"${reading.script}" is graded but ${reason}`);
  }
}

/** Compiles a sentence whose tokens must all be taught and include `testedWordIds`. */
export function resolveGradedSentence(
  reference: SentenceReference,
  testedWordIds: string[],
  context: ExerciseContext,
): Sentence | undefined {
  const { sentenceCompiler, lexicon, location, reportError } = context;
  const words = resolveGradedWords(testedWordIds, context);
  const sentence = sentenceCompiler.compileSentence(reference, location);
  if (!sentence || !words) return undefined;
  for (const region of REGIONS) {
    const { script, tokens } = sentence[region];
    checkTokensTaught(tokens, context);
    for (const wordId of testedWordIds.filter(id => !containsWord(tokens, id, region, lexicon))) {
      reportError(location, `Tested word "${wordId}" does not occur in "${script}"`);
    }
  }
  return sentence;
}
