import { nestLocation, type SourceLocation } from '../errors';
import { ExerciseSchema } from './exerciseSchemas';
import {
  FormSchema,
  LessonSchema,
  SentenceReferenceSchema,
  SentenceSchema,
  UnitSchema,
  WordSchema,
} from './schemas';
import { describeEntry, type SourceReader } from './SourceReader';
import type { LessonSource, UnitSource, WordSource } from './types';

const EXAMPLES_PER_WORD = 2;
const NON_LESSON_FILES = ['unit.yaml', 'glossary.yaml'];

function readWords(
  reader: SourceReader,
  inputs: unknown[] = [],
  parent: SourceLocation,
  owner: Pick<WordSource, 'unitId' | 'lessonIndex'>,
): WordSource[] {
  return inputs.flatMap((input, index) => {
    const location = nestLocation(parent, describeEntry('word', input, index));
    const fields = reader.parseFields(WordSchema, input, location);
    const { id, script, romanization, examples } = fields;
    if (!id || !script || !romanization) return [];
    if (examples && examples.length !== EXAMPLES_PER_WORD) {
      const cause = `Expected ${EXAMPLES_PER_WORD} examples, found ${examples.length}`;
      reader.reportError(location, cause);
    }
    return {
      ...owner,
      location,
      id,
      script,
      romanization,
      english: fields.english ?? '',
      partOfSpeech: fields.partOfSpeech ?? 'phrase',
      regionalVariant: fields.regionalVariant,
      usageNote: fields.usageNote ?? '',
      culturalNote: fields.culturalNote ?? '',
      synonyms: fields.synonyms ?? [],
      searchTerms: (fields.searchTerms ?? []).map(String),
      forms: reader.parseList(FormSchema, fields.forms, location, 'form'),
      examples: reader.parseList(SentenceReferenceSchema, examples, location, 'example'),
    };
  });
}

function readLesson(
  reader: SourceReader,
  file: string,
  identity: Pick<LessonSource, 'id' | 'unitId' | 'order' | 'index'>,
): LessonSource {
  const location = { file, entry: '' };
  const fields = reader.parseFields(LessonSchema, reader.readYaml(file), location);
  if (fields.id && fields.id !== identity.id) {
    reader.reportError(location, `Lesson id "${fields.id}" differs from the file name`);
  }
  const exercises = reader.parseList(ExerciseSchema, fields.exercises, location, 'exercise');
  const owner = { unitId: identity.unitId, lessonIndex: identity.index };
  return {
    ...identity,
    location,
    title: fields.title ?? '',
    goal: fields.goal ?? '',
    tip: fields.tip ?? { title: '', text: '' },
    grammarIds: fields.grammar ?? [],
    words: readWords(reader, fields.words, location, owner),
    sentences: reader.parseList(SentenceSchema, fields.sentences, location, 'sentence'),
    exercises,
    hasAllExercises: exercises.length === fields.exercises?.length,
  };
}

function readUnit(reader: SourceReader, directoryName: string, firstLessonIndex: number) {
  const directory = `units/${directoryName}`;
  const location = { file: `${directory}/unit.yaml`, entry: '' };
  const fields = reader.parseFields(UnitSchema, reader.readYaml(location.file) ?? {}, location);
  const order = Number.parseInt(directoryName, 10);
  if (Number.isNaN(order)) reader.reportError(location, 'The directory name must be NN-topic');
  const unitId = fields.id ?? order;

  const lessonIds = fields.lessons ?? [];
  const lessons: LessonSource[] = [];
  for (const id of lessonIds) {
    const file = `${directory}/${id}.yaml`;
    if (!reader.hasFile(file)) {
      reader.reportError(location, `Lesson "${id}" has no file ${id}.yaml`);
      continue;
    }
    const index = firstLessonIndex + lessons.length;
    lessons.push(readLesson(reader, file, { id, unitId, order: lessons.length + 1, index }));
  }

  const expectedFiles = [...NON_LESSON_FILES, ...lessonIds.map(id => `${id}.yaml`)];
  for (const name of reader.listDirectory(directory)) {
    if (expectedFiles.includes(name)) continue;
    reader.reportError({ file: `${directory}/${name}`, entry: '' }, 'Not listed in unit.yaml');
  }

  const owner = { unitId, lessonIndex: Infinity };
  const dictionaryWords = readWords(reader, fields.words, location, owner);
  return {
    location,
    id: unitId,
    order,
    title: fields.title ?? '',
    shortTitle: fields.shortTitle ?? '',
    bengaliTitle: fields.bengaliTitle ?? { script: '', romanization: '' },
    description: fields.description ?? '',
    icon: fields.icon ?? '',
    isFree: fields.isFree ?? false,
    lessons,
    words: [...lessons.flatMap(lesson => lesson.words), ...dictionaryWords],
  };
}

export function readUnits(reader: SourceReader): UnitSource[] {
  let lessonCount = 0;
  return reader.listDirectory('units').map(directoryName => {
    const unit = readUnit(reader, directoryName, lessonCount);
    lessonCount += unit.lessons.length;
    return unit;
  });
}
