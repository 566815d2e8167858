import type { Exercise, Pack, Word } from '../../domain/pack';
import { createTestPack } from '../../test-utils/createTestPack';
import { createCourse } from '../course';

const basePack = createTestPack();
const REGION = 'westBengal' as const;

const PANI = { script: 'পানি', romanization: 'pani', audioFile: 'pani.mp3' };
const JOL = { script: 'জল', romanization: 'jôl', audioFile: 'jol.mp3' };

function createRegionalCourses(overrides: Partial<Pack>) {
  const pack = createTestPack(overrides);
  return {
    bangladesh: createCourse(pack, 'bangladesh'),
    westBengal: createCourse(pack, 'westBengal'),
  };
}

describe('a word with a regional variant', () => {
  const word: Word = {
    ...basePack.words[0]!,
    ...PANI,
    id: 'pani',
    english: 'water',
    verbTableId: 'base_table',
    regionalVariant: { ...JOL, forms: [], region: REGION },
  };
  const { bangladesh, westBengal } = createRegionalCourses({ words: [word] });

  test('is unchanged in the region of its base form', () => {
    expect(bangladesh.getWord('pani')).toEqual(word);
  });

  test('takes the text and clip of the variant, and keeps its id and meaning', () => {
    expect(westBengal.getWord('pani')).toMatchObject({ ...JOL, id: 'pani', english: 'water' });
  });

  test('offers the base form as the form of the other region', () => {
    expect(westBengal.getWord('pani').regionalVariant).toMatchObject({
      ...PANI,
      region: 'bangladesh',
    });
  });

  test('does not keep the verb table of the base form', () => {
    expect(westBengal.getWord('pani').verbTableId).toBeUndefined();
  });
});

describe('a sentence with a regional variant', () => {
  const regionalVariant = { ...JOL, english: 'Water.', tokenIds: ['token_jol'], region: REGION };
  const example = { ...basePack.examples[0]!, id: 'water', regionalVariant };
  const expectedFields = { script: 'জল', tokenIds: ['token_jol'] };

  test('is resolved as an example', () => {
    const { westBengal } = createRegionalCourses({ examples: [example] });
    expect(westBengal.getExample('water')).toMatchObject(expectedFields);
  });

  test('is resolved as a phrase', () => {
    const { westBengal } = createRegionalCourses({ phrases: [{ ...example, categoryId: 'food' }] });
    expect(westBengal.getPhrase('water')).toMatchObject(expectedFields);
  });

  test('is resolved as a dialogue turn', () => {
    const dialogue = basePack.exercises.find(exercise => exercise.type === 'dialogue')!;
    const { westBengal } = createRegionalCourses({
      exercises: [{ ...dialogue, dialogueTurns: [{ ...example, speaker: 'Rina' }] }],
    });
    expect(westBengal.getExercise('dialogue')).toMatchObject({
      dialogueTurns: [{ ...expectedFields, speaker: 'Rina' }],
    });
  });
});

test('a gap takes the options, answer and index of the region', () => {
  const variantFields = { options: ['token_jol', 'token_dudh'], answer: 'token_jol', gapIndex: 1 };
  const exercise: Exercise = {
    ...basePack.exercises.find(exercise => exercise.type === 'fillBlank')!,
    regionalVariant: { ...variantFields, region: REGION },
  };
  const { westBengal } = createRegionalCourses({ exercises: [exercise] });
  expect(westBengal.getExercise('fillBlank')).toMatchObject(variantFields);
});

test('an unknown id throws an error that names it', () => {
  expect(() => createCourse(basePack, REGION).getWord('missing')).toThrow(
    'Unknown word id "missing"',
  );
});

test('a section of the pack is not loaded before its first use', () => {
  const loadWords = jest.fn(() => basePack.words);
  createCourse(Object.defineProperty({ ...basePack }, 'words', { get: loadWords }), REGION);
  expect(loadWords).not.toHaveBeenCalled();
});
