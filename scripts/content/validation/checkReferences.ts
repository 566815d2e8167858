import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import type { CompileContext } from '../context';
import type { SourceLocation } from '../errors';
import { listSentenceSources } from '../sentences/listSentenceSources';
import type { Located } from '../source/types';

interface Identified {
  id: string | number;
  location: SourceLocation;
}

function listIds(entries: Located<string | { id?: string }>[]): Identified[] {
  return entries.flatMap(({ value, location }) =>
    typeof value !== 'string' && value.id ? { id: value.id, location } : [],
  );
}

/** Reports both entries, so that `--only` shows the error for either file. */
function checkUnique(label: string, entries: Identified[], { reportError }: CompileContext): void {
  const firstLocations = new Map<string | number, SourceLocation>();
  for (const { id, location } of entries) {
    const firstLocation = firstLocations.get(id);
    if (!firstLocation) {
      firstLocations.set(id, location);
      continue;
    }
    reportError(location, `Duplicate ${label} "${id}", also in ${firstLocation.file}`);
    reportError(firstLocation, `Duplicate ${label} "${id}", also in ${location.file}`);
  }
}

function checkUniqueValues(context: CompileContext): void {
  const { source } = context;
  const phrases = source.phraseCategories.flatMap(category => category.phrases);
  const sentences = listIds([...listSentenceSources(source), ...phrases]);
  const meanings = source.words
    .filter(word => word.english)
    .map(({ english, location }) => ({ id: english.toLowerCase(), location }));
  const categoryOrders = source.phraseCategories.map(category => ({
    id: category.order,
    location: category.location,
  }));

  checkUnique('id', [...source.words, ...sentences], context);
  checkUnique('word English', meanings, context);
  checkUnique('unit id', source.units, context);
  checkUnique('lesson id', source.lessons, context);
  checkUnique('category id', source.phraseCategories, context);
  checkUnique('category order', categoryOrders, context);
  for (const entries of [source.cast, source.grammarPoints, source.familyTerms, source.letters]) {
    checkUnique('id', listIds(entries), context);
  }
}

function checkGrammarIds({ source, reportError }: CompileContext): void {
  const knownIds = new Set(source.grammarPoints.map(point => point.value.id));
  const forms = [...source.words.flatMap(word => word.forms), ...source.glossaryForms];
  const references = [
    ...source.lessons,
    ...forms.map(({ value, location }) => ({ grammarIds: [value.grammar ?? []].flat(), location })),
  ];
  for (const { grammarIds, location } of references) {
    for (const id of grammarIds.filter(grammarId => !knownIds.has(grammarId))) {
      reportError(location, `Unknown grammar id "${id}"`);
    }
  }
}

/** Also compiles each shared sentence, so that an unused one still shows its own errors. */
function checkSharedSentences({ source, sentenceCompiler, reportError }: CompileContext): void {
  const references = new Set(listSentenceSources(source).map(({ value }) => value));
  for (const lesson of source.lessons) {
    for (const { value, location } of lesson.sentences) {
      sentenceCompiler.compileSentence(value, location);
      if (lesson.hasAllExercises && !(value.id && references.has(value.id))) {
        reportError(location, 'Unused sentence: nothing refers to its id');
      }
    }
  }
}

export function checkReferences(context: CompileContext): void {
  const { source, syllabus, reportError } = context;
  checkUniqueValues(context);
  checkGrammarIds(context);
  checkSharedSentences(context);
  for (const { synonyms, location } of source.words) {
    for (const id of synonyms.filter(synonymId => !syllabus.findWord(synonymId))) {
      reportError(location, `Unknown synonym id "${id}"`);
    }
  }
  for (const { icon, location } of [...source.units, ...source.phraseCategories]) {
    if (icon && !(icon in ioniconsGlyphMap && `${icon}-outline` in ioniconsGlyphMap)) {
      reportError(location, `Icon "${icon}" is not an Ionicons name with an -outline form`);
    }
  }
}
