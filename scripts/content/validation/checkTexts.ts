import type { BengaliString } from '../../../src/domain/pack';
import type { CompileContext } from '../context';
import type { SourceLocation } from '../errors';
import type { CourseSource, Located } from '../source/types';
import { findNoteErrors, findSchemeErrors, findTextErrors } from './romanization';

/** Lists every script and romanization pair that the source spells out. */
export function listSourceTexts(source: CourseSource): Located<BengaliString>[] {
  const locateAll = (texts: (BengaliString | undefined)[], location: SourceLocation) =>
    texts.flatMap(value => (value?.script ? { value, location } : []));
  return [
    ...source.units.flatMap(unit => locateAll([unit.bengaliTitle], unit.location)),
    ...source.words.flatMap(word => [
      ...locateAll([word, word.regionalVariant], word.location),
      ...word.forms,
    ]),
    ...source.glossaryForms,
    ...[...source.names, ...source.glossaryEntries].flatMap(({ value, location }) =>
      locateAll([value, ...(value.forms ?? [])], location),
    ),
    ...source.familyTerms.flatMap(({ value, location }) =>
      locateAll([value.hindu, value.muslim], location),
    ),
  ];
}

/** Checks every romanization and note of the source. */
export function checkTexts({ source, reportError }: CompileContext): void {
  function checkNotes(notes: Record<string, string | undefined>, location: SourceLocation) {
    for (const [key, note = ''] of Object.entries(notes)) {
      findNoteErrors(note).forEach(cause => reportError(location, `${key}: ${cause}`));
    }
  }

  for (const { value, location } of listSourceTexts(source)) {
    findTextErrors(value).forEach(cause => reportError(location, cause));
  }
  for (const { usageNote, culturalNote, location } of source.words) {
    checkNotes({ usageNote, culturalNote }, location);
    if (usageNote && usageNote === culturalNote) {
      reportError(location, 'usageNote and culturalNote are identical');
    }
  }
  for (const { tip, location } of source.lessons) {
    checkNotes({ 'tip.text': tip.text }, location);
  }
  const phrases = source.phraseCategories.flatMap(category => category.phrases);
  for (const { value, location } of [...phrases, ...source.familyTerms]) {
    checkNotes({ note: value.note }, location);
  }
  for (const { value, location } of source.letters) {
    checkNotes({ hint: value.hint }, location);
    findSchemeErrors(value.sound.split(' ')).forEach(cause => reportError(location, cause));
  }
}
