import * as v from 'valibot';

import {
  type Exercise,
  type Lesson,
  type Pack,
  PackSchema,
  type Unit,
} from '../../src/domain/pack';
import { findPackErrors } from '../../src/domain/pack/findPackErrors';
import type { Clip } from '../audio/clips';
import { compileFamilyTerms, compileLetters, compilePhrases } from './compileReference';
import { compileWords } from './compileWords';
import { type CompileContext, createContext } from './context';
import { type ContentError, createErrorCollector } from './errors';
import { compileExercises } from './exercises/compileExercises';
import type { LessonSource, UnitSource } from './source/types';
import { checkHomographs } from './validation/checkHomographs';
import { checkReferences } from './validation/checkReferences';
import { checkStructure } from './validation/checkStructure';
import { checkTexts } from './validation/checkTexts';

export type { ContentError };

export interface CompiledCourse {
  /** When there are errors, the parts that could be compiled. */
  pack: Pack;
  clips: Clip[];
  errors: ContentError[];
}

function compileUnit(unit: UnitSource): Unit {
  const { id, order, title, shortTitle, bengaliTitle, description, icon, isFree } = unit;
  const wordIds = unit.words.map(word => word.id);
  return { id, order, title, shortTitle, bengaliTitle, description, icon, isFree, wordIds };
}

function compileLesson(lesson: LessonSource, exercises: Exercise[]): Lesson {
  const { id, unitId, order, title, goal, tip } = lesson;
  const newWordIds = lesson.words.map(word => word.id);
  const exerciseIds = exercises
    .filter(exercise => exercise.lessonId === id)
    .map(exercise => exercise.id);
  return { id, unitId, order, title, goal, tip, newWordIds, exerciseIds };
}

function compilePack(context: CompileContext): Pack {
  const { source, collector } = context;
  const exercises = source.lessons.flatMap(lesson => compileExercises(lesson, context));
  const phrases = compilePhrases(context);
  const { words, verbTables } = compileWords(context);
  return {
    version: source.version,
    units: source.units.map(compileUnit),
    lessons: source.lessons.map(lesson => compileLesson(lesson, exercises)),
    words,
    examples: [...collector.examplesById.values()],
    tokens: [...collector.tokensById.values()],
    exercises,
    verbTables,
    phraseCategories: source.phraseCategories.map(({ id, title, icon }) => ({ id, title, icon })),
    phrases,
    familyTerms: compileFamilyTerms(context),
    letters: compileLetters(context),
  };
}

function findOutputErrors(pack: Pack): string[] {
  const { issues } = v.safeParse(PackSchema, pack);
  if (!issues) return findPackErrors(pack);
  return issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`);
}

/** Compiles the source and collects every error. It does not check that the clips exist. */
export function compileCourse(contentDirectory: string): CompiledCourse {
  const { reportError, listErrors } = createErrorCollector();
  const context = createContext(contentDirectory, reportError);
  const pack = compilePack(context);
  checkStructure(context);
  checkReferences(context);
  checkTexts(context);
  checkHomographs(pack, context);
  // After a source error, these would only repeat its consequences.
  if (listErrors().length === 0) {
    findOutputErrors(pack).forEach(cause => reportError({ file: 'pack', entry: '' }, cause));
  }
  return { pack, clips: [...context.collector.clipsByFile.values()], errors: listErrors() };
}
