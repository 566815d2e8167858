/** Converts a word or sentence to espeak-ng input: word boundaries, stress and intonation. */
import type { BengaliString } from '../../src/domain/pack';
import { transcribeWord } from './wordPhonemes';

/** A clip-initial stop is voiced only after a vowel. The renderer cuts this vowel off again. */
export const CARRIER_VOWEL_PREFIX = '[[@-|';
const INITIAL_VOICED_STOP_PATTERN = /^\[\[(?=[bdgJ])/;

const UNSTRESSED_PARTICLES = new Set(['কি', 'তো']);
const YES_NO_PARTICLE = 'কি';

/** Whole tokens only, so the indefinites কোনো, কখনো and কয়েক do not match. */
const QUESTION_WORD_PATTERN = new RegExp(
  `^(${[
    'কী|কীভাবে|কীরকম|কীসের?|কিসের?',
    'কে|কারা?|কাকে|কাদের|কারটা|কেন|কেমন|কখন|কবে|কই',
    'কোথা|কোথায়|কোথাকার|কোত্থেকে',
    'কোন(টা|টি|টার|টায়|টাতে|গুলো|দিকে|খানে)?',
    'কত(টা|টুকু|গুলো|জন|দিন|দূর|দূরে|ক্ষণ|বার|তে|য়)?',
    '(ক|কয়)(টা|টি|টার|টায়|জন|জনের|দিন|দিনের|বার)|কয়',
  ].join('|')})$`.normalize('NFC'),
);

/** Endings that stay part of the preceding word after a hyphen, as in ২০২৫-এ. */
const SUFFIX_HYPHEN_PATTERN = /-(?=(?:o|i|e|y|r|er|te|ke|ṭa|ṭi)(?:-|$))/g;

interface Token {
  script: string;
  romanization: string;
  punctuation: string;
}

function parseTokens(text: BengaliString): Token[] {
  const scriptTokens = text.script.normalize('NFC').trim().split(/\s+/);
  return text.romanization
    .normalize('NFC')
    .trim()
    .split(/\s+/)
    .map((token, index) => ({
      script: (scriptTokens[index] ?? '').replace(/[।.?!,]+$/, ''),
      romanization: token.replace(/[.?!,]+$/, ''),
      punctuation: /[.?!,]+$/.exec(token)?.[0].charAt(0) ?? '',
    }));
}

/** A hyphen separates spoken words in a numeral or a compound; elsewhere it breaks a digraph. */
function splitSpokenWords({ script, romanization }: Token): string[] {
  if (!/[-০-৯0-9]/.test(script)) return [romanization];
  // The space protects a suffix's hyphen from the split; a token never contains one.
  return romanization
    .replace(SUFFIX_HYPHEN_PATTERN, ' ')
    .split('-')
    .map(word => word.replaceAll(' ', '-'));
}

/** True when the clause asks with a question word, and therefore falls like a statement. */
function isContentQuestion(clause: Token[]): boolean {
  return (
    clause.some(token => QUESTION_WORD_PATTERN.test(token.script)) &&
    !clause.some(token => token.script === YES_NO_PARTICLE)
  );
}

function transcribeClause(clause: Token[]): string {
  const words = clause.flatMap(token => {
    const isStressed = clause.length === 1 || !UNSTRESSED_PARTICLES.has(token.script);
    return splitSpokenWords(token).map(word => `[[${transcribeWord(word, isStressed)}]]`);
  });
  // A text without punctuation gets "." so that it shares a clip with the same statement.
  const punctuation = clause.at(-1)?.punctuation || '.';
  return words.join(' ') + (punctuation === '?' && isContentQuestion(clause) ? '.' : punctuation);
}

export function transcribeText(text: BengaliString): string {
  const tokens = parseTokens(text);
  if (tokens.some(token => token.romanization === '')) {
    throw new Error(`Romanization "${text.romanization}" of "${text.script}" has an empty token`);
  }
  const clauses: string[] = [];
  let startIndex = 0;
  tokens.forEach((token, index) => {
    if (token.punctuation === '' && index < tokens.length - 1) return;
    clauses.push(transcribeClause(tokens.slice(startIndex, index + 1)));
    startIndex = index + 1;
  });
  return clauses.join(' ').replace(INITIAL_VOICED_STOP_PATTERN, CARRIER_VOWEL_PREFIX);
}
