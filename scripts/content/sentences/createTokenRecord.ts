import type { Token } from '../../../src/domain/pack';
import { hashValue } from '../hash';
import { describeInflection } from '../lexicon/describeInflection';
import type { Reading } from '../lexicon/Lexicon';
import { findDisplayReading } from '../lexicon/selectReadings';
import type { ResolvedToken } from './resolveTokens';

const TUMI_SUBJECT = /^(?:তুমি|তোমরা)[ইও]?$/;

/** A -তে form is the habitual past only with a tumi subject, or as the verb that ends a question. */
function listPossibleReadings(token: ResolvedToken, sentenceTokens: ResolvedToken[]): Reading[] {
  const infinitives = token.readings.filter(reading => reading.grammarIds.includes('infinitive'));
  const allowsHabitualPast =
    token.punctuation === '?' || sentenceTokens.some(({ script }) => TUMI_SUBJECT.test(script));
  return infinitives.length === 0 || allowsHabitualPast ? token.readings : infinitives;
}

/** Returns the pack record of `token`, one of the `sentenceTokens` written in `file`. */
export function createTokenRecord(
  token: ResolvedToken,
  sentenceTokens: ResolvedToken[],
  file: string,
): Token {
  const { script, romanization, readings, isWordFinal } = token;
  const { wordId, english } = findDisplayReading(readings, file);
  // A form's own gloss already expresses the inflection that its generated readings name.
  const labeledReadings = listPossibleReadings(token, sentenceTokens).filter(
    reading => reading.english === english,
  );
  const inflection = isWordFinal ? describeInflection(labeledReadings) : undefined;
  const fields = { script, romanization, wordId, english, inflection };
  return { id: hashValue(fields), ...fields };
}
