import { PRODUCT_IDS, type StoreEntitlement } from '../../services/billing';
import { course } from '../../test-utils/courseFixtures';
import {
  advanceSeconds,
  enterLesson,
  finishSession,
  flushPromises,
  getRecords,
  installFakeClock,
  openTestStore,
  reopenStore,
} from '../../test-utils/testStore';
import { handleForeground } from '../lifecycle';
import { selectIsPremium } from '../selectors';
import { startLesson } from '../sessionStart';
import {
  checkEntitlement,
  loadProducts,
  openSubscriptionManagement,
  requestSubscription,
  requestRestoration,
} from '../subscription';

beforeEach(installFakeClock);

const PREMIUM_LESSON_ID = course.listUnitLessons(4)[0]!.id;
const FREE_REPORT = { isPremium: false, productId: null, expiresAt: null };
const PREMIUM_REPORT = { isPremium: true, productId: PRODUCT_IDS.monthly, expiresAt: null };

/** The learner has completed the three free units. */
function openAtPremiumLesson(isPremium: boolean) {
  return openTestStore({ history: { completedLessonCount: 15, isPremium } });
}

function delayReport(report: StoreEntitlement, delaySeconds: number) {
  return () =>
    new Promise<StoreEntitlement>(resolve =>
      setTimeout(() => resolve(report), delaySeconds * 1000),
    );
}

describe('a purchase', () => {
  test('is required for unit 4 after the free units', async () => {
    const { store } = await openAtPremiumLesson(false);
    expect(store.dispatch(startLesson(PREMIUM_LESSON_ID))).toBe('premiumRequired');
  });

  test('opens unit 4 after the free units', async () => {
    const { store } = await openAtPremiumLesson(false);
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    expect(store.dispatch(startLesson(PREMIUM_LESSON_ID))).toBe('started');
  });

  test('does not lift the lock by sequence', async () => {
    const { store } = await openTestStore();
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    expect(store.dispatch(startLesson(PREMIUM_LESSON_ID))).toBe('unavailable');
  });

  test('is cached for the next launch', async () => {
    const { store, services } = await openTestStore();
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    expect(selectIsPremium((await reopenStore(services)).getState())).toBe(true);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['fail', 'unavailable'],
    ['expired', 'inactive'],
  ] as const)('in the mode "%s" is "%s" and grants nothing', async (mode, expectedOutcome) => {
    const { store, services } = await openTestStore();
    services.billing.setMode(mode);
    expect(await store.dispatch(requestSubscription(PRODUCT_IDS.monthly))).toBe(expectedOutcome);
    expect(selectIsPremium(store.getState())).toBe(false);
  });

  test('fails when the store is silent for 10 s', async () => {
    const { store, services } = await openTestStore();
    services.billing.setMode('hang');
    const outcome = store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    await advanceSeconds(10);
    expect(await outcome).toBe('unavailable');
  });

  test('succeeds when the sheet is confirmed after 45 s', async () => {
    const { store, services } = await openTestStore();
    jest.spyOn(services.billing, 'purchase').mockImplementation(delayReport(PREMIUM_REPORT, 45));
    const outcome = store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    await advanceSeconds(45);
    expect(await outcome).toBe('premium');
  });

  test('that is approved later grants premium on the next check', async () => {
    const { store, services } = await openTestStore();
    services.billing.setMode('pending');
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    services.billing.approvePendingPurchase();
    await store.dispatch(checkEntitlement());
    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

describe('the silent check', () => {
  test('shows no sign-in prompt in 5 foregrounds', async () => {
    const { store, services } = await openTestStore();
    for (let index = 0; index < 5; index += 1) store.dispatch(handleForeground());
    await flushPromises();
    expect(services.billing.signInPromptCount).toBe(0);
  });

  test('finds an existing subscription on foreground', async () => {
    const { store, services } = await openTestStore();
    services.billing.grantSubscription(PRODUCT_IDS.yearly);
    store.dispatch(handleForeground());
    await flushPromises();
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  test('cannot overwrite a purchase that was made after it began', async () => {
    const { store, services } = await openTestStore();
    jest.spyOn(services.billing, 'restore').mockImplementation(delayReport(FREE_REPORT, 3));
    void store.dispatch(checkEntitlement());
    await advanceSeconds(2);
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    await advanceSeconds(1);
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  test('cannot overwrite a later check that returned first', async () => {
    const { store, services } = await openTestStore();
    jest
      .spyOn(services.billing, 'restore')
      .mockImplementationOnce(delayReport(FREE_REPORT, 3))
      .mockImplementationOnce(delayReport(PREMIUM_REPORT, 1));
    void store.dispatch(checkEntitlement());
    void store.dispatch(checkEntitlement());
    await advanceSeconds(3);
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  test('keeps the cached entitlement when the store is unavailable', async () => {
    const { store, services } = await openAtPremiumLesson(true);
    const { entitlement } = getRecords(store);
    services.billing.setMode('fail');
    await advanceSeconds(60);
    await store.dispatch(checkEntitlement());
    expect(getRecords(store).entitlement).toEqual(entitlement);
  });
});

describe('Restore', () => {
  test('allows the sign-in prompt', async () => {
    const { store, services } = await openTestStore();
    await store.dispatch(requestRestoration());
    expect(services.billing.signInPromptCount).toBe(1);
  });

  test('finds a purchase after a reinstall', async () => {
    const { store, services } = await openTestStore({ history: null });
    services.billing.grantSubscription(PRODUCT_IDS.yearly);
    expect(await store.dispatch(requestRestoration())).toBe('premium');
  });

  test('with nothing to restore is not an error', async () => {
    const { store } = await openTestStore();
    expect(await store.dispatch(requestRestoration())).toBe('inactive');
  });
});

describe('expiry', () => {
  test('that the store reports locks premium units at once', async () => {
    const { store, services } = await openAtPremiumLesson(true);
    services.billing.setMode('expired');
    await store.dispatch(checkEntitlement());
    expect(store.dispatch(startLesson(PREMIUM_LESSON_ID))).toBe('premiumRequired');
  });

  test('lets a running lesson finish', async () => {
    const { store, services } = await openAtPremiumLesson(true);
    enterLesson(store, PREMIUM_LESSON_ID);
    services.billing.setMode('expired');
    await store.dispatch(checkEntitlement());
    finishSession(store);
    expect(getRecords(store).lessonProgress[PREMIUM_LESSON_ID]?.state).toBe('completed');
  });

  test('keeps all progress', async () => {
    const { store, services } = await openAtPremiumLesson(true);
    const { lessonProgress, wordStats, dailyActivity } = getRecords(store);
    services.billing.setMode('expired');
    await store.dispatch(checkEntitlement());
    expect(getRecords(store)).toMatchObject({ lessonProgress, wordStats, dailyActivity });
  });

  test.each([
    [12, 'started'],
    [14, 'premiumRequired'],
  ])('on 10 January, offline on January %i, gives "%s"', async (day, expectedResult) => {
    jest.setSystemTime(new Date(2026, 11, 10, 12));
    const { store, services } = await openAtPremiumLesson(false);
    await store.dispatch(requestSubscription(PRODUCT_IDS.monthly));
    services.billing.setMode('fail');
    jest.setSystemTime(new Date(2027, 0, day, 12));
    await store.dispatch(checkEntitlement());
    expect(store.dispatch(startLesson(PREMIUM_LESSON_ID))).toBe(expectedResult);
  });
});

test('the product list is empty when the store is unavailable', async () => {
  const { store, services } = await openTestStore();
  services.billing.setMode('fail');
  expect(await store.dispatch(loadProducts())).toEqual([]);
});

test('the entitlement is checked after the management sheet', async () => {
  const { store, services } = await openAtPremiumLesson(true);
  services.billing.clearSubscription();
  await store.dispatch(openSubscriptionManagement());
  await flushPromises();
  expect(selectIsPremium(store.getState())).toBe(false);
});
