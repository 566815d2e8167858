import type { Haptics } from '../src/services/haptics';

export interface FakeHaptics extends Haptics {
  /** The `isCorrect` argument of each call. */
  readonly answers: boolean[];
}

export function createFakeHaptics(): FakeHaptics {
  const answers: boolean[] = [];
  return {
    answers,
    notifyAnswer(isCorrect) {
      answers.push(isCorrect);
    },
  };
}
