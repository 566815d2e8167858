import { createMemoryStorage } from '../../../dev/storage.fake';
import { loadRecords } from '../storage';
// What a release with format 1 stores. Every later release must open it, so never edit this file.
import storedItems from './fixtures/storageFormat1.json';

const NOW = new Date('2027-01-13T17:00:00Z');

function loadFixture(replacedItems: Record<string, unknown> = {}) {
  const entries = Object.entries({ ...storedItems, ...replacedItems });
  const items = new Map(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  return loadRecords(createMemoryStorage(items), NOW);
}

describe('stored data of format 1', () => {
  test('opens with every row and field', async () => {
    const [completedLesson, failedLesson] = storedItems['ektu.lessonProgress'].data;
    const [answeredWord, addedWord] = storedItems['ektu.wordStats'].data;
    const [firstDay, secondDay] = storedItems['ektu.dailyActivity'].data;
    expect((await loadFixture()).records).toEqual({
      lessonProgress: { say_hello: completedLesson, yes_and_no: failedLesson },
      wordStats: { cha: answeredWord, pani: addedWord },
      dailyActivity: { '2027-01-11': firstDay, '2027-01-12': secondDay },
      settings: storedItems['ektu.settings'].data,
      entitlement: storedItems['ektu.entitlement'].data,
      reviewQuota: storedItems['ektu.reviewQuota'].data,
    });
  });

  test('needs no repair', async () => {
    expect((await loadFixture()).repairWrites).toEqual([]);
  });
});

test('a corrupt record is repaired by a backup, then by its valid rows', async () => {
  const { repairWrites } = await loadFixture({ 'ektu.wordStats': { version: 1, data: [7] } });
  expect(repairWrites.map(write => [write.key, write.getText()])).toEqual([
    ['ektu.wordStats.backup.1799859600000', '{"version":1,"data":[7]}'],
    ['ektu.wordStats', '{"version":1,"data":[]}'],
  ]);
});
