/**
 * Keys in one string, each on its own line and padded with spaces: "\n cold \n cold water \n".
 * The padding turns every kind of match into a native substring search, which needs no JIT.
 */
export type KeyList = string;

/** Lower ranks sort first. */
export enum MatchRank {
  exact,
  prefix,
  token,
  substring,
  none,
}

export type Matcher = (keyList: KeyList) => MatchRank;

export function createKeyList(keys: string[]): KeyList {
  return keys.length === 0 ? '' : `\n ${keys.join(' \n ')} \n`;
}

export function getKeys(keyList: KeyList): string[] {
  return keyList
    .split('\n')
    .slice(1, -1)
    .map(line => line.trim());
}

/**
 * Applies `transform`, which must keep form feeds, to all `keyLists` in one call. Hermes delegates
 * Unicode normalization to the platform, so each call has a high fixed cost.
 */
export function transformKeyLists(
  keyLists: KeyList[],
  transform: (text: string) => string,
): KeyList[] {
  return transform(keyLists.join('\f')).split('\f');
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

/** Matches the regular expression `source` from the start of any token. */
export function createPatternMatcher(source: string): Matcher {
  const exactPattern = new RegExp(`\n ${source} \n`);
  const prefixPattern = new RegExp(`\n ${source}`);
  const tokenPattern = new RegExp(` ${source}`);
  return keyList => {
    if (!tokenPattern.test(keyList)) return MatchRank.none;
    if (exactPattern.test(keyList)) return MatchRank.exact;
    return prefixPattern.test(keyList) ? MatchRank.prefix : MatchRank.token;
  };
}

/** Returns `matcher` without its matches that start inside a key. */
export function restrictToPrefix(matcher: Matcher): Matcher {
  return keyList => {
    const rank = matcher(keyList);
    return rank <= MatchRank.prefix ? rank : MatchRank.none;
  };
}
