import { getOtherRegion, REGIONS } from '../../../src/domain/pack';
import { describeInflection } from '../lexicon/describeInflection';
import { getHeadword, type Syllabus } from '../lexicon/Syllabus';
import type { CompiledToken, Sentence, SentenceText } from '../sentences/SentenceCompiler';
import type { WordSource } from '../source/types';
import type { ExerciseContext } from './gradedContent';

function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

/** Ignores case and all punctuation but the question mark, which changes the meaning. */
function isSameText(first: string, second: string): boolean {
  const normalize = (text: string) => text.toLowerCase().replace(/[.।!,-]/g, '');
  return normalize(first) === normalize(second);
}

/** Removes aspiration, nasalization and the retroflex mark of ṭ and ḍ. */
function removeFineContrasts(romanization: string): string {
  return romanization
    .replaceAll('ṭ', 't')
    .replaceAll('ḍ', 'd')
    .replaceAll('f', 'p')
    .replace(/([kgcjtdb])h+/g, '$1')
    .normalize('NFD')
    .replaceAll('\u0303', '');
}

function findWordConflict(first: WordSource, second: WordSource, syllabus: Syllabus) {
  if (first.id === second.id) return 'are the same word';
  if (isSameText(first.english, second.english)) return 'have the same English';
  if (syllabus.listSynonymIds(first.id).includes(second.id)) return 'are synonyms';
  for (const region of REGIONS) {
    const text = getHeadword(first, region);
    const otherText = getHeadword(second, region);
    if (text.script === otherText.script) return 'have the same script';
    if (isSameText(text.romanization, otherText.romanization)) return 'are homophones';
    if (text.script === getHeadword(second, getOtherRegion(region)).script) {
      return 'are regional forms of one word';
    }
  }
  return undefined;
}

export function checkWordOptions(words: WordSource[], context: ExerciseContext): void {
  for (const [first, second] of listPairs(words)) {
    const conflict = findWordConflict(first, second, context.syllabus);
    if (conflict) {
      context.reportError(context.location, `Options "${first.id}" and "${second.id}" ${conflict}`);
    }
  }
}

/** Describes why one token could stand for the other, if it could. */
export function findTokenConflict(first: CompiledToken, second: CompiledToken, syllabus: Syllabus) {
  if (first.script === second.script) return 'are the same token';
  if (first.romanization === second.romanization) return 'are homophones';
  const { wordId = '', english } = first.record;
  const areSynonyms =
    syllabus.listSynonymIds(wordId).includes(second.record.wordId ?? '') &&
    describeInflection(first.readings) === describeInflection(second.readings) &&
    english === second.record.english;
  return areSynonyms ? 'are synonyms' : undefined;
}

export function checkTokenOptions(tokens: CompiledToken[], context: ExerciseContext): void {
  for (const [first, second] of listPairs(tokens)) {
    const conflict = findTokenConflict(first, second, context.syllabus);
    if (conflict) {
      const cause = `Options "${first.script}" and "${second.script}" ${conflict}`;
      context.reportError(context.location, cause);
    }
  }
}

function findSentenceConflict(first: SentenceText, second: SentenceText, syllabus: Syllabus) {
  if (isSameText(first.english, second.english)) return 'have the same English';
  if (isSameText(first.romanization, second.romanization)) return 'have the same romanization';
  const areEquivalent =
    first.tokens.length === second.tokens.length &&
    first.script.endsWith('?') === second.script.endsWith('?') &&
    first.tokens.every((token, index) => {
      const otherToken = second.tokens[index];
      return otherToken && findTokenConflict(token, otherToken, syllabus);
    });
  return areEquivalent ? 'differ only by synonyms' : undefined;
}

export function checkSentenceOptions(sentences: Sentence[], context: ExerciseContext): void {
  for (const region of REGIONS) {
    for (const [first, second] of listPairs(sentences.map(sentence => sentence[region]))) {
      const conflict = findSentenceConflict(first, second, context.syllabus);
      if (conflict) {
        const cause = `Options "${first.script}" and "${second.script}" ${conflict}`;
        context.reportError(context.location, cause);
      }
    }
  }
}

/** The first of `romanizations` is the answer's. */
export function checkAudibleContrast(romanizations: string[], context: ExerciseContext): void {
  const [answer = '', ...distractors] = romanizations;
  for (const distractor of distractors) {
    if (isSameText(answer, distractor)) continue;
    if (!isSameText(removeFineContrasts(answer), removeFineContrasts(distractor))) continue;
    context.reportError(
      context.location,
      `Listening options "${answer}" and "${distractor}" differ only by aspiration, nasalization or retroflexion`,
    );
  }
}
