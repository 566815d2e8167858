import type { BengaliString, SpokenText } from '../pack';

/** A word, sentence or letter with its meaning. Only a sentence has `tokenIds`. */
export interface Utterance extends SpokenText {
  english: string;
  tokenIds?: string[];
}

/** A tile or a gap option. */
export interface Tile extends BengaliString {
  english: string;
  inflection?: string;
}

export interface FlashcardQuestion {
  type: 'flashcard';
  wordIds: string[];
  subject: Utterance;
  frontLanguage: 'bengali' | 'english';
}

export interface ChoiceQuestion {
  type: 'multipleChoice' | 'listening';
  wordIds: string[];
  subject: Utterance;
  options: Utterance[];
  answerIndex: number;
  /** The reading drill shows script and offers romanizations. */
  optionLanguage: 'english' | 'bengali' | 'romanization';
}

export interface SentenceBuildingQuestion {
  type: 'sentenceBuilding';
  wordIds: string[];
  subject: Utterance;
  placedTiles: Tile[];
  bankTiles: Tile[];
  /** The tiles that must follow `placedTiles`. */
  answerTiles: Tile[];
}

export interface FillBlankQuestion {
  type: 'fillBlank';
  wordIds: string[];
  subject: Utterance;
  gapIndex: number;
  options: Tile[];
  answerIndex: number;
}

export interface MatchingItem extends Utterance {
  wordId: string;
}

export interface MatchingQuestion {
  type: 'matching';
  bengaliItems: MatchingItem[];
  englishItems: MatchingItem[];
}

export interface DialogueReply {
  /** The index of this reply in `lines`. */
  lineIndex: number;
  intent: string;
  wordIds: string[];
  options: Utterance[];
  answerIndex: number;
}

export interface DialogueLine extends Utterance {
  speaker: string;
  isLearner: boolean;
}

export interface DialogueQuestion {
  type: 'dialogue';
  setting: string;
  lines: DialogueLine[];
  replies: DialogueReply[];
}

/** One item of a session, with ids resolved and options shuffled. */
export type Question =
  | FlashcardQuestion
  | ChoiceQuestion
  | SentenceBuildingQuestion
  | FillBlankQuestion
  | MatchingQuestion
  | DialogueQuestion;
