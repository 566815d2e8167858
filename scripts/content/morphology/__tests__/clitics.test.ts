import { attachClitics } from '..';

test('attaches emphatic -ই and inclusive -ও', () => {
  expect(attachClitics({ script: 'আমি', romanization: 'ami' })).toMatchObject([
    { script: 'আমিই', romanization: 'amii', grammarIds: ['emphatic'] },
    { script: 'আমিও', romanization: 'amio', grammarIds: ['inclusive'] },
  ]);
});

test('does not derive the verb forms চাই and চাও from চা', () => {
  expect(attachClitics({ script: 'চা', romanization: 'cha' })).toEqual([]);
});
