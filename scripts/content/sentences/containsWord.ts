import type { Region } from '../../../src/domain/pack';
import { isUsedInRegion, type Lexicon } from '../lexicon/Lexicon';
import type { ResolvedToken } from './resolveTokens';

function occursInOrder(expectedScripts: string[], tokens: ResolvedToken[]): boolean {
  let matchCount = 0;
  for (const { script } of tokens) {
    const expectedScript = expectedScripts[matchCount];
    const scriptWithoutClitic = script.replace(/[ইও]$/, '');
    if (script === expectedScript || scriptWithoutClitic === expectedScript) matchCount += 1;
  }
  return matchCount === expectedScripts.length;
}

/** Also accepts a phrase whose tokens are separated, and a word inside a longer phrase. */
export function containsWord(
  tokens: ResolvedToken[],
  wordId: string,
  region: Region,
  lexicon: Lexicon,
): boolean {
  if (tokens.some(token => token.readings[0].wordId === wordId)) return true;
  const phraseTokens = tokens.filter(token => token.readings[0].script.includes(' '));
  return lexicon.listWordReadings(wordId).some(reading => {
    const scripts = reading.script.split(' ');
    return (
      isUsedInRegion(reading, region) &&
      occursInOrder(scripts, scripts.length > 1 ? tokens : phraseTokens)
    );
  });
}
