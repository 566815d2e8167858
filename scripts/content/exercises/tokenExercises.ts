import type { Exercise, Region } from '../../../src/domain/pack';
import { shuffleIds } from '../hash';
import { mergeRegions, requireRegions, selectRegionText } from '../regions';
import { splitTokens } from '../sentences/resolveTokens';
import type { CompiledToken, SentenceText } from '../sentences/SentenceCompiler';
import type { FillBlankSource, SentenceBuildingSource } from '../source/exerciseSchemas';
import {
  checkTokensTaught,
  type ExerciseContext,
  requireAll,
  resolveGradedSentence,
} from './gradedContent';
import { checkTokenOptions, findTokenConflict } from './optionChecks';

const MIN_GAP_DISTRACTOR_COUNT = 2;
const MIN_UNPLACED_TILE_COUNT = 2;

/** Resolves gap distractors or spare tiles. One whose side for `region` is empty is omitted. */
function resolveExtraTokens(markups: string[], region: Region, context: ExerciseContext) {
  const { sentenceCompiler, location, reportError } = context;
  const tokenLists = markups.map(markup => {
    const tokens = sentenceCompiler.compileTokens(markup, region, location);
    if (!tokens || tokens.length <= 1) return tokens;
    reportError(location, `Option "${markup}" must be a single token`);
    return undefined;
  });
  const tokens = requireAll(tokenLists)?.flat();
  if (tokens) checkTokensTaught(tokens, context);
  return tokens;
}

function addTokens(tokens: CompiledToken[], region: Region, { collector }: ExerciseContext) {
  return tokens.map(token => collector.addToken(token, region));
}

function compileGap(
  source: FillBlankSource,
  text: SentenceText,
  region: Region,
  context: ExerciseContext,
) {
  const { location, reportError } = context;
  const distractors = resolveExtraTokens(source.distractors, region, context);
  const gapScript = splitTokens(selectRegionText(source.gap, region))
    .map(token => token.script)
    .join(' ');
  const matches = text.tokens.filter(token => token.script === gapScript);
  const [answer] = matches;
  if (!answer || matches.length > 1) {
    const cause = `Gap "${gapScript}" must be a token that occurs once in "${text.script}"`;
    reportError(location, cause);
    return undefined;
  }
  if (!distractors) return undefined;
  if (distractors.length < MIN_GAP_DISTRACTOR_COUNT) {
    reportError(location, `Expected at least ${MIN_GAP_DISTRACTOR_COUNT} ${region} distractors`);
  }
  const options = [answer, ...distractors];
  checkTokenOptions(options, context);
  return {
    options: shuffleIds(addTokens(options, region, context), context.identity.id),
    answer: answer.record.id,
    gapIndex: text.tokens.indexOf(answer),
  };
}

export function compileFillBlank(
  source: FillBlankSource,
  context: ExerciseContext,
): Exercise | undefined {
  const sentence = resolveGradedSentence(source.sentence, source.words, context);
  if (!sentence) return undefined;
  const gaps = requireRegions(region => compileGap(source, sentence[region], region, context));
  if (!gaps) return undefined;
  return {
    ...context.identity,
    type: 'fillBlank',
    prompt: sentence.bangladesh.english,
    wordIds: source.words,
    exampleId: context.collector.addExample(sentence, context.location),
    ...mergeRegions(gaps),
  };
}

function compileTiles(
  { placedTileCount = 0, spareTiles = [] }: SentenceBuildingSource,
  text: SentenceText,
  region: Region,
  context: ExerciseContext,
) {
  const { syllabus, location, reportError } = context;
  const spareTokens = resolveExtraTokens(spareTiles, region, context);
  if (text.tokens.length - placedTileCount < MIN_UNPLACED_TILE_COUNT) {
    const cause = `placedTileCount ${placedTileCount} leaves fewer than ${MIN_UNPLACED_TILE_COUNT} tiles of "${text.script}"`;
    reportError(location, cause);
    return undefined;
  }
  if (!spareTokens) return undefined;
  checkTokenOptions(spareTokens, context);
  for (const spare of spareTokens) {
    for (const token of text.tokens) {
      const conflict = findTokenConflict(spare, token, syllabus);
      if (!conflict) continue;
      const cause = `Spare tile "${spare.script}" and answer token "${token.script}" ${conflict}`;
      reportError(location, cause);
    }
  }

  const answer = addTokens(text.tokens, region, context);
  const unplacedIds = answer.slice(placedTileCount);
  const tileIds = [...unplacedIds, ...addTokens(spareTokens, region, context)];
  const options = shuffleIds(tileIds, context.identity.id);
  const startsWithAnswer = unplacedIds.every((id, index) => id === options[index]);
  return { options: startsWithAnswer ? options.reverse() : options, answer, placedTileCount };
}

export function compileSentenceBuilding(
  source: SentenceBuildingSource,
  context: ExerciseContext,
): Exercise | undefined {
  const sentence = resolveGradedSentence(source.sentence, source.words, context);
  if (!sentence) return undefined;
  const tiles = requireRegions(region => compileTiles(source, sentence[region], region, context));
  if (!tiles) return undefined;
  return {
    ...context.identity,
    type: 'sentenceBuilding',
    prompt: sentence.bangladesh.english,
    wordIds: source.words,
    exampleId: context.collector.addExample(sentence, context.location),
    ...mergeRegions(tiles),
  };
}
