import { sampleClips, samplePack } from '../__fixtures__/samplePack';
import { buildReviewSheets } from '../buildReviewSheets';

const sheets = buildReviewSheets(samplePack, sampleClips);
const source = sheets.map(sheet => sheet.source).join('');
const visibleText = source.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

test('writes one sheet for each unit and one for the reference sections', () => {
  expect(sheets.map(sheet => sheet.fileName)).toEqual(['unit-01.html', 'reference.html']);
});

test('shows the recording name and voice of every clip', () => {
  for (const clip of sampleClips) expect(visibleText).toContain(`${clip.name} ${clip.voice} voice`);
});

test('escapes course text', () => {
  expect(source).toContain('guests &#38; &#60;neighbours&#62;');
});

test('sets romanized Bengali in a note in italics', () => {
  expect(source).toContain('<i>khawa</i>');
});

test('labels the form of each region', () => {
  expect(visibleText).toMatch(/Word Bangladesh পানি .* Word West Bengal জল/);
});

test('separates the answer of a gap from its distractors', () => {
  expect(visibleText).toContain('✓ In the gap: দেবেন deben ✗ Wrong: দেব debo');
});

test('includes a word that no lesson teaches', () => {
  expect(visibleText).toContain('Dictionary-only words tea (noun)');
});
