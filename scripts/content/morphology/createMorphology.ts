import type { BengaliString, VerbTable } from '../../../src/domain/pack';
import { buildParadigm, type Paradigm } from './paradigm';
import { derivePrefixedStems, deriveStems } from './stemClasses';
import type { InflectedForm } from './types';
import { listParadigmForms, listVerbalNounForms } from './verbForms';
import { type DefectiveVerb, parseVerbsSource } from './verbsSource';
import { buildTableTenses } from './verbTable';

export interface Morphology {
  /** Returns the single-token forms of `lemma`, once for each reading, without the lemma. */
  conjugateVerb(lemma: BengaliString): InflectedForm[];
  buildVerbTable(lemma: BengaliString): VerbTable;
}

/** Throws if `lemma` is listed with another romanization, which would select wrong stems. */
function findEntry<Entry extends { verb: BengaliString }>(entries: Entry[], lemma: BengaliString) {
  const entry = entries.find(({ verb }) => verb.script === lemma.script);
  if (entry && entry.verb.romanization !== lemma.romanization) {
    throw new Error(
      `Verb lemma "${lemma.script}" is romanized "${lemma.romanization}", but ` +
        `content/verbs.yaml has "${entry.verb.romanization}"`,
    );
  }
  return entry;
}

function buildDefectiveParadigm({ forms }: DefectiveVerb): Paradigm {
  return { finite: forms, nonFinite: {} };
}

/** The present of a defective verb is learned with the word, so it does not require `present`. */
function listDefectiveForms(entry: DefectiveVerb): InflectedForm[] {
  return listParadigmForms(buildDefectiveParadigm(entry))
    .filter(form => form.script !== entry.verb.script)
    .map(form => ({ ...form, grammarIds: form.grammarIds.filter(id => id !== 'present') }));
}

/** `verbsSource` is the parsed content/verbs.yaml. */
export function createMorphology(verbsSource: unknown): Morphology {
  const { irregular, defective, omittedSpellings } = parseVerbsSource(verbsSource);
  const buildFullParadigm = (lemma: BengaliString) => {
    const entry = findEntry(irregular, lemma);
    const stems = entry?.prefix ? derivePrefixedStems(lemma, entry.prefix) : deriveStems(lemma);
    return buildParadigm(stems, entry);
  };

  return {
    conjugateVerb(lemma) {
      const defectiveVerb = findEntry(defective, lemma);
      if (defectiveVerb) return listDefectiveForms(defectiveVerb);
      const forms = [...listParadigmForms(buildFullParadigm(lemma)), ...listVerbalNounForms(lemma)];
      return forms.filter(form => !omittedSpellings.includes(form.script));
    },

    buildVerbTable(lemma) {
      const defectiveVerb = findEntry(defective, lemma);
      const tenses = defectiveVerb
        ? buildTableTenses(buildDefectiveParadigm(defectiveVerb), defectiveVerb)
        : buildTableTenses(buildFullParadigm(lemma));
      return { id: lemma.romanization, tenses };
    },
  };
}
