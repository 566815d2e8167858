import { act, screen } from '@testing-library/react-native';

import type { BillingMode } from '../../../../dev/billing.fake';
import { SCENARIOS } from '../../../../dev/scenarios';
import { PRODUCT_IDS } from '../../../services/billing';
import {
  doublePressButton,
  finishLesson,
  getButton,
  getHeading,
  getUnitButton,
  listPremiumUnits,
  openLesson,
  openUnit,
  pressButton,
  queryButton,
  selectRadio,
} from '../../../test-utils/actions';
import { course, findExercise, replaceExercises } from '../../../test-utils/courseFixtures';
import { advanceTime, suspendApp } from '../../../test-utils/device';
import { createFakeServices, readStoredRecord } from '../../../test-utils/fakeServices';
import { launchApp, renderApp } from '../../../test-utils/renderApp';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try again later';

async function renderPaywall(mode: BillingMode = 'succeed') {
  const services = await renderApp();
  services.billing.setMode(mode);
  await openUnit(4);
  return services;
}

describe('Paywall', () => {
  test('computes the yearly saving from the store’s prices', async () => {
    await renderPaywall();
    expect(screen.getByText('Save 49%')).toBeOnTheScreen();
  });

  test('states the renewal terms of the selected plan', async () => {
    await renderPaywall();
    await selectRadio('Monthly');
    expect(screen.getByText(/^\$4\.99 a month\. Renews automatically/)).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const services = await renderPaywall();
    await selectRadio('Monthly');
    await pressButton('Subscribe');
    expect((await readStoredRecord(services, 'entitlement')).productId).toBe(PRODUCT_IDS.monthly);
  });

  test('sends one purchase for a double tap', async () => {
    const purchase = jest.spyOn((await renderPaywall()).billing, 'purchase');
    await doublePressButton('Subscribe');
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('disables Subscribe while prices load', async () => {
    await renderPaywall('hang');
    expect(screen.getByText('Getting prices from the store…')).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  test('reports the store as unavailable after 10 s without a reply', async () => {
    await renderPaywall('hang');
    await advanceTime(10_000);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('loads the prices on "Try again"', async () => {
    const { billing } = await renderPaywall('fail');
    billing.setMode('succeed');
    await pressButton('Try again');
    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  test('stays busy for as long as the store’s sheet is open', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await pressButton('Subscribe');
    await advanceTime(45_000);
    expect(getButton('Purchasing…')).toBeBusy();
  });

  test('is unchanged after a cancelled purchase', async () => {
    const listTexts = () => screen.getAllByText(/./).map(text => text.props.children);
    await renderPaywall('cancel');
    const expectedTexts = listTexts();
    await pressButton('Subscribe');
    expect(listTexts()).toEqual(expectedTexts);
  });

  test.each([
    ['fail', UNAVAILABLE_MESSAGE],
    ['pending', 'Waiting for approval'],
    ['expired', 'The subscription isn’t active'],
  ] as const)('a purchase in billing mode "%s" says "%s"', async (mode, expectedMessage) => {
    const { billing } = await renderPaywall();
    billing.setMode(mode);
    await pressButton('Subscribe');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('grants nothing for a pending purchase', async () => {
    await renderPaywall('pending');
    await pressButton('Subscribe');
    await pressButton('Close');
    expect(listPremiumUnits()).toHaveLength(19);
  });

  test('closes when a pending purchase is approved', async () => {
    const { billing } = await renderPaywall('pending');
    await pressButton('Subscribe');
    await act(async () => billing.approvePendingPurchase());
    expect(getUnitButton(4)).not.toHaveAccessibleName(/Premium$/);
  });

  test('closes after the terms when a purchase is approved while they are open', async () => {
    const { billing } = await renderPaywall('pending');
    await pressButton('Subscribe');
    await pressButton('Terms');
    await act(async () => billing.approvePendingPurchase());
    await pressButton('Back');
    expect(getHeading('Learn')).toBeOnTheScreen();
  });

  test('closes after a successful Restore', async () => {
    const { billing } = await renderPaywall();
    billing.grantSubscription(PRODUCT_IDS.yearly);
    await pressButton('Restore');
    expect(getHeading('Learn')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();
    await pressButton('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('opens %s', async (label, title) => {
    await renderPaywall();
    await pressButton(label);
    expect(getHeading(title)).toBeOnTheScreen();
  });
});

describe('subscription settings', () => {
  test('a purchase returns to Settings, which shows the paid period', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Upgrade');
    await pressButton('Subscribe');
    expect(screen.getByText(/^Paid through .*2028$/)).toBeOnTheScreen();
  });

  test('a subscriber is offered no upgrade', async () => {
    await renderApp({ history: { isPremium: true } });
    await pressButton('Settings');
    expect(queryButton('Upgrade')).toBeNull();
  });

  test('"Manage subscription" opens the store’s sheet', async () => {
    const openManagement = jest.spyOn((await renderApp()).billing, 'openManagement');
    await pressButton('Settings');
    await pressButton('Manage subscription');
    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  test.each(['Restore purchases', 'Manage subscription'])(
    '"%s" reports an unavailable store',
    async label => {
      const { billing } = await renderApp();
      billing.setMode('fail');
      await pressButton('Settings');
      await pressButton(label);
      expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    },
  );
});

describe('entitlement check', () => {
  test('keeps cached premium, without delaying the launch, while the store hangs', async () => {
    const services = await createFakeServices({ history: { isPremium: true } });
    services.billing.setMode('hang');
    await launchApp(services);
    expect(getUnitButton(4)).not.toHaveAccessibleName(/Premium$/);
  });

  test('locks an expired subscription on foreground and keeps its progress', async () => {
    const { billing } = await renderApp({ history: SCENARIOS.premium_active });
    billing.setMode('expired');
    await suspendApp();
    expect(getUnitButton(4)).toHaveAccessibleName(/5 of 5 lessons, Premium$/);
  });

  test('lets a running lesson finish after the expiry', async () => {
    const { lesson, pack } = replaceExercises([findExercise('flashcard')], course.lessons[15]);
    const { billing } = await renderApp({
      pack,
      history: { completedLessonCount: 15, isPremium: true },
    });
    await openLesson(lesson);
    billing.setMode('expired');
    await suspendApp();
    await finishLesson(lesson);
    expect(getHeading('Lesson complete')).toBeOnTheScreen();
  });

  test('never prompts for a sign-in', async () => {
    const { billing } = await renderApp();
    await suspendApp();
    expect(billing.signInPromptCount).toBe(0);
  });
});
