import type {
  ChoiceQuestion,
  DialogueReply,
  FillBlankQuestion,
  Question,
} from '../domain/questions/types';

/** One tap, described as a screen reader finds it. Jest and Playwright both perform these. */
export interface Step {
  role: 'button' | 'radio';
  name: string;
  /** The label of the group to look in. */
  groupName?: string;
}

export const CHECK_STEP: Step = { role: 'button', name: 'Check' };
export const CONTINUE_STEP: Step = { role: 'button', name: 'Continue' };

const createRadioStep = (name: string): Step => ({ role: 'radio', name });

function createOptionStep(
  question: ChoiceQuestion | FillBlankQuestion | DialogueReply,
  isCorrect: boolean,
): Step {
  const option = question.options.find(
    (_, index) => (index === question.answerIndex) === isCorrect,
  )!;
  const language = 'optionLanguage' in question ? question.optionLanguage : 'bengali';
  return createRadioStep(language === 'bengali' ? option.script : option[language]);
}

/** The taps that answer `question`, up to and including the one that brings its last feedback. */
export function listAnswerSteps(question: Question, isCorrect: boolean): Step[] {
  switch (question.type) {
    case 'flashcard':
      return [
        { role: 'button', name: 'Flip card' },
        { role: 'button', name: isCorrect ? 'Knew it' : 'Didn’t know' },
      ];
    case 'multipleChoice':
    case 'listening':
    case 'fillBlank':
      return [createOptionStep(question, isCorrect), CHECK_STEP];
    case 'sentenceBuilding': {
      const tiles = isCorrect ? question.answerTiles : question.answerTiles.slice(1);
      const tileSteps = tiles.map((tile): Step => ({
        role: 'button',
        name: tile.script,
        groupName: 'Word bank',
      }));
      return [...tileSteps, CHECK_STEP];
    }
    case 'matching': {
      const items = question.bengaliItems;
      const mismatchNames = isCorrect ? [] : [items[0]!.script, items[1]!.english];
      const pairNames = items.flatMap(item => [item.script, item.english]);
      return [...[...mismatchNames, ...pairNames].map(createRadioStep), CHECK_STEP];
    }
    case 'dialogue':
      return question.replies.flatMap((reply, index) => [
        ...(index > 0 ? [CONTINUE_STEP] : []),
        createOptionStep(reply, isCorrect || index > 0),
        CHECK_STEP,
      ]);
  }
}

/** The taps that leave an answered `question`. A dialogue's closing lines take one more. */
export function listContinueSteps(question: Question): Step[] {
  const hasClosingLines = question.type === 'dialogue' && !question.lines.at(-1)!.isLearner;
  return hasClosingLines ? [CONTINUE_STEP, CONTINUE_STEP] : [CONTINUE_STEP];
}
