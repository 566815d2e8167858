import { type Exercise, REGIONS } from '../../../src/domain/pack';
import { shuffleIds } from '../hash';
import { getHeadword } from '../lexicon/Syllabus';
import type {
  FlashcardSource,
  MatchingSource,
  SentenceChoiceSource,
  WordChoiceSource,
} from '../source/exerciseSchemas';
import {
  type ExerciseContext,
  requireAll,
  resolveGradedSentence,
  resolveGradedWord,
  resolveGradedWords,
} from './gradedContent';
import { checkAudibleContrast, checkSentenceOptions, checkWordOptions } from './optionChecks';

export function compileFlashcard(
  source: FlashcardSource,
  context: ExerciseContext,
): Exercise | undefined {
  const word = resolveGradedWord(source.word, context);
  if (!word) return undefined;
  return {
    ...context.identity,
    type: 'flashcard',
    prompt: word.english,
    wordIds: [word.id],
    options: [],
    answer: word.id,
  };
}

export function compileMatching(
  source: MatchingSource,
  context: ExerciseContext,
): Exercise | undefined {
  const words = resolveGradedWords(source.words, context);
  if (!words) return undefined;
  checkWordOptions(words, context);
  return {
    ...context.identity,
    type: 'matching',
    prompt: '',
    wordIds: source.words,
    options: source.words,
    answer: source.words,
  };
}

export function compileWordChoice(
  source: WordChoiceSource,
  context: ExerciseContext,
): Exercise | undefined {
  const word = resolveGradedWord(source.word, context);
  const distractors = resolveGradedWords(source.distractors, context);
  if (!word || !distractors) return undefined;
  const options = [word, ...distractors];
  checkWordOptions(options, context);
  for (const region of source.type === 'listening' ? REGIONS : []) {
    const romanizations = options.map(option => getHeadword(option, region).romanization);
    checkAudibleContrast(romanizations, context);
  }
  return {
    ...context.identity,
    type: source.type,
    prompt: word.english,
    wordIds: [word.id],
    options: shuffleIds([word.id, ...source.distractors], context.identity.id),
    answer: word.id,
    optionLanguage: source.optionLanguage ?? 'english',
  };
}

export function compileSentenceChoice(
  source: SentenceChoiceSource,
  context: ExerciseContext,
): Exercise | undefined {
  const sentence = resolveGradedSentence(source.sentence, source.words, context);
  const distractors = requireAll(
    source.distractors.map(reference => resolveGradedSentence(reference, [], context)),
  );
  if (!sentence || !distractors) return undefined;
  const options = [sentence, ...distractors];
  checkSentenceOptions(options, context);
  for (const region of source.type === 'listening' ? REGIONS : []) {
    const romanizations = options.map(option => option[region].romanization);
    checkAudibleContrast(romanizations, context);
  }
  const optionIds = options.map(option => context.collector.addExample(option, context.location));
  return {
    ...context.identity,
    type: source.type,
    prompt: sentence.bangladesh.english,
    wordIds: source.words,
    options: shuffleIds(optionIds, context.identity.id),
    answer: sentence.id,
    optionLanguage: source.optionLanguage ?? 'english',
  };
}
