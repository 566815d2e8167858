import { expect, test } from '@playwright/test';

import { Learner } from '../support/Learner';

test('a purchase opens the premium units and survives a relaunch', async ({ page }) => {
  const learner = new Learner(page);
  await learner.openApp('course_in_progress');
  await learner.pressButton(/^Unit 4,/);
  await learner.pressButton('Subscribe');
  await expect(learner.getButton(/^Unit 4, .* lessons$/)).toBeVisible();

  await page.reload();

  await expect(learner.getButton(/^Unit 22, .* lessons$/)).toBeVisible();
});
