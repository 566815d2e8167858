/** A test fixture: one lesson with every exercise type, and one entry of each reference section. */
import type { Example, Exercise, Pack, Word } from '../../../../src/domain/pack';
import { type Clip, describeClip, type Voice } from '../../../audio/clips';

export const sampleClips: Clip[] = [];

function createSpokenText(script: string, romanization: string, voice: Voice = 'female') {
  const clip = describeClip({ script, romanization }, voice);
  sampleClips.push(clip);
  return { script, romanization, audioFile: clip.audioFile };
}

function createWord(id: string, script: string, english: string): Word {
  return {
    id,
    unitId: 1,
    english,
    partOfSpeech: 'noun',
    ...createSpokenText(script, id),
    usageNote: `The verb for ${english} is *khawa*.`,
    culturalNote: 'Offered to guests & <neighbours>.',
    exampleIds: [`${id}_please`],
    synonymIds: [],
    searchTerms: [],
    forms: [],
  };
}

function createRequest(id: string, script: string, english: string): Example {
  return {
    id: `${id}_please`,
    ...createSpokenText(`${script} দেবেন?`, `${id} deben?`),
    english: `Could you give me ${english}?`,
    tokenIds: [id, 'deben'],
  };
}

const common = { lessonId: 'drinks', prompt: '', wordIds: ['pani'] };
const choice = {
  ...common,
  options: ['cha', 'pani'],
  answer: 'pani',
  optionLanguage: 'english' as const,
};
const waterRequest: Example = {
  ...createRequest('pani', 'পানি', 'water'),
  regionalVariant: { ...createRequest('jôl', 'জল', 'water'), region: 'westBengal' },
};

const exercises: Exercise[] = [
  { ...common, id: 'card', type: 'flashcard', options: [], answer: 'pani' },
  { ...choice, id: 'choice', type: 'multipleChoice' },
  { ...choice, id: 'listening', type: 'listening' },
  { ...common, id: 'pairs', type: 'matching', options: ['pani', 'cha'], answer: ['pani', 'cha'] },
  {
    ...common,
    id: 'gap',
    type: 'fillBlank',
    exampleId: 'cha_please',
    options: ['debo', 'deben'],
    answer: 'deben',
    gapIndex: 1,
  },
  {
    ...common,
    id: 'tiles',
    type: 'sentenceBuilding',
    exampleId: 'pani_please',
    options: ['deben', 'debo'],
    answer: ['pani', 'deben'],
    placedTileCount: 1,
    regionalVariant: {
      region: 'westBengal',
      options: ['deben', 'debo'],
      answer: ['jôl', 'deben'],
      placedTileCount: 1,
    },
  },
  {
    ...common,
    id: 'dialogue',
    type: 'dialogue',
    prompt: 'At home',
    options: [],
    answer: ['pani_please'],
    dialogueTurns: [
      {
        id: 'offer',
        speaker: 'Arif',
        ...createSpokenText('চা?', 'cha?', 'male'),
        english: 'Tea?',
        tokenIds: ['cha'],
      },
      {
        ...waterRequest,
        speaker: 'You',
        intent: 'Ask for water',
        options: ['cha_please', 'pani_please'],
        answerIndex: 1,
      },
    ],
  },
];

export const samplePack: Pack = {
  version: 1,
  units: [
    {
      id: 1,
      order: 1,
      title: 'Food',
      shortTitle: 'Food',
      bengaliTitle: { script: 'খাবার', romanization: 'khabar' },
      description: 'Eat and drink.',
      icon: 'cafe',
      isFree: true,
      wordIds: ['pani', 'cha'],
    },
  ],
  lessons: [
    {
      id: 'drinks',
      unitId: 1,
      order: 1,
      title: 'Drinks',
      goal: 'Ask for a drink.',
      tip: { title: 'Ask, politely.', text: 'End with *deben?*' },
      newWordIds: ['pani'],
      exerciseIds: exercises.map(exercise => exercise.id),
    },
  ],
  words: [
    {
      ...createWord('pani', 'পানি', 'water'),
      regionalVariant: { region: 'westBengal', ...createSpokenText('জল', 'jôl'), forms: [] },
    },
    createWord('cha', 'চা', 'tea'),
  ],
  examples: [waterRequest, createRequest('cha', 'চা', 'tea')],
  tokens: [
    { id: 'pani', script: 'পানি', romanization: 'pani' },
    { id: 'jôl', script: 'জল', romanization: 'jôl' },
    { id: 'cha', script: 'চা', romanization: 'cha' },
    { id: 'debo', script: 'দেব', romanization: 'debo' },
    { id: 'deben', script: 'দেবেন', romanization: 'deben', inflection: 'future with apni' },
  ],
  exercises,
  verbTables: [
    {
      id: 'dewa',
      tenses: [
        {
          tense: 'future',
          rows: [
            {
              person: 'ami',
              affirmative: { script: 'দেব', romanization: 'debo' },
              negative: { script: 'দেব না', romanization: 'debo na' },
            },
          ],
        },
      ],
    },
  ],
  phraseCategories: [{ id: 'basics', title: 'Basics', icon: 'chatbubble' }],
  phrases: [
    {
      id: 'thanks',
      categoryId: 'basics',
      ...createSpokenText('ধন্যবাদ', 'dhonnobad'),
      english: 'Thank you.',
      tokenIds: [],
    },
  ],
  familyTerms: [
    {
      id: 'fathers_sister',
      relation: 'Father’s sister',
      group: 'paternal',
      hindu: { ...createSpokenText('পিসি', 'pishi'), pronoun: 'tumi' },
      muslim: { ...createSpokenText('ফুপু', 'fupu'), pronoun: 'apni' },
      note: 'Older or younger.',
    },
  ],
  letters: [
    {
      id: 'cha',
      group: 'consonant',
      glyph: 'চ',
      sound: 'chô',
      audioFile: createSpokenText('চ', 'chô').audioFile,
      hint: 'Ch with no puff of air.',
      wordId: 'cha',
    },
  ],
};
