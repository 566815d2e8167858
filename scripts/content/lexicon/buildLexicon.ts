import {
  getOtherRegion,
  type BengaliString,
  type Region,
  type Word,
} from '../../../src/domain/pack';
import type { ReportError, SourceLocation } from '../errors';
import { type createMorphology, inflectNominal } from '../morphology';
import type { CourseSource, FormSource } from '../source/types';
import { deriveReadings, Lexicon, type Reading } from './Lexicon';

export type Morphology = ReturnType<typeof createMorphology>;

type Owner = Pick<Reading, 'kind' | 'wordId' | 'english' | 'region'>;

/** A phrase such as কেমন আছেন? is indexed without its final punctuation. */
function trimPunctuation({ script, romanization }: BengaliString): BengaliString {
  const finalPunctuation = /[।?!.]+$/;
  return {
    script: script.replace(finalPunctuation, ''),
    romanization: romanization.replace(finalPunctuation, ''),
  };
}

export function buildLexicon(
  source: CourseSource,
  morphology: Morphology,
  reportError: ReportError,
): Lexicon {
  const lexicon = new Lexicon();

  function addHeadword(
    text: BengaliString,
    partOfSpeech: Word['partOfSpeech'] | undefined,
    owner: Owner,
    location: SourceLocation,
  ) {
    const headword: Reading = {
      ...owner,
      ...trimPunctuation(text),
      origin: 'headword',
      file: location.file,
      grammarIds: [],
    };
    lexicon.addReading(headword);
    if (!partOfSpeech) return;
    try {
      deriveReadings(headword, 'generated', token =>
        partOfSpeech === 'verb'
          ? morphology.conjugateVerb(token)
          : inflectNominal(token, partOfSpeech),
      ).forEach(reading => lexicon.addReading(reading));
    } catch (error) {
      reportError(location, error instanceof Error ? error.message : String(error));
    }
  }

  function addForm(form: FormSource, owner: Owner, location: SourceLocation) {
    lexicon.addReading({
      ...owner,
      ...trimPunctuation(form),
      origin: 'listed',
      file: location.file,
      english: form.english ?? owner.english,
      region: form.region ?? owner.region,
      grammarIds: [form.grammar ?? []].flat(),
    });
  }

  for (const word of source.words) {
    const { regionalVariant, partOfSpeech, location } = word;
    const createOwner = (region?: Region): Owner => ({ kind: 'word', wordId: word.id, region });
    const baseRegion = regionalVariant && getOtherRegion(regionalVariant.region);
    addHeadword(word, partOfSpeech, createOwner(baseRegion), location);
    if (regionalVariant) {
      addHeadword(regionalVariant, partOfSpeech, createOwner(regionalVariant.region), location);
    }
    word.forms.forEach(form => addForm(form.value, createOwner(), location));
  }

  for (const { value: form, location } of source.glossaryForms) {
    if (lexicon.listWordReadings(form.word).length === 0) {
      reportError(location, `Unknown word id "${form.word}"`);
      continue;
    }
    addForm(form, { kind: 'word', wordId: form.word }, location);
  }

  for (const { value: name, location } of source.names) {
    const owner: Owner = { kind: 'name', english: name.english };
    addHeadword(name, 'noun', owner, location);
    name.forms?.forEach(form => addForm(form, owner, location));
  }

  for (const { value: entry, location } of source.glossaryEntries) {
    const owner: Owner = { kind: 'glossary', english: entry.english, region: entry.region };
    addHeadword(entry, entry.partOfSpeech, owner, location);
    entry.forms?.forEach(form => addForm(form, owner, location));
  }

  return lexicon;
}
