import { getOtherRegion, type Exercise, type Pack, type Region } from '../domain/pack';
import { memoize } from './memoize';

interface Regional {
  regionalVariant?: { region: Region };
}

/** Puts the fields of `region` on `entry`, and those of the other region in `regionalVariant`. */
function resolveEntry<Entry extends Regional>(entry: Entry, region: Region): Entry {
  if (entry.regionalVariant?.region !== region) return entry;

  const { regionalVariant, ...baseFields } = entry;
  const { region: variantRegion, ...variantFields } = regionalVariant;
  return {
    ...entry,
    // The only optional regional field; the base form's table must not carry over.
    verbTableId: undefined,
    ...variantFields,
    regionalVariant: { ...baseFields, region: getOtherRegion(variantRegion) },
  };
}

function resolveExercise(exercise: Exercise, region: Region): Exercise {
  switch (exercise.type) {
    case 'dialogue':
      return {
        ...exercise,
        dialogueTurns: exercise.dialogueTurns.map(turn => resolveEntry(turn, region)),
      };
    case 'sentenceBuilding':
    case 'fillBlank':
      return resolveEntry(exercise, region);
    default:
      return exercise;
  }
}

/** Returns getters for the sections that differ by region. Each is resolved on first use. */
export function resolveRegion(pack: Pack, region: Region) {
  return {
    listWords: memoize(() => pack.words.map(word => resolveEntry(word, region))),
    listExamples: memoize(() => pack.examples.map(example => resolveEntry(example, region))),
    listPhrases: memoize(() => pack.phrases.map(phrase => resolveEntry(phrase, region))),
    listExercises: memoize(() => pack.exercises.map(exercise => resolveExercise(exercise, region))),
  };
}
