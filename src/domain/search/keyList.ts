/**
 * Keys in one string, each on its own line and padded with spaces: "\n cold \n cold water \n".
 * The padding turns every kind of match into a native substring search, which needs no JIT.
 */
export type KeyList = string;

/** Lower ranks sort first. */
export const MatchRank = { exact: 0, prefix: 1, token: 2, substring: 3, none: 4 } as const;
export type MatchRank = (typeof MatchRank)[keyof typeof MatchRank];

export type Matcher = (keyList: KeyList) => MatchRank;

export function createKeyList(keys: string[]): KeyList {
  return keys.length === 0 ? '' : `\n ${keys.join(' \n ')} \n`;
}

/** Matches `text` literally. `worstRank` is the last rank that counts as a match. */
export function createTextMatcher(text: string, worstRank: MatchRank): Matcher {
  const exactText = `\n ${text} \n`;
  const prefixText = `\n ${text}`;
  const tokenText = ` ${text}`;
  const requiredText = [exactText, prefixText, tokenText, text][worstRank] ?? text;
  return keyList => {
    if (!keyList.includes(requiredText)) return MatchRank.none;
    if (keyList.includes(exactText)) return MatchRank.exact;
    if (keyList.includes(prefixText)) return MatchRank.prefix;
    return keyList.includes(tokenText) ? MatchRank.token : MatchRank.substring;
  };
}

/** Matches `text` only as whole tokens. */
export function createTokenMatcher(text: string): Matcher {
  const exactText = `\n ${text} \n`;
  const tokenText = ` ${text} `;
  return keyList => {
    if (!keyList.includes(tokenText)) return MatchRank.none;
    return keyList.includes(exactText) ? MatchRank.exact : MatchRank.token;
  };
}

/** Matches the regular expression `source` from the start of a key, or also of a later token. */
export function createPatternMatcher(
  source: string,
  worstRank: typeof MatchRank.prefix | typeof MatchRank.token,
): Matcher {
  const exactPattern = new RegExp(`\n ${source} \n`);
  const prefixPattern = new RegExp(`\n ${source}`);
  const requiredPattern = worstRank === MatchRank.prefix ? prefixPattern : new RegExp(` ${source}`);
  return keyList => {
    if (!requiredPattern.test(keyList)) return MatchRank.none;
    if (exactPattern.test(keyList)) return MatchRank.exact;
    return prefixPattern.test(keyList) ? MatchRank.prefix : MatchRank.token;
  };
}
