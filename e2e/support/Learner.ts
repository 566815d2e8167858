import { expect, type Page } from '@playwright/test';

import type { Environment } from '../../dev/environment';
import type { ScenarioName } from '../../dev/scenarios';
import { createCourse } from '../../src/content/course';
import { bundledPack } from '../../src/content/generated/bundledPack';
import type { Lesson } from '../../src/domain/pack';
import { buildLessonQuestions } from '../../src/domain/questions/lessonQuestions';
import type { Question } from '../../src/domain/questions/types';
import { listAnswerSteps, listContinueSteps, type Step } from '../../src/test-utils/answerSteps';

declare global {
  /** Set by the dev entry. */
  const ektuEnvironment: Environment;
}

export const course = createCourse(bundledPack, 'bangladesh');

/** The option order differs from the app's, which no step depends on. */
export function listQuestions(lesson: Lesson): Question[] {
  return buildLessonQuestions(lesson, course, () => 0);
}

/** Operates the preview by role and name, as a learner with a screen reader would. */
export class Learner {
  constructor(readonly page: Page) {}

  async openApp(scenario: ScenarioName) {
    await this.page.goto(`/?scenario=${scenario}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).first().click();
  }

  async selectRadio(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: 'Learn' | 'Words' | 'Review') {
    await this.page.getByRole('tab', { name }).click();
  }

  async searchFor(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async performSteps(steps: Step[]) {
    for (const { role, name, groupName } of steps) {
      const scope = groupName ? this.page.getByRole('group', { name: groupName }) : this.page;
      await scope.getByRole(role, { name, exact: true }).first().click();
    }
  }

  async finishQuestion(question: Question, isCorrect: boolean) {
    await this.performSteps([
      ...listAnswerSteps(question, isCorrect),
      ...listContinueSteps(question),
    ]);
  }

  /** Goes from the lesson's introduction to its summary, missing the first `wrongCount` exercises. */
  async finishLesson(lesson: Lesson, wrongCount = 0) {
    await this.pressButton('Start');
    for (const [index, question] of listQuestions(lesson).entries()) {
      await this.finishQuestion(question, index >= wrongCount);
    }
  }

  /** Answers `itemCount` generated questions without knowing their answers. */
  async guessQuestions(itemCount: number) {
    for (let index = 0; index < itemCount; index += 1) {
      await expect(this.getButton(/^(Check|Flip card)$/)).toBeVisible();
      if (await this.getButton('Flip card').isVisible()) {
        await this.pressButton('Flip card');
        await this.pressButton('Knew it');
      } else {
        await this.page.getByRole('radio').first().click();
        await this.pressButton('Check');
      }
      await this.pressButton('Continue');
    }
  }

  /** Opens the introduction of `lesson` from the Learn tab. */
  async openLesson(lesson: Lesson) {
    await this.pressButton(new RegExp(`^Unit ${lesson.unitId},`));
    await this.pressButton(new RegExp(`^Lesson ${lesson.order},`));
  }
}
