import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { addMonths } from 'date-fns/addMonths';

import { BILLING_MODES } from '../../../../dev/billing.fake';
import { createSeededRandom } from '../../../../dev/random.fake';
import { REGIONS } from '../../../domain/pack';
import { PRODUCT_IDS } from '../../../services/billing';
import type { KeyValueStorage } from '../../../services/storage';
import { createFakeServices } from '../../../test-utils/fakeServices';
import {
  advanceSeconds,
  answerQuestion,
  flushPromises,
  getRecords,
  getSession,
} from '../../../test-utils/testStore';
import { refreshClock } from '../../clock';
import { handleForeground, openStore } from '../../lifecycle';
import { pausePracticeTimer } from '../../practiceTimer';
import { resetProgress, updateSettings } from '../../recordsSlice';
import { selectIsSessionRunning, selectToday } from '../../selectors';
import { discardSession, finishIntroduction } from '../../sessionProgress';
import { startLesson, startReview } from '../../sessionStart';
import { requestSubscription } from '../../subscription';
import { Model, SNAPSHOT_KEYS, toSnapshot } from './model';

const DAY_SECONDS = 86_400;
const TIME_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Dhaka',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Drives the real store and the model with the same steps. Throws when they disagree. */
export async function createSimulation(seed: number) {
  const getRandom = createSeededRandom(seed);
  const drawInteger = (limit: number) => Math.floor(getRandom() * limit);
  const drawItem = <Item>(items: readonly Item[]) => items[drawInteger(items.length)]!;

  const services = await createFakeServices();
  const { billing, storage } = services;
  const { lessons } = services.bundledPack;
  const model = new Model(lessons);
  const observedEvents = new Set<string>();
  let subscriptionExpiry = 0;
  /** Once this many writes have been made, the process is dead and no write settles. */
  let remainingWriteCount = Infinity;

  const interruptibleStorage: KeyValueStorage = {
    getItem: storage.getItem,
    setItem(key, text) {
      if (remainingWriteCount === 0) {
        observedEvents.add('interruptedWrite');
        return new Promise(() => {});
      }
      remainingWriteCount -= 1;
      if (storage.getFault() === 'write') observedEvents.add('failedWrite');
      return storage.setItem(key, text);
    },
  };
  const launchStore = async () =>
    (await openStore({ ...services, storage: interruptibleStorage })).store;
  let store = await launchStore();

  async function awaitStoreReport() {
    const mode = billing.getMode();
    if (mode === 'hang') await advanceSeconds(10);
    if (mode === 'hang' || mode === 'fail') {
      observedEvents.add('storeFault');
      return;
    }
    await flushPromises();
    const isActive = mode !== 'expired' && subscriptionExpiry > Date.now();
    model.update({ premiumExpiry: isActive ? subscriptionExpiry : null });
  }

  async function enterForeground() {
    store.dispatch(handleForeground());
    model.resumePractice();
    expect(selectToday(store.getState())).toBe(model.getToday());
    await awaitStoreReport();
  }

  async function suspendApp(durationSeconds: number) {
    store.dispatch(pausePracticeTimer());
    model.savePracticeTime();
    jest.setSystemTime(Date.now() + durationSeconds * 1000);
    await enterForeground();
  }

  /** Kills the process without notice. Each key must load as its saved or a later value. */
  async function relaunchApp() {
    await flushPromises();
    expect(toSnapshot(getRecords(store))).toEqual(model.snapshot);
    // Drops the timers of the old store. jest.clearAllTimers would also rewind the clock.
    jest.useFakeTimers({ now: Date.now() });
    remainingWriteCount = Infinity;
    if (storage.getFault() === 'none' && getRandom() < 0.2) {
      storage.setFault('read');
      await expect(launchStore()).rejects.toThrow('Simulated read error');
      storage.setFault('none');
      observedEvents.add('failedRead');
    }
    store = await launchStore();

    const loadedSnapshot = toSnapshot(getRecords(store));
    const lostKeys = SNAPSHOT_KEYS.filter(key =>
      model.recoverableSnapshots.every(
        snapshot => !isDeepStrictEqual(snapshot[key], loadedSnapshot[key]),
      ),
    );
    expect(lostKeys).toEqual([]);
    expect(store.getState().runtime.hasRecoveryNotice).toBe(false);
    model.session = null;
    model.update(loadedSnapshot);
    model.markSaved();
    observedEvents.add('relaunch');
    await enterForeground();
  }

  function startRandomLesson() {
    const nextLesson = lessons.find(lesson => !model.isCompleted(lesson));
    const lesson = nextLesson && getRandom() < 0.7 ? nextLesson : drawItem(lessons);
    const result = store.dispatch(startLesson(lesson.id));
    expect(result).toBe(model.getStartResult(lesson));
    if (result === 'premiumRequired') {
      observedEvents.add(
        model.isCompleted(lesson) ? 'relockedPremiumLesson' : 'refusedPremiumLesson',
      );
    }
    if (result !== 'started') return;
    if (lesson.unitId > 3) observedEvents.add('startedPremiumLesson');
    store.dispatch(finishIntroduction());
    model.startSession(lesson.id, lesson.exerciseIds.length);
  }

  function startRandomReview() {
    const itemLimit = model.getReviewItemLimit();
    const result = store.dispatch(startReview(drawItem(['due', 'hardest'] as const)));
    expect(result === 'premiumRequired').toBe(itemLimit === 0);
    if (itemLimit === 0) observedEvents.add('reachedReviewCap');
    if (result !== 'started') return;

    const { questions } = getSession(store);
    expect(questions.length).toBeLessThanOrEqual(itemLimit);
    if (!model.isPremium()) {
      const freeWordIds = services.bundledPack.units.slice(0, 3).flatMap(unit => unit.wordIds);
      const wordIds = questions.flatMap(question =>
        'wordIds' in question ? question.wordIds : [],
      );
      expect(wordIds.filter(wordId => !freeWordIds.includes(wordId))).toEqual([]);
    }
    model.startSession(null, questions.length);
  }

  /** Answers one question, or starts a session when none is running. */
  function practiceOnce() {
    if (!model.session) return getRandom() < 0.7 ? startRandomLesson() : startRandomReview();
    jest.advanceTimersByTime(drawInteger(80) * 1000);
    model.recordAnswer(answerQuestion(store, getRandom() < 0.8));
  }

  function exitSession() {
    if (model.session) observedEvents.add('exit');
    store.dispatch(discardSession());
    model.endSession();
  }

  async function interruptWrites() {
    while (model.session) practiceOnce();
    // Writes start after the current task, so none of this session's has been made yet.
    remainingWriteCount = drawInteger(3);
    await relaunchApp();
  }

  async function changeWriteFault() {
    storage.setFault(getRandom() < 0.25 ? 'write' : 'none');
    await advanceSeconds(5);
    if (storage.getFault() === 'none') expect(store.getState().runtime.hasWriteFailed).toBe(false);
  }

  /** Stops 20 s before midnight, so that the following answers cross it. */
  function advanceToMidnight() {
    jest.setSystemTime(new Date().setHours(23, 59, 40) + DAY_SECONDS * 1000);
    store.dispatch(refreshClock());
    observedEvents.add('midnight');
  }

  async function changeTimeZone() {
    const previousDate = model.getToday();
    const timeZone = drawItem(TIME_ZONES);
    setTimeZone(timeZone);
    model.setTimeZone(timeZone);
    if (model.getToday() !== previousDate) observedEvents.add('dateChangeByTimeZone');
    await suspendApp(60);
  }

  async function purchaseSubscription() {
    const mode = billing.getMode();
    const isSubscribed = subscriptionExpiry > Date.now();
    void store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    if (!isSubscribed && (mode === 'cancel' || mode === 'pending')) return;
    if (!isSubscribed && mode === 'succeed')
      subscriptionExpiry = addMonths(Date.now(), 1).getTime();
    await awaitStoreReport();
  }

  function changeRegion() {
    const region = drawItem(REGIONS);
    store.dispatch(updateSettings({ region }));
    model.update({ region });
  }

  function resetAllProgress() {
    exitSession();
    store.dispatch(resetProgress());
    model.update({ lessons: {}, words: {}, totalSeconds: 0 });
    observedEvents.add('reset');
  }

  const weightedSteps: [weight: number, performStep: () => void | Promise<void>][] = [
    [1600, practiceOnce],
    [40, exitSession],
    [30, relaunchApp],
    [20, interruptWrites],
    [50, changeWriteFault],
    [20, advanceToMidnight],
    [20, changeTimeZone],
    [40, () => suspendApp(drawInteger(600))],
    [20, () => suspendApp(drawInteger(20 * DAY_SECONDS))],
    [40, () => billing.setMode(getRandom() < 0.4 ? 'succeed' : drawItem(BILLING_MODES))],
    [30, purchaseSubscription],
    [10, changeRegion],
    [1, resetAllProgress],
  ];
  const steps = weightedSteps.flatMap(([weight, step]) => Array<typeof step>(weight).fill(step));

  async function performRandomStep() {
    await drawItem(steps)();
    await flushPromises();
    assert.equal(selectIsSessionRunning(store.getState()), model.session !== null);
    // Progress counts as saved whenever the app reports no write failure.
    if (!store.getState().runtime.hasWriteFailed) model.markSaved();
  }

  return { observedEvents, performRandomStep, relaunchApp };
}
