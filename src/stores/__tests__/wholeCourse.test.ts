import { bundledPack } from '../../content/generated/bundledPack';
import { REGIONS } from '../../domain/pack';
import { getLessonState } from '../../domain/unlocking';
import {
  getRecords,
  getSession,
  installFakeClock,
  openTestStore,
  playLesson,
} from '../../test-utils/testStore';

const { lessons } = bundledPack;

describe.each(REGIONS)('playing the whole course in %s', region => {
  const attempts: { lessonId: string; score?: number; availableLessonIds: string[] }[] = [];
  const milestones: string[] = [];

  beforeAll(async () => {
    installFakeClock();
    const { store } = await openTestStore({ history: { isPremium: true }, settings: { region } });
    for (const { id: lessonId, unitId, order } of lessons) {
      const availableLessonIds = lessons
        .map(lesson => lesson.id)
        .filter(
          id => getLessonState(lessons, id, getRecords(store).lessonProgress) === 'available',
        );
      playLesson(store, lessonId);
      const score = getRecords(store).lessonProgress[lessonId]?.bestScore;
      attempts.push({ lessonId, score, availableLessonIds });
      milestones.push(...getSession(store).milestones.map(name => `${unitId}.${order} ${name}`));
    }
  });

  test('scores 100% in all 110 lessons', () => {
    expect(attempts.filter(attempt => attempt.score !== 100)).toEqual([]);
    expect(attempts).toHaveLength(110);
  });

  test('unlocks one lesson at a time, in order', () => {
    expect(attempts.map(attempt => attempt.availableLessonIds)).toEqual(
      lessons.map(lesson => [lesson.id]),
    );
  });

  test('reaches a milestone at the end of each unit and of the course', () => {
    const unitMilestones = Array.from({ length: 21 }, (_, index) => `${index + 1}.5 unitComplete`);
    expect(milestones).toEqual([...unitMilestones, '22.5 courseComplete']);
  });
});
