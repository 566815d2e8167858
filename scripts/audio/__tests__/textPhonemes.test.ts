import { transcribeText } from '../textPhonemes';

const transcribe = (script: string, romanization: string) =>
  transcribeText({ script, romanization });

test('leaves the particle কি unstressed', () => {
  expect(transcribe('এটা কি চা?', 'eṭa ki cha?')).toContain('[[k|i]]');
});

test('stresses the question word কী', () => {
  expect(transcribe('এটা কী?', 'eṭa ki?')).toContain("[[k|'i]]");
});

test('stresses a particle that stands alone', () => {
  expect(transcribe('কি', 'ki')).toBe("[[k|'i]].");
});

test('ends a yes/no question with a rise', () => {
  expect(transcribe('চা খাবেন?', 'cha khaben?')).toMatch(/\?$/);
});

test('ends a question that has a question word with a fall', () => {
  expect(transcribe('চা কোথায়?', 'cha kothay?')).toMatch(/\.$/);
});

test('does not take an indefinite for a question word', () => {
  expect(transcribe('কোনো সমস্যা?', 'kono shômoshsha?')).toMatch(/\?$/);
});

test('chooses the intonation of each clause separately', () => {
  expect(transcribe('কে? মা?', 'ke? ma?')).toBe("[[k|'e]]. [[m|'a]]?");
});

test('adds a carrier vowel only before a clip-initial voiced stop', () => {
  expect(transcribe('ডাল দিন।', 'ḍal din.')).toBe("[[@-|d.|'a|l]] [[d|'i|n]].");
});

test('speaks the words of a numeral separately and keeps its suffix attached', () => {
  expect(transcribe('৩০০০-এ', 'tin-hajar-e')).toBe("[[t|'i|n]] [[h|'a|dZ|a|r|e]].");
});

test('rejects an empty romanization', () => {
  expect(() => transcribe('চা', '')).toThrow('empty token');
});
