import * as v from 'valibot';

import { PackSchema } from '../../../src/domain/pack';
import {
  compileFixture,
  compileSentence,
  createWord,
  FIRST_LESSON_FILE,
  GLOSSARY_FILE,
} from './fixtureCourse';

describe('compileCourse', () => {
  it('finds no fault in the fixture but its size', () => {
    expect(compileFixture().causes).toEqual([]);
  });

  it('returns a pack that passes the schema', () => {
    expect(v.is(PackSchema, compileFixture().pack)).toBe(true);
  });

  it.each([
    ['CRLF', (text: string) => text.replaceAll('\n', '\r\n')],
    ['CR', (text: string) => text.replaceAll('\n', '\r')],
    ['no-break spaces', (text: string) => text.replaceAll(' ', '\u00A0')],
    ['a BOM', (text: string) => `\uFEFF${text}`],
    ['precomposed ড়', (text: string) => text.replaceAll('\u09A1\u09BC', '\u09DC')],
  ])('builds the same pack from files with %s', (_description, transformText) => {
    expect(compileFixture({ transformText }).pack).toEqual(compileFixture().pack);
  });

  it('names the file, the entry and the cause of an error', () => {
    const { errors } = compileFixture({ words: [createWord('am/আম/am', 'mango', { note: 'x' })] });
    expect(errors).toContainEqual({
      file: FIRST_LESSON_FILE,
      entry: 'word am',
      cause: 'Unknown key "note"',
    });
  });

  it('keeps an unfinished word in the lexicon', () => {
    const words = [{ id: 'am', script: 'আম', romanization: 'am', partOfSpeech: 'noun' }];
    expect(compileSentence('আমের।', { words }).sentence?.romanization).toBe('amer.');
  });

  it('keeps the words of a file with an unquoted asterisk', () => {
    const transformText = (text: string) => text.replace('Say *cha*.', '*cha* is tea.');
    expect(compileFixture({ transformText }).pack.lessons[0]?.newWordIds).toContain('cha');
  });

  it('makes synonyms symmetric', () => {
    const words = [createWord('onno/অন্ন/ônno', 'food', { synonyms: ['bhat'] })];
    const word = compileFixture({ words }).pack.words.find(({ id }) => id === 'bhat');
    expect(word?.synonymIds).toEqual(['onno']);
  });

  it('shares one verb table between a verb and its compounds', () => {
    expect(compileFixture().pack.verbTables).toHaveLength(1);
  });
});

describe('validation', () => {
  const teaExample = { script: 'চা।', english: 'Tea.' };

  it.each([
    ['a letter outside the scheme', 'fol/ফল/phôl', {}, 'outside the romanization scheme'],
    ['a missing nasal vowel', 'chad/চাঁদ/chad', {}, 'differ in nasalization'],
    ['r for ড়', 'gari/গাড়ি/gari', {}, 'must both have'],
    ['unaligned tokens', 'am/আম/a m', {}, 'differ in token count'],
    ['an undeclared homograph', 'chha/চা/chha', {}, 'Undeclared homograph'],
    ['a duplicate id', 'cha/আম/am', {}, 'Duplicate id "cha"'],
    ['duplicate English', 'am/আম/am', { english: 'Tea' }, 'Duplicate word English "tea"'],
    ['script in a note', 'am/আম/am', { usageNote: 'Say আম.' }, 'contains Bengali script'],
    ['z in a note', 'am/আম/am', { usageNote: 'Say *zam*.' }, '"zam" is outside'],
    ['identical notes', 'am/আম/am', { usageNote: 'A cultural note.' }, 'are identical'],
    ['one example', 'am/আম/am', { examples: [teaExample] }, 'Expected 2 examples, found 1'],
    ['an unrelated example', 'am/আম/am', { examples: [teaExample] }, '"am" does not occur'],
    ['an unknown sentence id', 'am/আম/am', { examples: ['absent'] }, 'Unknown sentence id'],
    ['an unknown synonym', 'am/আম/am', { synonyms: ['absent'] }, 'Unknown synonym id'],
  ])('rejects a word with %s', (_description, head, fields, expectedCause) => {
    const { causes } = compileFixture({ words: [createWord(head, 'sample', fields)] });
    expect(causes).toContainEqual(expect.stringContaining(expectedCause));
  });

  it.each([
    'Expected 22 units, found 1',
    'Expected 5 lessons, found 2',
    'Expected 5 to 9 new words, found 1',
    'Expected 10 exercises, found 0',
    'Expected 8 to 12 exercises, found 0',
    'The lesson has no dialogue',
    'The unit has no matching exercise',
    'No exercise of the lesson tests this word',
  ])('reports "%s"', expectedCause => {
    expect(compileFixture().errors.map(error => error.cause)).toContain(expectedCause);
  });

  describe.each([
    ['asterisks', 'Say *cha*', 'Must not contain asterisks'],
    ['Bengali script', 'Say চা', 'Must not contain Bengali script'],
  ])('of plain English with %s', (_description, text, expectedCause) => {
    const line = { speaker: 'rina', ...teaExample };
    const reply = { intent: text, word: 'cha', distractors: [teaExample], ...teaExample };
    const dialogue = { type: 'dialogue', setting: 'At home', turns: [line, line, line] };
    const form = { word: 'cha', script: 'চায়ের', romanization: 'chayer', english: text };

    it.each([
      ['goal', { lesson: { goal: text } }],
      ['tip title', { lesson: { tip: { title: text, text: 'A tip.' } } }],
      ['setting', { lesson: { exercises: [{ ...dialogue, setting: text }] } }],
      ['intent', { lesson: { exercises: [{ ...dialogue, turns: [line, reply, line] }] } }],
      ['translation', { lesson: { sentences: [{ ...teaExample, english: text }] } }],
      ['word gloss', { words: [createWord('am/আম/am', text, { examples: [] })] }],
      ['form gloss', { files: { [GLOSSARY_FILE]: { forms: [form] } } }],
    ])('rejects the %s', (_field, options) => {
      expect(compileFixture(options).causes).toContainEqual(expect.stringContaining(expectedCause));
    });
  });

  it('rejects an unused shared sentence', () => {
    const { causes } = compileFixture({ lesson: { sentences: [{ id: 'tea', ...teaExample }] } });
    expect(causes).toEqual(['Unused sentence: nothing refers to its id']);
  });

  it('rejects an unknown icon', () => {
    const transformText = (text: string) => text.replace('icon: home', 'icon: absent');
    expect(compileFixture({ transformText }).causes).toEqual([
      expect.stringContaining('Icon "absent"'),
    ]);
  });

  it('requires a letter in both regional forms of its word', () => {
    const letter = { id: 'pa', group: 'consonant', glyph: 'প', sound: 'pô', hint: 'P.' };
    const { causes } = compileFixture({
      files: { 'alphabet.yaml': [{ ...letter, word: 'pani' }] },
    });
    expect(causes).toEqual(['Word "জল" does not contain "প"']);
  });
});
