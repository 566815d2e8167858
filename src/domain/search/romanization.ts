/** Maps informal Latin spellings to the course's romanization, in NFD. */

const CIRCUMFLEX = '\u0302';
const TILDE = '\u0303';
const DOT_BELOW = '\u0323';

const A = 'a';
const E = `e${CIRCUMFLEX}?`;
const O = `o${CIRCUMFLEX}?`;
const OPEN_E = `e${CIRCUMFLEX}`;
const FLAP = `r${DOT_BELOW}`;
const SIBILANT = '(?:sh? ?)+';

const AFTER_VOWEL = '(?<=[aeiou])';
const AFTER_CONSONANT = '(?<=[b-df-hj-np-tvxz])';

// Between two sounds, a query may omit nasalization, a space or the glide in iya, eye and owa.
const SEPARATOR = `${TILDE}?(?: |(?<=[ie])y|(?<=[ou])[wy])?`;

/** Matches `letter` single or doubled, dental or retroflex. */
function createConsonantPattern(letter: string): string {
  return `(?:${letter}${DOT_BELOW}? ?)+`;
}

/** Pairs of a typed spelling and the sounds that it can stand for. The first match applies. */
const SPELLING_RULES: [spelling: string, sounds: string][] = [
  // Y-phala and b-phala only lengthen the consonant or open the vowel: dhanyabad, swagatam.
  [`${AFTER_CONSONANT}ya+`, `(?:i?y)?(?:${A}|${O}|${E})`],
  [`${AFTER_CONSONANT}y(?=[eiou])`, '(?:i?y)?'],
  [`${AFTER_CONSONANT}y`, 'i?y?'],
  [`${AFTER_CONSONANT}w`, '(?:[ou][wy]?|w|b)?'],
  ['(?<=[sdt]|sh)v', '(?:bh?)?'],

  // The glide of khawa, also typed khaoa, khaowa, khaoya and khaua.
  [`${AFTER_VOWEL}(?:[ou][wy]?|w)(?=a)`, '(?:[ou]?[wy]|[ou])'],
  [`${AFTER_VOWEL}[ou][wy]$`, '(?:[ou]?[wy]|[ou])'],
  ['(?<=[ou])y(?=a)', '[wy]'],
  ['(?<=^| )[ou](?=a)', '[ouw]'],
  [`${AFTER_VOWEL}w`, '[wou]'],
  ['w', 'w'],

  // The end of a diphthong: kothay, kothai, kothae.
  ['(?<=[aou])i+', '[iy]'],
  ['(?<=[aou])e(?!e)', `(?:${E}|y)`],
  [`${AFTER_VOWEL}y`, '(?:iy?|y|e)'],
  ['y', '(?:i?y|i)'],

  ['ee+', `(?:i|${E}(?:y?e)?)`],
  ['oo+', `(?:u|${O})`],
  ['aa+', `(?:${A}|${OPEN_E})`],
  ['ae(?=[b-df-hj-np-tvxz])', `(?:${OPEN_E}|a[ey]|aye)`],
  ['a', `(?:${A}|${O}|${OPEN_E})`],
  ['e', E],
  ['i+', 'i'],
  ['(?<=[ae])o', `(?:${O}|w|u)`],
  ['o', O],
  ['(?<=[aeo])u', '[uwo]'],
  ['u+', 'u'],

  ['ck', createConsonantPattern('k')],
  ['c(?=[aeiou])', 'c?ch(?!h)'],
  ['(?:c+h*){1,2}', 'c?chh?'],
  ['ksh|x', `(?:k?kh|k${SIBILANT})`],
  ['(?:s*sh){1,2}', SIBILANT],
  // In Bangladesh ছ is often typed as s: asen for achhen.
  ['s+', `(?:${SIBILANT}|c?chh)`],
  ['p+h|f+', createConsonantPattern('f')],
  ['p$', '[pf]'],
  ['v+h?', 'b?bh'],
  ['z{1,2}', createConsonantPattern('j')],
  ['q', createConsonantPattern('k')],
  ['rh', `(?:${FLAP}|r ?h)`],
  ['d+', `(?:${createConsonantPattern('d')}|${FLAP})`],
  // A typed n or m can mark a nasal vowel: panch for pãch.
  ['n+', `(?:${createConsonantPattern('n')}|${TILDE})`],
  ['m(?=[bp])', `(?:m|${TILDE})`],
  ...[...'bghjklmprt'].map((letter): [string, string] => [
    `${letter}+`,
    createConsonantPattern(letter),
  ]),
  [' ', ''],
];

const COMPILED_RULES = SPELLING_RULES.map(([spelling, sounds]) => ({
  spelling: new RegExp(spelling, 'y'),
  sounds,
}));

/**
 * Returns the source of a regular expression for the romanizations that `query` can stand for, or
 * null unless `query` is ASCII letters and spaces. The source is assembled from SPELLING_RULES
 * alone and contains no text of `query`.
 */
export function createSoundPattern(query: string): string | null {
  const sounds: string[] = [];
  let index = 0;
  while (index < query.length) {
    const rule = COMPILED_RULES.find(({ spelling }) => {
      spelling.lastIndex = index;
      return spelling.test(query);
    });
    if (!rule) return null;
    if (rule.sounds !== '') sounds.push(rule.sounds);
    index = rule.spelling.lastIndex;
  }
  return `${sounds.join(SEPARATOR)}${TILDE}?`;
}
