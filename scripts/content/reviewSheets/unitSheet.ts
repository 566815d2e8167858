import type { Lesson, Pack, Unit, Word } from '../../../src/domain/pack';
import { renderExercise } from './exerciseSection';
import { type Html, html } from './html';
import type { PackIndex } from './packIndex';
import { renderPage } from './page';
import { listRegionalForms, renderNote, renderRows, renderText, renderTextList } from './textRows';

function renderWord(index: PackIndex, word: Word): Html {
  const formLists = listRegionalForms(word)
    .filter(({ form }) => form.forms.length > 0)
    .map(
      ({ regionName, form }) =>
        html`<p><b>Forms${regionName && ` (${regionName})`}:</b> ${renderTextList(form.forms)}</p>`,
    );
  return html`<h3>${word.english} (${word.partOfSpeech})</h3>
    ${renderRows(index, 'Word', word)}
    ${word.exampleIds.map(id => renderRows(index, 'Example', index.getExample(id)))} ${formLists}
    ${renderNote('Usage:', word.usageNote)} ${renderNote('Culture:', word.culturalNote)}`;
}

function renderLesson(index: PackIndex, lesson: Lesson): Html {
  return html`<h2>Lesson ${lesson.order}: ${lesson.title}</h2>
    ${renderNote('Goal:', lesson.goal)} ${renderNote(`Tip: ${lesson.tip.title}`, lesson.tip.text)}
    ${lesson.newWordIds.map(id => renderWord(index, index.getWord(id)))}
    ${lesson.exerciseIds.map((id, exerciseIndex) => renderExercise(index, index.getExercise(id), exerciseIndex + 1))}`;
}

export function renderUnitSheet(pack: Pack, index: PackIndex, unit: Unit): Html {
  const lessons = pack.lessons.filter(lesson => lesson.unitId === unit.id);
  const taughtWordIds = new Set(lessons.flatMap(lesson => lesson.newWordIds));
  const dictionaryWords = unit.wordIds.filter(id => !taughtWordIds.has(id)).map(index.getWord);
  return renderPage(
    `Unit ${unit.order}: ${unit.title}`,
    html`<p><b>Unit title:</b> ${renderText(unit.bengaliTitle)}. ${unit.description}</p>
      ${lessons.map(lesson => renderLesson(index, lesson))}
      ${dictionaryWords.length > 0 && html`<h2>Dictionary-only words</h2>`}
      ${dictionaryWords.map(word => renderWord(index, word))}`,
  );
}
