import { expect, test } from '@playwright/test';

import { course, Learner, listQuestions } from '../support/Learner';

const unitLessons = course.listUnitLessons(1);

test('a new learner finishes unit 1 and finds it complete after a relaunch', async ({ page }) => {
  const learner = new Learner(page);
  await learner.openApp('fresh_install');
  await learner.pressButton('Get started');
  await learner.pressButton('Start learning');
  await learner.pressButton(/^Unit 1,/);
  for (const lesson of unitLessons) {
    await learner.pressButton(new RegExp(`^Lesson ${lesson.order},`));
    await learner.finishLesson(lesson);
    await expect(page.getByLabel('score: 100%')).toBeVisible();
    await learner.pressButton('Continue');
  }

  await page.reload();

  await expect(learner.getButton(/^Unit 1, .*, 5 of 5 lessons$/)).toBeVisible();
});

test('every new word of unit 1 plays its own clip', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('playing', () => (document.body.dataset.playedClip = this.currentSrc));
      return play.call(this);
    };
  });
  const learner = new Learner(page);

  for (const lesson of unitLessons) {
    await learner.openApp('course_in_progress');
    await learner.openLesson(lesson);
    for (const [index, wordId] of lesson.newWordIds.entries()) {
      await learner
        .getButton(/^Play /)
        .nth(index)
        .click();
      const clipName = course.getWord(wordId).audioFile.replace('.mp3', '');
      await expect(page.locator('body')).toHaveAttribute('data-played-clip', new RegExp(clipName));
    }
  }
});

test('dragging a flipped flashcard to the right grades it as known', async ({ page }) => {
  const learner = new Learner(page);
  await learner.openApp('onboarding_completed');
  await learner.pressButton('Start');
  await learner.pressButton('Start');
  for (const question of listQuestions(unitLessons[0]!)) {
    if (question.type === 'flashcard') break;
    await learner.finishQuestion(question, true);
  }
  await learner.pressButton('Flip card');

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(320, 300, { steps: 12 });
  await page.mouse.up();

  await expect(learner.getText('Nicely done')).toBeVisible();
});

test('feedback leaves the options where they were', async ({ page }) => {
  const learner = new Learner(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await learner.openApp('onboarding_completed');
  await learner.openTab('Words');
  await learner.selectRadio('Alphabet');
  await learner.pressButton('Practice reading');
  await page.getByRole('radio').first().click();
  const lastOption = page.getByRole('radio').last();
  const expectedBox = await lastOption.boundingBox();

  await learner.pressButton('Check');

  await expect(learner.getButton('Continue')).toBeVisible();
  expect(await lastOption.boundingBox()).toEqual(expectedBox);
});

test('Learn opens at the current unit', async ({ page }) => {
  const learner = new Learner(page);
  await learner.openApp('premium_active');

  await expect(learner.getButton(/^Unit 9,/)).toBeInViewport();
});
