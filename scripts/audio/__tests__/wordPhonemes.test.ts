import { transcribeWord } from '../wordPhonemes';

test.each([
  ['stresses the first vowel', 'kêmon', "k|'&|m|o|n"],
  ['keeps nasal vowels', 'pãch', "p|'a~|tS"],
  ['lengthens a doubled consonant', 'uttor', "'u|t:|o|r"],
  ['lengthens a doubled aspirate', 'acchha', "'a|tS#:|a"],
  ['lengthens a doubled digraph', 'oboshsho', "'o|b|o|S:|o"],
  ['reads ngg as a nasal and a stop', 'shôngge', "S|'O|N|g|e"],
  ['breaks a digraph at a hyphen', 'kon-gulo', "k|'o|n|g|u|l|o"],
  ['turns i after a vowel into a glide', 'nei', "n|'e|j"],
  ['turns u after a vowel into a glide', 'keu', "k|'e|w"],
  ['reads y before a vowel as a glide', 'meye', "m|'e|j|e"],
  ['reads final y as e', 'shômoy', "S|'O|m|o|e"],
  ['taps an initial r', 'rasta', "**|'a|s|t|a"],
  ['taps r after a consonant', 'gram', "g|**|'a|m"],
  ['splits a final th', 'pôth', "p|'O|t|h"],
  ['adds h to an initial voiced aspirate', 'bhat', "b#|h|'a|t"],
])('%s', (_, word, expectedPhonemes) => {
  expect(transcribeWord(word, true)).toBe(expectedPhonemes);
});

test.each([
  ['vat', 'v'],
  ['Dhaka', 'D'],
  ['ca', 'c'],
])('rejects %s and names the character %s', (word, character) => {
  expect(() => transcribeWord(word, true)).toThrow(`Character "${character}" in "${word}"`);
});
