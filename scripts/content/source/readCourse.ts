import type { ReportError } from '../errors';
import { readUnits } from './readUnits';
import * as schemas from './schemas';
import { SourceReader } from './SourceReader';
import type { CourseSource, PhraseCategorySource } from './types';

export const COURSE_LOCATION = { file: 'course.yaml', entry: '' };

function readGlossary(reader: SourceReader, directory: string) {
  const location = { file: `${directory}/glossary.yaml`, entry: '' };
  const input = reader.readYaml(location.file) ?? {};
  const { forms, entries } = reader.parseFields(schemas.GlossarySchema, input, location);
  return {
    forms: reader.parseList(schemas.GlossaryFormSchema, forms, location, 'form'),
    entries: reader.parseList(schemas.GlossaryEntrySchema, entries, location, 'entry'),
  };
}

function readPhraseCategory(reader: SourceReader, fileName: string): PhraseCategorySource {
  const location = { file: `phrases/${fileName}`, entry: '' };
  const input = reader.readYaml(location.file);
  const fields = reader.parseFields(schemas.PhraseCategorySchema, input, location);
  return {
    location,
    id: fields.id ?? fileName,
    order: fields.order ?? 0,
    title: fields.title ?? '',
    icon: fields.icon ?? '',
    phrases: reader.parseList(schemas.PhraseSchema, fields.phrases, location, 'phrase'),
  };
}

/** Reads every valid part of the course source and reports the rest. */
export function readCourse(contentDirectory: string, reportError: ReportError): CourseSource {
  const reader = new SourceReader(contentDirectory, reportError);
  const location = COURSE_LOCATION;
  const input = reader.readYaml(location.file) ?? {};
  const course = reader.parseFields(schemas.CourseSchema, input, location);
  const units = readUnits(reader);
  const unitDirectories = reader.listDirectory('units').map(name => `units/${name}`);
  const glossaries = [...unitDirectories, 'phrases'].map(name => readGlossary(reader, name));

  return {
    version: course.version ?? 1,
    cast: reader.parseList(schemas.CastMemberSchema, course.cast, location, 'cast member'),
    grammarPoints: reader.parseList(
      schemas.GrammarPointSchema,
      course.grammar,
      location,
      'grammar',
    ),
    names: reader.parseList(schemas.NameSchema, course.names, location, 'name'),
    units,
    lessons: units.flatMap(unit => unit.lessons),
    words: units.flatMap(unit => unit.words),
    glossaryForms: glossaries.flatMap(glossary => glossary.forms),
    glossaryEntries: glossaries.flatMap(glossary => glossary.entries),
    homographs: reader.readList(schemas.HomographSchema, 'homographs.yaml', 'homograph'),
    phraseCategories: reader
      .listDirectory('phrases')
      .filter(fileName => fileName !== 'glossary.yaml')
      .map(fileName => readPhraseCategory(reader, fileName))
      .sort((a, b) => a.order - b.order),
    familyTerms: reader.readList(schemas.FamilyTermSchema, 'family-terms.yaml', 'term'),
    letters: reader.readList(schemas.LetterSchema, 'alphabet.yaml', 'letter'),
    verbs: reader.readYaml('verbs.yaml'),
  };
}
