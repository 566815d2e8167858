import type { Region } from '../../../src/domain/pack';
import { describeInflection } from '../lexicon/describeInflection';
import { isUsedInRegion, type Lexicon, type Reading } from '../lexicon/Lexicon';
import {
  filterByHint,
  getOwnerId,
  groupReadings,
  type ReadingGroup,
  selectGroups,
  suggestHint,
} from '../lexicon/selectReadings';

export interface WrittenToken {
  script: string;
  hint?: string;
  punctuation: string;
}

export interface ResolvedToken extends WrittenToken {
  romanization: string;
  /** For a token of a phrase, the readings of the whole phrase. */
  readings: ReadingGroup;
  /** False before the last token of a phrase, which is the only one that inflects. */
  isWordFinal: boolean;
}

const TOKEN_PATTERN = /^(.*?)(?:@([^।?!,]+))?([।?!,]*)$/;

export function splitTokens(text: string): WrittenToken[] {
  return text
    .split(' ')
    .filter(Boolean)
    .map(token => {
      const [, script = '', hint, punctuation = ''] = TOKEN_PATTERN.exec(token) ?? [];
      return { script, hint, punctuation };
    });
}

/** Inner punctuation stays in the key, so a comma breaks a phrase that has none. */
function joinScript(tokens: WrittenToken[]): string {
  return tokens
    .map((token, index) => token.script + (index < tokens.length - 1 ? token.punctuation : ''))
    .join(' ');
}

function findRegionReadings(script: string, region: Region, lexicon: Lexicon): Reading[] {
  return lexicon.findReadings(script).filter(reading => isUsedInRegion(reading, region));
}

function findGroups(tokens: WrittenToken[], region: Region, lexicon: Lexicon): ReadingGroup[] {
  const readings = tokens.reduce(
    (remaining, { hint }, index) => (hint ? filterByHint(remaining, hint, index) : remaining),
    findRegionReadings(joinScript(tokens), region, lexicon),
  );
  return selectGroups(readings);
}

function resolveToken(token: WrittenToken, readings: ReadingGroup, index: number): ResolvedToken {
  const romanizations = readings[0].romanization.split(' ');
  const romanization = (romanizations[index] ?? '').replace(/[.?!,]+$/, '');
  return { ...token, readings, romanization, isWordFinal: index === romanizations.length - 1 };
}

/** Resolves one half of a two-token word whose halves are separated: অপেক্ষা কেন করছেন. */
function resolveSplitPhrase(
  token: WrittenToken,
  tokens: WrittenToken[],
  region: Region,
  lexicon: Lexicon,
): ResolvedToken | undefined {
  const tokenIndex = tokens.indexOf(token);
  for (const [otherIndex, other] of tokens.entries()) {
    if (other === token) continue;
    const isFirstHalf = tokenIndex < otherIndex;
    const [first, second] = isFirstHalf ? [token, other] : [other, token];
    const pair = [first, second].map(half => ({
      script: half.script,
      hint: half === token ? half.hint : undefined,
      punctuation: '',
    }));
    const groups = findGroups(pair, region, lexicon);
    // The first half is invariant, so any reading of the second half romanizes it correctly.
    if (groups[0] && (isFirstHalf || groups.length === 1)) {
      return resolveToken(token, groups[0], isFirstHalf ? 0 : 1);
    }
  }
  return undefined;
}

function listHints(groups: ReadingGroup[], readings: Reading[]): string {
  return groups
    .map(([reading]) => {
      const details = [reading.romanization, reading.english, describeInflection([reading])].filter(
        Boolean,
      );
      return `${suggestHint(reading, readings)} (${details.join('; ')})`;
    })
    .join(', ');
}

function describeFailure({ script, hint }: WrittenToken, region: Region, lexicon: Lexicon): string {
  const readings = findRegionReadings(script, region, lexicon);
  if (readings.length > 0) {
    const hints = listHints(groupReadings(readings), readings);
    return `Hint @${hint} matches no reading of "${script}"; use one of ${hints}`;
  }
  const [foreignReading] = lexicon.findReadings(script);
  if (foreignReading) {
    const form = `"${script}" is the ${foreignReading.region} form of ${getOwnerId(foreignReading)}`;
    return `${form} but occurs in the ${region} text; write <Bangladesh|West Bengal>`;
  }
  return `Unknown token "${script}"; correct it or add it to glossary.yaml`;
}

/** Resolves every token of `text`, longest phrase first. Returns undefined after any error. */
export function resolveTokens(
  text: string,
  region: Region,
  lexicon: Lexicon,
  reportCause: (cause: string) => void,
): ResolvedToken[] | undefined {
  const tokens = splitTokens(text);
  const resolvedTokens: ResolvedToken[] = [];
  let nextIndex = 0;

  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    let span = tokens.slice(index, index + lexicon.maxTokenCount);
    let groups = findGroups(span, region, lexicon);
    while (groups.length === 0 && span.length > 1) {
      span = span.slice(0, -1);
      groups = findGroups(span, region, lexicon);
    }
    nextIndex = index + span.length;

    const [group] = groups;
    if (groups.length > 1) {
      const script = joinScript(span);
      const hints = listHints(groups, findRegionReadings(script, region, lexicon));
      reportCause(`"${script}" is ambiguous; append one of ${hints}`);
    } else if (group) {
      resolvedTokens.push(...span.map((member, offset) => resolveToken(member, group, offset)));
    } else {
      const phraseHalf = resolveSplitPhrase(token, tokens, region, lexicon);
      if (phraseHalf) resolvedTokens.push(phraseHalf);
      else reportCause(describeFailure(token, region, lexicon));
    }
  }
  return resolvedTokens.length === tokens.length ? resolvedTokens : undefined;
}
