import type { DialogueTurn, Exercise, ExerciseType } from '../../../src/domain/pack';
import { type Html, html } from './html';
import type { PackIndex } from './packIndex';
import { listRegionalForms, renderRows, renderTextList } from './textRows';

const EXERCISE_TITLES: Record<ExerciseType, string> = {
  flashcard: 'Flashcard',
  multipleChoice: 'Multiple choice',
  listening: 'Listening',
  sentenceBuilding: 'Build the sentence',
  fillBlank: 'Fill the gap',
  matching: 'Matching',
  dialogue: 'Dialogue',
};

function renderOptions(index: PackIndex, label: string, ids: string[]): Html[] {
  return ids.map(id => renderRows(index, label, index.getWordOrExample(id)));
}

function renderTokens(
  index: PackIndex,
  label: string,
  regionName: string,
  tokenIds: string[],
): Html | false {
  return (
    tokenIds.length > 0 &&
    html`<p>
      <b>${label}${regionName && ` (${regionName})`}:</b>
      ${renderTextList(tokenIds.map(index.getToken))}
    </p>`
  );
}

function renderTurn(index: PackIndex, turn: DialogueTurn): Html {
  if (!turn.options) return renderRows(index, turn.speaker, turn);
  const answerIds = turn.options.filter((_, optionIndex) => optionIndex === turn.answerIndex);
  const distractorIds = turn.options.filter(id => !answerIds.includes(id));
  // The answer's own clip needs a row too when the turn has another voice.
  const otherVoiceIds = answerIds.filter(id => index.getExample(id).audioFile !== turn.audioFile);
  return html`<p><b>The learner is told:</b> ${turn.intent}</p>
    ${renderRows(index, '✓ Right', turn)} ${renderOptions(index, '✓ Right', otherVoiceIds)}
    ${renderOptions(index, '✗ Wrong', distractorIds)}`;
}

function renderExerciseBody(index: PackIndex, exercise: Exercise): Html {
  switch (exercise.type) {
    case 'flashcard':
      return html`${renderOptions(index, 'Card', [exercise.answer])}`;
    case 'matching':
      return html`${renderOptions(index, 'Pair', exercise.answer)}`;
    case 'multipleChoice':
    case 'listening': {
      const distractorIds = exercise.options.filter(id => id !== exercise.answer);
      return html`${renderOptions(index, '✓ Right', [exercise.answer])}
      ${renderOptions(index, '✗ Wrong', distractorIds)}`;
    }
    case 'fillBlank': {
      const tokenLists = listRegionalForms(exercise).map(({ regionName, form }) => [
        renderTokens(index, '✓ In the gap', regionName, [form.answer]),
        renderTokens(
          index,
          '✗ Wrong',
          regionName,
          form.options.filter(id => id !== form.answer),
        ),
      ]);
      return html`${renderOptions(index, 'Sentence', [exercise.exampleId])} ${tokenLists}`;
    }
    case 'sentenceBuilding': {
      const tokenLists = listRegionalForms(exercise).map(({ regionName, form }) => [
        renderTokens(
          index,
          'Already placed',
          regionName,
          form.answer.slice(0, form.placedTileCount),
        ),
        renderTokens(index, 'Tiles offered', regionName, form.options),
      ]);
      return html`${renderOptions(index, '✓ Only order', [exercise.exampleId])} ${tokenLists}`;
    }
    case 'dialogue':
      return html`${exercise.dialogueTurns.map(turn => renderTurn(index, turn))}`;
  }
}

export function renderExercise(index: PackIndex, exercise: Exercise, exerciseNumber: number): Html {
  return html`<h3>
      ${exerciseNumber}.
      ${EXERCISE_TITLES[exercise.type]}${exercise.prompt && `: ${exercise.prompt}`}
    </h3>
    ${renderExerciseBody(index, exercise)}`;
}
