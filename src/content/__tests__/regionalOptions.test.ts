import { REGIONS, type BengaliString, type Region } from '../../domain/pack';
import { buildLessonQuestions } from '../../domain/questions/lessonQuestions';
import type { Question } from '../../domain/questions/types';
import { createCourse } from '../course';
import { bundledPack } from '../generated/bundledPack';

interface OptionSet {
  exerciseId: string;
  rightScripts: string[];
  wrongScripts: string[];
}

const listScripts = (texts: BengaliString[]) => texts.map(text => text.script);

function splitOptions({ options, answerIndex }: { options: BengaliString[]; answerIndex: number }) {
  return {
    rightScripts: [options[answerIndex]!.script],
    wrongScripts: listScripts(options.filter((_, index) => index !== answerIndex)),
  };
}

function splitQuestion(question: Question): Omit<OptionSet, 'exerciseId'>[] {
  switch (question.type) {
    case 'flashcard':
      return [];
    case 'multipleChoice':
    case 'listening':
    case 'fillBlank':
      return [splitOptions(question)];
    case 'dialogue':
      return question.replies.map(splitOptions);
    case 'matching':
      return question.bengaliItems.map((_, answerIndex) =>
        splitOptions({ options: question.bengaliItems, answerIndex }),
      );
    case 'sentenceBuilding': {
      const rightScripts = listScripts([...question.placedTiles, ...question.answerTiles]);
      const wrongScripts = listScripts(question.bankTiles).filter(
        script => !rightScripts.includes(script),
      );
      return [{ rightScripts, wrongScripts }];
    }
  }
}

/** The constant random source keeps the source order, so both regions' lists align by index. */
function listOptionSets(region: Region): OptionSet[] {
  const course = createCourse(bundledPack, region);
  return course.lessons.flatMap(lesson =>
    buildLessonQuestions(lesson, course, () => 0).flatMap((question, index) =>
      splitQuestion(question).map(scripts => ({
        ...scripts,
        exerciseId: lesson.exerciseIds[index]!,
      })),
    ),
  );
}

test.each(REGIONS)('in %s no wrong option is the answer of the other region', region => {
  const otherSets = listOptionSets(region === 'bangladesh' ? 'westBengal' : 'bangladesh');
  const conflictingSets = listOptionSets(region).filter(({ wrongScripts }, index) =>
    wrongScripts.some(script => otherSets[index]!.rightScripts.includes(script)),
  );
  expect(conflictingSets).toEqual([]);
});

test('the course has answers that differ by region', () => {
  const [firstAnswers, secondAnswers] = REGIONS.map(region =>
    listOptionSets(region).map(({ rightScripts }) => rightScripts),
  );
  expect(firstAnswers).not.toEqual(secondAnswers);
});
