import { compileExercise, compileFixture, createWord } from './fixtureCourse';

function createTiles(script: string, fields = {}) {
  const sentence = { script, english: 'A sample.' };
  return { type: 'sentenceBuilding', sentence, words: ['ami'], ...fields };
}

describe('graded content', () => {
  it('accepts taught forms and proper names', () => {
    expect(compileExercise(createTiles('রিনা, আমি চা করি।')).causes).toEqual([]);
  });

  it.each([
    ['a later word', 'আমি বাড়ি।', 'word bari is taught in lesson 1.2 second'],
    ['later grammar', 'আমি করব।', 'grammar future is taught in lesson 1.2 second'],
    ['a tui form', 'আমি করিস।', 'grammar tui is taught in no lesson'],
    ['a glossary entry', 'আমি গ্লাস।', 'it is a glossary entry'],
    ['a sentence without the tested word', 'চা করি।', 'Tested word "ami" does not occur'],
  ])('rejects %s', (_description, script, expectedCause) => {
    expect(compileExercise(createTiles(script)).causes).toEqual([
      expect.stringContaining(expectedCause),
    ]);
  });

  it('drops an exercise with an unknown word', () => {
    expect(compileExercise({ type: 'flashcard', word: 'absent' }).pack.exercises).toEqual([]);
  });

  it('keeps exercise ids when the order changes', () => {
    const exercises = ['cha', 'bhat'].map(word => ({ type: 'flashcard', word }));
    const listIds = (list: object[]) =>
      compileFixture({ lesson: { exercises: list } }).pack.exercises.map(({ id }) => id);
    expect(listIds([...exercises].reverse())).toEqual(listIds(exercises).reverse());
  });
});

describe('choice exercises', () => {
  const listening = { type: 'listening', word: 'bhat', distractors: ['cha', 'dudh', 'other'] };

  it.each([
    ['a synonym', createWord('other/অন্ন/ônno', 'food', { synonyms: ['bhat'] }), 'are synonyms'],
    ['a homophone', createWord('other/ভাৎ/bhat', 'other'), 'are homophones'],
    ['an aspiration contrast', createWord('other/বাত/bat', 'gout'), 'differ only by aspiration'],
    ['an unknown word', createWord('unused/আম/am', 'mango'), 'Unknown word id "other"'],
  ])('rejects %s as a distractor', (_description, word, expectedCause) => {
    expect(compileExercise(listening, [word]).causes).toEqual([
      expect.stringContaining(expectedCause),
    ]);
  });

  it('requires three distractors', () => {
    expect(compileExercise({ ...listening, distractors: ['cha'] }).causes).toEqual([
      'distractors: Expected 3 items, found 1',
    ]);
  });

  it('offers sentences by their example ids', () => {
    const distractors = ['ভাত', 'দুধ', 'আমি'].map((script, index) => ({
      script,
      english: `Distractor ${index}`,
    }));
    const sentence = { id: 'tea', script: 'চা করি।', english: 'I make tea.' };
    const source = { type: 'multipleChoice', sentence, words: ['cha'], distractors };
    expect(compileExercise(source).exercise).toMatchObject({
      answer: 'tea',
      options: expect.arrayContaining(['tea']),
      prompt: 'I make tea.',
    });
  });
});

describe('sentence building', () => {
  it('leaves placed tiles out of the bank', () => {
    const source = createTiles('আমি চা করি।', { placedTileCount: 1, spareTiles: ['দুধ'] });
    const { exercise, getScript } = compileExercise(source);
    expect(exercise?.options.map(getScript).sort()).toEqual(['করি', 'চা', 'দুধ']);
  });

  it('never offers the tiles in the order of the answer', () => {
    const { exercise, getScript } = compileExercise(createTiles('আমি করি।'));
    expect(exercise?.options.map(getScript)).toEqual(['করি', 'আমি']);
  });

  it('requires two tiles left to place', () => {
    expect(compileExercise(createTiles('আমি করি।', { placedTileCount: 1 })).causes).toEqual([
      expect.stringContaining('leaves fewer than 2 tiles'),
    ]);
  });

  it('rejects a spare tile that is in the answer', () => {
    expect(compileExercise(createTiles('আমি করি।', { spareTiles: ['আমি'] })).causes).toEqual([
      'Spare tile "আমি" and answer token "আমি" are the same token',
    ]);
  });
});

describe('fill in the blank', () => {
  const fillBlank = {
    type: 'fillBlank',
    sentence: { script: '<আমি|> চা করি।', english: 'I make tea.' },
    words: ['cha'],
    gap: 'চা',
    distractors: ['ভাত', '<পানি|জল>'],
  };

  it('finds the gap index in each region', () => {
    expect(compileExercise(fillBlank).exercise).toMatchObject({
      gapIndex: 1,
      regionalVariant: { gapIndex: 0 },
    });
  });

  it('rejects a gap that one region lacks', () => {
    expect(compileExercise({ ...fillBlank, gap: 'আমি' }).causes).toEqual([
      'Gap "আমি" must be a token that occurs once in "চা করি।"',
    ]);
  });
});

describe('dialogue', () => {
  const line = { speaker: 'rina', script: 'গ্লাস?', english: 'A glass?' };
  const reply = {
    intent: 'Ask for tea',
    word: 'cha',
    id: 'tea',
    script: 'চা করি।',
    english: 'I make tea.',
    distractors: [{ script: 'দুধ।', english: 'Milk.' }],
  };
  const dialogue = { type: 'dialogue', setting: 'At home', turns: [line, reply, line] };

  it('allows a glossary entry in the other speaker’s line', () => {
    expect(compileExercise(dialogue).causes).toEqual([]);
  });

  it('points answerIndex at the reply', () => {
    const { exercise } = compileExercise(dialogue);
    const turn = exercise?.type === 'dialogue' ? exercise.dialogueTurns[1] : undefined;
    expect(turn?.options?.[turn.answerIndex ?? -1]).toBe('tea');
  });

  it('gives the learner the voice opposite to the other speaker', () => {
    const maleClips = compileExercise(dialogue).clips.filter(clip => clip.voice === 'male');
    expect(maleClips.map(clip => clip.text.script)).toEqual(['চা করি।']);
  });

  it('requires a reply', () => {
    expect(compileExercise({ ...dialogue, turns: [line, line, line] }).causes).toEqual([
      'A dialogue needs a reply (a turn with intent)',
    ]);
  });
});
