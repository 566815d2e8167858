import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { compileCourse } from '../compileCourse';

type Fields = Record<string, unknown>;

export const FIRST_LESSON_FILE = 'units/01-basics/first.yaml';
export const GLOSSARY_FILE = 'units/01-basics/glossary.yaml';

export function createWord(head: string, english: string, fields: Fields = {}): Fields {
  const [id, script, romanization] = head.split('/');
  const examples = ['।', '?'].map(punctuation => ({
    script: `${script}@${id}${punctuation}`,
    english: `${english}${punctuation === '?' ? '?' : '.'}`,
  }));
  const notes = { usageNote: 'A usage note.', culturalNote: 'A cultural note.' };
  return { id, script, romanization, english, partOfSpeech: 'noun', ...notes, examples, ...fields };
}

const FIRST_WORDS = [
  createWord('ami/আমি/ami', 'I', { partOfSpeech: 'pronoun' }),
  createWord('cha/চা/cha', 'tea'),
  createWord('bhat/ভাত/bhat', 'rice'),
  createWord('dudh/দুধ/dudh', 'milk'),
  createWord('kora/করা/kôra', 'to do', { partOfSpeech: 'verb' }),
  createWord('opekkha_kora/অপেক্ষা করা/ôpekkha kôra', 'to wait', { partOfSpeech: 'verb' }),
  createWord('pani/পানি/pani', 'water', {
    regionalVariant: { region: 'westBengal', script: 'জল', romanization: 'jôl' },
    examples: [
      { script: '<পানি|জল>।', english: 'Water.' },
      { script: '<পানি|জল>?', english: 'Water?' },
    ],
  }),
];

export interface FixtureOptions {
  /** Added to the first lesson. */
  words?: Fields[];
  /** Replaces keys of the first lesson. */
  lesson?: Fields;
  /** More files, as values or as YAML text. */
  files?: Fields;
  /** Applied to the text of each file. */
  transformText?: (text: string) => string;
}

function createLesson(id: string, grammar: string[], words: Fields[]): Fields {
  const tip = { title: 'A tip', text: 'Say *cha*.' };
  return { id, title: id, goal: 'A goal.', grammar, tip, words, exercises: [] };
}

function createFiles({ words = [], lesson, files }: FixtureOptions): Fields {
  return {
    'course.yaml': {
      version: 3,
      cast: [
        { id: 'learner', name: 'You', voice: 'female' },
        { id: 'rina', name: 'Rina', voice: 'female' },
      ],
      grammar: ['present', 'future', 'tui'].map(id => ({ id, title: id })),
      names: [{ script: 'রিনা', romanization: 'rina', english: 'Rina' }],
    },
    'units/01-basics/unit.yaml': {
      id: 1,
      title: 'Basics',
      shortTitle: 'Basics',
      bengaliTitle: { script: 'শুরু', romanization: 'shuru' },
      description: 'A description.',
      icon: 'home',
      isFree: true,
      lessons: ['first', 'second'],
    },
    [FIRST_LESSON_FILE]: {
      ...createLesson('first', ['present', 'tui'], [...FIRST_WORDS, ...words]),
      ...lesson,
    },
    'units/01-basics/second.yaml': createLesson(
      'second',
      ['future'],
      [createWord('bari/বাড়ি/baṛi', 'house')],
    ),
    [GLOSSARY_FILE]: { entries: [{ script: 'গ্লাস', romanization: 'glas', english: 'glass' }] },
    'homographs.yaml': [{ script: 'করে', romanizations: ['kôre', 'kore'] }],
    ...files,
  };
}

/** Errors that the fixture has because it is smaller than a real course. */
const SIZE_ERROR =
  /^Expected .* (units|words|lessons|exercises|exercise types), found|has no \w+( exercise)?$|^No exercise/;

/** Compiles a two-lesson course. `causes` omits the errors about its size. */
export function compileFixture(options: FixtureOptions = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ektu-content-'));
  try {
    for (const [name, value] of Object.entries(createFiles(options))) {
      const file = path.join(directory, name);
      const text =
        typeof value === 'string' ? value : stringify(value, { aliasDuplicateObjects: false });
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, options.transformText?.(text) ?? text);
    }
    const course = compileCourse(directory);
    const causes = course.errors.map(error => error.cause).filter(cause => !SIZE_ERROR.test(cause));
    return { ...course, causes };
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

export function compileExercise(exercise: Fields, words?: Fields[]) {
  const course = compileFixture({ words, lesson: { exercises: [exercise] } });
  const getScript = (id: string) => course.pack.tokens.find(token => token.id === id)?.script;
  return { ...course, exercise: course.pack.exercises[0], getScript };
}

/** Compiles `script` as a phrasebook entry, which is not graded. */
export function compileSentence(script: string, options: FixtureOptions = {}) {
  const phrases = [{ id: 'sample', script, english: 'A sample.' }];
  const category = { id: 'samples', order: 1, title: 'Samples', icon: 'home', phrases };
  const files = { ...options.files, 'phrases/samples.yaml': category };
  const course = compileFixture({ ...options, files });
  const [sentence] = course.pack.phrases;
  const tokens = sentence?.tokenIds.map(id => course.pack.tokens.find(token => token.id === id));
  return { ...course, sentence, tokens };
}
