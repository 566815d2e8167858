import { expect, test } from '@playwright/test';

import { Learner } from '../support/Learner';

test('a new query shows its first result after the list was scrolled', async ({ page }) => {
  const learner = new Learner(page);
  await learner.openApp('onboarding_completed');
  await learner.openTab('Words');
  await learner.getButton('Play ami').hover();
  await page.mouse.wheel(0, 20_000);
  await expect(learner.getButton('Play ami')).not.toBeInViewport();

  await learner.searchFor('to eat');

  await expect(learner.getButton('Play khawa')).toBeInViewport();
});

test('a word added from the dictionary is reviewed until nothing is due', async ({ page }) => {
  const learner = new Learner(page);
  await learner.openApp('onboarding_completed');
  await learner.openTab('Words');
  await learner.searchFor('water');
  await learner.pressButton(/^পানি /);
  await learner.pressButton('Add to review');
  await learner.pressButton('Back');
  await learner.openTab('Review');
  await learner.pressButton('Start review');

  await learner.getButton(/^(Check|Flip card)$/).waitFor();
  if (await learner.getButton('Flip card').isVisible()) {
    await learner.pressButton('Flip card');
    await learner.pressButton('Knew it');
  } else {
    await learner.selectRadio(/^(water|পানি)$/);
    await learner.pressButton('Check');
  }
  await learner.pressButton('Continue');
  await learner.pressButton('Continue');

  await expect(learner.getText('All caught up')).toBeVisible();
});
