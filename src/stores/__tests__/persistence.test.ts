import { NewerFormatError } from '../../domain/recordFormat';
import { DEFAULT_RECORDS } from '../../domain/records';
import { firstLesson } from '../../test-utils/courseFixtures';
import { createFakeServices } from '../../test-utils/fakeServices';
import {
  advanceSeconds,
  flushPromises,
  getRecords,
  installFakeClock,
  openTestStore,
  playLesson,
  reopenStore,
} from '../../test-utils/testStore';
import { openStore } from '../lifecycle';
import { resetProgress, updateSettings } from '../recordsSlice';

beforeEach(installFakeClock);

const HISTORY = { completedLessonCount: 2, activeDayCount: 2, isPremium: true };

describe('writing', () => {
  test('a launch writes nothing', async () => {
    const services = await createFakeServices({ history: HISTORY });
    const setItem = jest.spyOn(services.storage, 'setItem');
    await openStore(services);
    await flushPromises();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('progress is restored after a relaunch', async () => {
    const { store, services } = await openTestStore();
    playLesson(store, firstLesson.id, [0]);
    expect(getRecords(await reopenStore(services))).toEqual(getRecords(store));
  });

  test('only the changed key is written', async () => {
    const { store, services } = await openTestStore();
    const setItem = jest.spyOn(services.storage, 'setItem');
    store.dispatch(updateSettings({ dailyGoalMinutes: 10 }));
    await flushPromises();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['ektu.settings']);
  });

  test('the app opens after it is killed between two keys', async () => {
    const { store, services } = await openTestStore();
    const { setItem } = services.storage;
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockReturnValue(new Promise(() => {}));
    playLesson(store, firstLesson.id);
    expect((await reopenStore(services)).getState()).toMatchObject({
      records: { lessonProgress: { [firstLesson.id]: { state: 'completed' } } },
      runtime: { hasRecoveryNotice: false },
    });
  });

  test('switching the region keeps all progress', async () => {
    const { store, services } = await openTestStore({ history: HISTORY });
    const records = getRecords(store);
    store.dispatch(updateSettings({ region: 'westBengal' }));
    expect(getRecords(await reopenStore(services))).toEqual({
      ...records,
      settings: { ...records.settings, region: 'westBengal' },
    });
  });

  test('a reset clears only lesson progress, word stats and activity', async () => {
    const reviewQuota = { date: '2027-01-13', itemCount: 4 };
    const { store, services } = await openTestStore({ history: HISTORY, records: { reviewQuota } });
    const records = getRecords(store);
    store.dispatch(resetProgress());
    expect(getRecords(await reopenStore(services))).toEqual({
      ...records,
      lessonProgress: {},
      wordStats: {},
      dailyActivity: {},
    });
  });
});

describe('with a full disk', () => {
  async function playWithFullDisk() {
    const testStore = await openTestStore();
    testStore.services.storage.setFault('write');
    playLesson(testStore.store, firstLesson.id);
    await flushPromises();
    return testStore;
  }

  test('progress stays in memory and the failure is reported', async () => {
    const { store } = await playWithFullDisk();
    expect(store.getState()).toMatchObject({
      records: { lessonProgress: { [firstLesson.id]: { state: 'completed' } } },
      runtime: { hasWriteFailed: true },
    });
  });

  test('progress is saved once space is freed', async () => {
    const { store, services } = await playWithFullDisk();
    services.storage.setFault('none');
    await advanceSeconds(5);
    expect(getRecords(await reopenStore(services))).toEqual(getRecords(store));
  });

  test('the failure notice ends once space is freed', async () => {
    const { store, services } = await playWithFullDisk();
    services.storage.setFault('none');
    await advanceSeconds(5);
    expect(store.getState().runtime.hasWriteFailed).toBe(false);
  });

  test('a closed store does not overwrite what the next store saves', async () => {
    const { store, services, closeStore } = await openTestStore();
    services.storage.setFault('write');
    store.dispatch(updateSettings({ dailyGoalMinutes: 10 }));
    closeStore();
    const nextStore = await reopenStore(services);
    services.storage.setFault('none');
    nextStore.dispatch(updateSettings({ dailyGoalMinutes: 15 }));
    await advanceSeconds(5);
    expect(getRecords(await reopenStore(services)).settings.dailyGoalMinutes).toBe(15);
  });
});

describe('reading', () => {
  test('a fresh install has the default records', async () => {
    const { store } = await openTestStore({ history: null });
    expect(getRecords(store)).toEqual(DEFAULT_RECORDS);
  });

  test('a read error rejects and writes nothing', async () => {
    const services = await createFakeServices({ history: HISTORY });
    const setItem = jest.spyOn(services.storage, 'setItem');
    services.storage.setFault('read');
    await expect(openStore(services)).rejects.toThrow('Simulated read error');
    await flushPromises();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('a newer format rejects and writes nothing, even to repair another key', async () => {
    const services = await createFakeServices({ history: HISTORY });
    await services.storage.setItem('ektu.wordStats', '{"a":');
    await services.storage.setItem('ektu.settings', '{"version":2,"data":{}}');
    const setItem = jest.spyOn(services.storage, 'setItem');
    await expect(openStore(services)).rejects.toThrow(NewerFormatError);
    await flushPromises();
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('with a corrupt WordStat record', () => {
  async function createCorruptServices() {
    const services = await createFakeServices({ history: HISTORY });
    await services.storage.setItem('ektu.wordStats', '{"a":');
    return services;
  }

  test('lesson progress is intact', async () => {
    const { store } = await openStore(await createCorruptServices());
    expect(Object.keys(getRecords(store).lessonProgress)).toHaveLength(2);
  });

  test('the raw text is kept under a backup key', async () => {
    const services = await createCorruptServices();
    await openStore(services);
    await flushPromises();
    expect(await services.storage.getItem('ektu.wordStats.backup.1799859600000')).toBe('{"a":');
  });

  test('the learner is told once', async () => {
    const services = await createCorruptServices();
    const stores = [await reopenStore(services), await reopenStore(services)];
    expect(stores.map(store => store.getState().runtime.hasRecoveryNotice)).toEqual([true, false]);
  });

  test('the record is not overwritten while its backup cannot be written', async () => {
    const services = await createCorruptServices();
    const { setItem } = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementation(async (key, text) => {
      if (key.includes('backup')) throw new Error('Disk full');
      await setItem(key, text);
    });
    playLesson((await openStore(services)).store, firstLesson.id);
    await advanceSeconds(20);
    expect(await services.storage.getItem('ektu.wordStats')).toBe('{"a":');
  });
});
