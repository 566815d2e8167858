import type { BillingMode } from '../../dev/billing.fake';
import { defineTour, scrollToEnd } from './capture';

defineTour('paywall', async (learner, captureScreen) => {
  const setBillingMode = (mode: BillingMode) =>
    learner.page.evaluate(nextMode => ektuEnvironment.billing.setMode(nextMode), mode);
  const reopenPaywall = async (mode: BillingMode) => {
    await learner.pressButton('Close');
    await setBillingMode(mode);
    await learner.pressButton(/^Unit 4,/);
  };
  await learner.openApp('course_in_progress');
  await learner.pressButton(/^Unit 4,/);
  await captureScreen('paywall');
  await learner.pressButton('Restore');
  await captureScreen('paywall-nothing-to-restore');
  await setBillingMode('hang');
  await learner.pressButton('Subscribe');
  await captureScreen('paywall-purchasing');
  await reopenPaywall('hang');
  await captureScreen('paywall-loading');
  await reopenPaywall('fail');
  await captureScreen('paywall-unavailable');
  await reopenPaywall('pending');
  await learner.pressButton('Subscribe');
  await captureScreen('paywall-pending');
});

defineTour('settings', async (learner, captureScreen) => {
  const { page } = learner;
  await learner.openApp('premium_active');
  await page.evaluate(() => {
    ektuEnvironment.reminders.setPermission('denied');
    ektuEnvironment.services.systemVoice.isAvailable = async () => true;
  });
  await learner.pressButton('Settings');
  await captureScreen('settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureScreen('settings-permission-denied');
  await learner.pressButton('Not now');
  await learner.pressButton('Restore purchases');
  await scrollToEnd(page);
  await captureScreen('settings-subscription');
  await learner.pressButton('Reset progress');
  await captureScreen('settings-reset-first');
  await learner.pressButton('Reset');
  await captureScreen('settings-reset-second');
  await learner.pressButton('Keep my progress');
  await learner.pressButton('About Ektu');
  await captureScreen('about');
  for (const [title, name] of [
    ['Privacy policy', 'privacy'],
    ['Terms of use', 'terms'],
    ['Licenses', 'licenses'],
  ] as const) {
    await learner.pressButton(title);
    await captureScreen(`about-${name}`);
    await learner.pressButton('Back');
  }
});
