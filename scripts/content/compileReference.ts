import { type FamilyTerm, type Letter, type Phrase, REGIONS } from '../../src/domain/pack';
import type { CompileContext } from './context';
import { getHeadword } from './lexicon/Syllabus';
import type { CourseSource } from './source/types';

export function compilePhrases({ source, sentenceCompiler, collector }: CompileContext): Phrase[] {
  return source.phraseCategories.flatMap(category =>
    category.phrases.flatMap(({ value: phrase, location }) => {
      const sentence = sentenceCompiler.compileSentence(phrase, location);
      if (!sentence) return [];
      const example = collector.addSpokenSentence(sentence, location);
      return { ...example, categoryId: category.id, note: phrase.note };
    }),
  );
}

export function compileFamilyTerms({ source, collector }: CompileContext): FamilyTerm[] {
  return source.familyTerms.map(({ value: term, location }) => ({
    ...term,
    hindu: { ...term.hindu, ...collector.addClip(term.hindu, location) },
    muslim: { ...term.muslim, ...collector.addClip(term.muslim, location) },
  }));
}

function containsGlyph(script: string, { group, glyph }: CourseSource['letters'][number]['value']) {
  if (group === 'digit') return true;
  const letter = group === 'vowelSign' ? glyph.replace(/^ক/, '') : glyph.replace('◌', '');
  // In NFC, ড় is ড followed by a nukta, which must not count as ড.
  return script.replaceAll(`${letter}\u09BC`, '').includes(letter);
}

export function compileLetters(context: CompileContext): Letter[] {
  const { source, syllabus, collector, reportError } = context;
  return source.letters.flatMap(({ value: letter, location }) => {
    const { word: wordId, ...fields } = letter;
    const word = syllabus.findWord(wordId);
    if (!word) {
      reportError(location, `Unknown word id "${wordId}"`);
      return [];
    }
    if (letter.group === 'digit' && word.partOfSpeech !== 'number') {
      reportError(location, `Word "${wordId}" is not a number`);
    }
    for (const { script } of REGIONS.map(region => getHeadword(word, region))) {
      if (containsGlyph(script, letter)) continue;
      reportError(location, `Word "${script}" does not contain "${letter.glyph}"`);
    }
    const text = { script: letter.glyph, romanization: letter.sound };
    return { ...fields, audioFile: collector.addClip(text, location).audioFile, wordId };
  });
}
