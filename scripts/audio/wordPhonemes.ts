/** Converts one romanized word to espeak-ng 1.51 phonemes. docs/audio.md lists the corrections. */

const VOWEL_PHONEMES: Record<string, string> = {
  a: 'a',
  ô: 'O',
  o: 'o',
  e: 'e',
  ê: '&',
  i: 'i',
  u: 'u',
  ã: 'a~',
  ỗ: 'O~',
  õ: 'o~',
  ẽ: 'e~',
  ễ: 'E~',
  ĩ: 'i~',
  ũ: 'u~',
};

const CONSONANT_PHONEMES: Record<string, string> = {
  k: 'k',
  kh: 'k#',
  g: 'g',
  gh: 'g#',
  ng: 'N',
  ch: 'tS',
  chh: 'tS#',
  j: 'dZ',
  jh: 'J#',
  ṭ: 't.',
  ṭh: 't.#',
  ḍ: 'd.',
  ḍh: 'd.#',
  t: 't',
  th: 't#',
  d: 'd',
  dh: 'd#',
  n: 'n',
  p: 'p',
  f: 'f',
  b: 'b',
  bh: 'b#',
  m: 'm',
  r: 'r',
  ṛ: 'r.',
  l: 'l',
  sh: 'S',
  s: 's',
  h: 'h',
  y: 'j',
  w: 'w',
};

const OFFGLIDE_PHONEMES: Record<string, string> = { i: 'j', u: 'w' };
const VOICED_ASPIRATES = new Set(['gh', 'jh', 'ḍh', 'dh', 'bh']);

/** Longest grapheme first. The final `.` captures any character outside the scheme. */
const GRAPHEME_PATTERN = new RegExp(
  [...Object.keys(CONSONANT_PHONEMES).sort((a, b) => b.length - a.length), '.'].join('|'),
  'gu',
);

interface Segment {
  grapheme: string;
  isLong: boolean;
}

function isVowel(segment: Segment | undefined): boolean {
  return segment !== undefined && segment.grapheme in VOWEL_PHONEMES;
}

/** Splits `word` into graphemes and merges a doubled consonant (`tt`, `kkh`) into one segment. */
function parseSegments(word: string): Segment[] {
  const segments: Segment[] = [];
  for (const grapheme of word.replaceAll('cch', 'chch').match(GRAPHEME_PATTERN) ?? []) {
    if (grapheme === '-') continue;
    const isConsonant = grapheme in CONSONANT_PHONEMES;
    if (!isConsonant && !(grapheme in VOWEL_PHONEMES)) {
      throw new Error(`Character "${grapheme}" in "${word}" is outside the romanization scheme`);
    }
    const previous = segments.at(-1);
    if (
      isConsonant &&
      previous &&
      [previous.grapheme, `${previous.grapheme}h`].includes(grapheme)
    ) {
      segments[segments.length - 1] = { grapheme, isLong: true };
    } else {
      segments.push({ grapheme, isLong: false });
    }
  }
  return segments;
}

/** Returns the phonemes of `word`, separated by `|`, with `'` before the first vowel if stressed. */
export function transcribeWord(word: string, isStressed: boolean): string {
  const segments = parseSegments(word);
  const stressIndex = isStressed ? segments.findIndex(isVowel) : -1;
  const phonemes: string[] = [];
  // False after an offglide, which is written as a vowel but synthesized as a consonant.
  let followsVowel = false;

  segments.forEach((segment, index) => {
    const { grapheme, isLong } = segment;
    const next = segments[index + 1];
    const offglide: string | undefined = followsVowel ? OFFGLIDE_PHONEMES[grapheme] : undefined;

    if (offglide) phonemes.push(offglide);
    else if (isVowel(segment))
      phonemes.push(`${index === stressIndex ? "'" : ''}${VOWEL_PHONEMES[grapheme]}`);
    else if (grapheme === 'y' && followsVowel && !isVowel(next)) phonemes.push('e');
    else if (grapheme === 'r' && !followsVowel) phonemes.push('**');
    else if (grapheme === 'th' && !next) phonemes.push('t', 'h');
    else if (VOICED_ASPIRATES.has(grapheme) && index === 0)
      phonemes.push(`${CONSONANT_PHONEMES[grapheme]}|h`);
    else phonemes.push(`${CONSONANT_PHONEMES[grapheme]}${isLong ? ':' : ''}`);

    followsVowel = isVowel(segment) && !offglide;
  });
  return phonemes.join('|');
}
