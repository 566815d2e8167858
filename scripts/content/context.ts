import type { ReportError } from './errors';
import { buildLexicon, type Morphology } from './lexicon/buildLexicon';
import type { Lexicon } from './lexicon/Lexicon';
import { Syllabus } from './lexicon/Syllabus';
import { createMorphology } from './morphology';
import { PackCollector } from './PackCollector';
import { listSentenceSources } from './sentences/listSentenceSources';
import { SentenceCompiler } from './sentences/SentenceCompiler';
import { readCourse } from './source/readCourse';
import type { CourseSource } from './source/types';

export interface CompileContext {
  source: CourseSource;
  syllabus: Syllabus;
  morphology: Morphology;
  lexicon: Lexicon;
  sentenceCompiler: SentenceCompiler;
  collector: PackCollector;
  reportError: ReportError;
}

const EMPTY_VERBS_SOURCE = { irregular: [], defective: [], omittedSpellings: [] };

function loadMorphology(verbs: unknown, reportError: ReportError): Morphology {
  try {
    return createMorphology(verbs ?? EMPTY_VERBS_SOURCE);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    reportError({ file: 'verbs.yaml', entry: '' }, cause.replace(/\s+/g, ' '));
    return createMorphology(EMPTY_VERBS_SOURCE);
  }
}

export function createContext(contentDirectory: string, reportError: ReportError): CompileContext {
  const source = readCourse(contentDirectory, reportError);
  const morphology = loadMorphology(source.verbs, reportError);
  const lexicon = buildLexicon(source, morphology, reportError);
  return {
    source,
    syllabus: new Syllabus(source),
    morphology,
    lexicon,
    sentenceCompiler: new SentenceCompiler(listSentenceSources(source), lexicon, reportError),
    collector: new PackCollector(reportError),
    reportError,
  };
}
