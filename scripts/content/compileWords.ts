import {
  getOtherRegion,
  type BengaliString,
  type Region,
  REGIONS,
  type VerbTable,
  type Word,
} from '../../src/domain/pack';
import type { CompileContext } from './context';
import { isUsedInRegion, splitLastToken } from './lexicon/Lexicon';
import { getHeadword } from './lexicon/Syllabus';
import { containsWord } from './sentences/containsWord';
import type { WordSource } from './source/types';

function compileExamples(word: WordSource, context: CompileContext): string[] {
  const { sentenceCompiler, lexicon, collector, reportError } = context;
  const scripts = new Set<string>();
  return word.examples.flatMap(({ value, location }) => {
    const sentence = sentenceCompiler.compileSentence(value, location);
    if (!sentence) return [];
    for (const region of REGIONS) {
      const { script, tokens } = sentence[region];
      if (containsWord(tokens, word.id, region, lexicon)) continue;
      reportError(location, `Word "${word.id}" does not occur in "${script}"`);
    }
    if (scripts.has(sentence.bangladesh.script)) reportError(location, 'Repeats the other example');
    scripts.add(sentence.bangladesh.script);
    return collector.addExample(sentence, location);
  });
}

/** Returns the listed and used forms of `regions`, without their headwords. */
function listForms(word: WordSource, regions: readonly Region[], context: CompileContext) {
  const formsByKey = new Map<string, BengaliString>();
  const readings = context.lexicon.listWordReadings(word.id);
  for (const region of regions) {
    const regionReadings = readings.filter(reading => isUsedInRegion(reading, region));
    const headword = regionReadings.find(reading => reading.origin === 'headword');
    const listedForms = regionReadings.filter(reading => reading.origin === 'listed');
    const usedForms = context.collector.listUsedForms(word.id, region);
    for (const { script, romanization } of [...listedForms, ...usedForms]) {
      if (script === headword?.script && romanization === headword.romanization) continue;
      formsByKey.set(`${script}:${romanization}`, { script, romanization });
    }
  }
  return [...formsByKey.values()];
}

/** Run after every other sentence is compiled, because a word lists the forms that they use. */
export function compileWords(context: CompileContext): { words: Word[]; verbTables: VerbTable[] } {
  const { source, syllabus, lexicon, morphology, collector } = context;
  const verbTablesById = new Map<string, VerbTable>();

  function addVerbTable(word: WordSource, region: Region): string | undefined {
    // A verb without generated forms failed to conjugate, which buildLexicon reports.
    const isConjugated = lexicon
      .listWordReadings(word.id)
      .some(reading => reading.origin === 'generated' && isUsedInRegion(reading, region));
    if (word.partOfSpeech !== 'verb' || !isConjugated) return undefined;
    const table = morphology.buildVerbTable(splitLastToken(getHeadword(word, region)).lastToken);
    verbTablesById.set(table.id, table);
    return table.id;
  }

  function compileRegionalFields(word: WordSource, region: Region) {
    return {
      ...collector.addClip(getHeadword(word, region), word.location),
      forms: listForms(word, word.regionalVariant ? [region] : REGIONS, context),
      verbTableId: addVerbTable(word, region),
    };
  }

  const words = source.words
    .filter(word => syllabus.findWord(word.id) === word)
    .map(word => ({ word, exampleIds: compileExamples(word, context) }))
    .map(({ word, exampleIds }): Word => {
      const region = word.regionalVariant?.region;
      return {
        id: word.id,
        unitId: word.unitId,
        ...compileRegionalFields(word, region ? getOtherRegion(region) : 'bangladesh'),
        english: word.english,
        partOfSpeech: word.partOfSpeech,
        usageNote: word.usageNote,
        culturalNote: word.culturalNote,
        exampleIds,
        synonymIds: syllabus.listSynonymIds(word.id),
        searchTerms: word.searchTerms,
        regionalVariant: region && { region, ...compileRegionalFields(word, region) },
      };
    });
  return { words, verbTables: [...verbTablesById.values()] };
}
