import { createTestPack } from '../../../test-utils/createTestPack';
import type { Word } from '../../pack';
import { areWordsConfusable } from '../confusability';

const [tea, milk] = createTestPack().words as [Word, Word];

const JOL = { script: 'জল', romanization: 'jôl', audioFile: 'jol.mp3', forms: [] };

test('unrelated words are not confusable', () => {
  expect(areWordsConfusable(tea, milk)).toBe(false);
});

test.each<[string, Partial<Word>, Partial<Word>]>([
  ['declared synonyms', { synonymIds: ['dudh'] }, { synonymIds: ['cha'] }],
  ['homographs', { script: 'কাল' }, { script: 'কাল' }],
  ['words that differ in aspiration', { romanization: 'bhat' }, { romanization: 'bat' }],
  ['words that differ in retroflexion', { romanization: 'ḍal' }, { romanization: 'dal' }],
  ['words that differ in nasalization', { romanization: 'kãda' }, { romanization: 'kada' }],
  ['words that share a sense', { english: 'to see, to look (at)' }, { english: 'To look' }],
  ['words with the same gloss in brackets', { english: '(polite)' }, { english: '(polite)' }],
  ['a word and a regional variant', { regionalVariant: { ...JOL, region: 'westBengal' } }, JOL],
])('%s are confusable in both directions', (_, firstFields, secondFields) => {
  const first = { ...tea, ...firstFields };
  const second = { ...milk, ...secondFields };
  expect([areWordsConfusable(first, second), areWordsConfusable(second, first)]).toEqual([
    true,
    true,
  ]);
});
