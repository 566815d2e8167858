import type { BengaliString } from '../../../src/domain/pack';

export interface InflectedForm extends BengaliString {
  /** Ids from content/course.yaml. The form may be graded once all of them are taught. */
  grammarIds: string[];
  /** Learner-facing description, such as "future" or "plural". */
  inflection: string;
  /** The subject that a finite verb form agrees with, as learners read it. */
  pronoun?: string;
}
