import { createSeededRandom } from '../../../../dev/random.fake';
import { createCourse } from '../../../content/course';
import { createTestPack } from '../../../test-utils/createTestPack';
import type { ExerciseType } from '../../pack';
import { buildLessonQuestions } from '../lessonQuestions';
import type { Question } from '../types';
import { listDistinguishingWordIds } from '../utterances';

const course = createCourse(createTestPack(), 'bangladesh');
const lesson = course.lessons[0]!;

function buildQuestion<Type extends ExerciseType>(type: Type, getRandom = createSeededRandom(1)) {
  const [question] = buildLessonQuestions({ ...lesson, exerciseIds: [type] }, course, getRandom);
  return question as Question & { type: Type };
}

test('questions follow the order of the exercises', () => {
  const questions = buildLessonQuestions(lesson, course, createSeededRandom(1));
  expect(questions.map(question => question.type)).toEqual([
    'flashcard',
    'multipleChoice',
    'listening',
    'sentenceBuilding',
    'fillBlank',
    'matching',
    'dialogue',
  ]);
});

test.each([
  ['multipleChoice', [0, 1, 2, 3]],
  ['listening', [0, 1, 2, 3]],
  ['fillBlank', [0, 1, 2]],
] as const)('the answer of %s takes every position over 40 attempts', (type, expectedIndexes) => {
  const getRandom = createSeededRandom(1);
  const indexes = Array.from({ length: 40 }, () => buildQuestion(type, getRandom).answerIndex);
  expect(new Set(indexes)).toEqual(new Set(expectedIndexes));
});

test('a tile takes its own meaning, or else the meaning of its word', () => {
  const { answerTiles } = buildQuestion('sentenceBuilding');
  expect(answerTiles.map(tile => tile.english)).toEqual(['tea', 'please give']);
});

test('a dialogue asks only for the lines of the learner', () => {
  expect(buildQuestion('dialogue')).toMatchObject({
    lines: [{ isLearner: false }, { isLearner: true }],
    replies: [{ lineIndex: 1, intent: 'Ask for tea', wordIds: ['cha'] }],
  });
});

test('the words that tell the options of a reply apart are listed', () => {
  const wordIds = listDistinguishingWordIds(buildQuestion('dialogue').replies[0]!, course);
  expect(new Set(wordIds)).toEqual(new Set(['cha', 'dudh']));
});
