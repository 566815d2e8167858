import type { Example, Exercise, Pack, Token, Word } from '../domain/pack';

const LESSON_ID = 'ask_for_tea';

function createWord(id: string, script: string, english: string): Word {
  return {
    id,
    unitId: 1,
    script,
    romanization: id,
    english,
    audioFile: `${id}.mp3`,
    partOfSpeech: 'noun',
    usageNote: `Usage of *${id}*.`,
    culturalNote: `Context of *${id}*.`,
    exampleIds: [`${id}_please`],
    synonymIds: [],
    searchTerms: [],
    forms: [],
  };
}

function createToken({ id, script, romanization }: Word): Token {
  return { id: `token_${id}`, script, romanization, wordId: id };
}

function createExample(word: Word): Example {
  return {
    id: `${word.id}_please`,
    script: `${word.script} দিন।`,
    romanization: `${word.romanization} din.`,
    english: `Some ${word.english}, please.`,
    audioFile: `${word.id}_please.mp3`,
    tokenIds: [`token_${word.id}`, 'token_din'],
  };
}

/** One exercise of each type. Its id is its type. */
function createExercises(wordIds: string[], reply: Example): Exercise[] {
  const common = { lessonId: LESSON_ID, prompt: 'tea', wordIds: ['cha'] };
  const sentence = { ...common, prompt: reply.english, exampleId: reply.id };
  const choice = { ...common, options: wordIds, answer: 'cha', optionLanguage: 'english' } as const;
  return [
    { ...common, id: 'flashcard', type: 'flashcard', options: [], answer: 'cha' },
    { ...choice, id: 'multipleChoice', type: 'multipleChoice' },
    { ...choice, id: 'listening', type: 'listening' },
    {
      ...sentence,
      id: 'sentenceBuilding',
      type: 'sentenceBuilding',
      options: ['token_din', 'token_cha', 'token_dudh'],
      answer: ['token_cha', 'token_din'],
      placedTileCount: 0,
    },
    {
      ...sentence,
      id: 'fillBlank',
      type: 'fillBlank',
      options: ['token_cha', 'token_dudh', 'token_bhat'],
      answer: 'token_cha',
      gapIndex: 0,
    },
    {
      ...common,
      id: 'matching',
      type: 'matching',
      prompt: '',
      wordIds,
      options: wordIds,
      answer: wordIds,
    },
    {
      ...common,
      id: 'dialogue',
      type: 'dialogue',
      prompt: 'At a tea stall',
      options: [],
      answer: [reply.id],
      dialogueTurns: [
        {
          id: 'offer_tea',
          speaker: 'Rina',
          script: 'চা?',
          romanization: 'cha?',
          english: 'Tea?',
          audioFile: 'offer_tea.mp3',
          tokenIds: ['token_cha'],
        },
        {
          ...reply,
          speaker: 'You',
          intent: 'Ask for tea',
          wordId: 'cha',
          options: [reply.id, 'dudh_please'],
          answerIndex: 0,
        },
      ],
    },
  ];
}

/** Returns a valid pack of one unit, one lesson, four words and one exercise of each type. */
export function createTestPack(overrides: Partial<Pack> = {}): Pack {
  const teaWord = createWord('cha', 'চা', 'tea');
  const words = [
    teaWord,
    createWord('dudh', 'দুধ', 'milk'),
    createWord('bhat', 'ভাত', 'rice'),
    createWord('chini', 'চিনি', 'sugar'),
  ];
  const wordIds = words.map(word => word.id);
  const exercises = createExercises(wordIds, createExample(teaWord));

  return {
    version: 1,
    units: [
      {
        id: 1,
        order: 1,
        title: 'Food and drink',
        shortTitle: 'Food',
        bengaliTitle: { script: 'খাবার', romanization: 'khabar' },
        description: 'Ask for food and drink.',
        icon: 'cafe',
        isFree: true,
        wordIds,
      },
    ],
    lessons: [
      {
        id: LESSON_ID,
        unitId: 1,
        order: 1,
        title: 'Ask for tea',
        goal: 'Order at a tea stall.',
        tip: { title: 'The verb comes last.', text: 'Name the thing, then say *din*.' },
        newWordIds: wordIds,
        exerciseIds: exercises.map(exercise => exercise.id),
      },
    ],
    words,
    examples: words.map(createExample),
    tokens: [
      ...words.map(createToken),
      { id: 'token_din', script: 'দিন', romanization: 'din', english: 'please give' },
    ],
    exercises,
    verbTables: [],
    phraseCategories: [],
    phrases: [],
    familyTerms: [],
    letters: [],
    ...overrides,
  };
}
