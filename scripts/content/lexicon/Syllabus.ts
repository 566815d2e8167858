import type { BengaliString, Region } from '../../../src/domain/pack';
import type { CourseSource, LessonSource, WordSource } from '../source/types';

const RECOGNITION_ONLY_GRAMMAR_ID = 'tui';

export function getHeadword(word: WordSource, region: Region): BengaliString {
  const { script, romanization } =
    word.regionalVariant?.region === region ? word.regionalVariant : word;
  return { script, romanization };
}

/** Tells which lesson teaches each word and grammar point. A lesson index of Infinity is never. */
export class Syllabus {
  private readonly lessons: LessonSource[];
  private readonly wordsById = new Map<string, WordSource>();
  private readonly lessonIndexByGrammarId = new Map<string, number>();
  private readonly synonymIdsByWordId = new Map<string, Set<string>>();

  constructor({ lessons, words }: CourseSource) {
    this.lessons = lessons;
    for (const word of words) {
      if (!this.wordsById.has(word.id)) this.wordsById.set(word.id, word);
      this.synonymIdsByWordId.set(word.id, new Set());
    }
    for (const word of words) {
      for (const synonymId of word.synonyms.filter(id => this.wordsById.has(id))) {
        this.synonymIdsByWordId.get(word.id)?.add(synonymId);
        this.synonymIdsByWordId.get(synonymId)?.add(word.id);
      }
    }
    for (const { grammarIds, index } of lessons) {
      for (const id of grammarIds.filter(id => id !== RECOGNITION_ONLY_GRAMMAR_ID)) {
        this.lessonIndexByGrammarId.set(id, Math.min(index, this.getGrammarLessonIndex(id)));
      }
    }
  }

  findWord(wordId: string): WordSource | undefined {
    return this.wordsById.get(wordId);
  }

  getGrammarLessonIndex(grammarId: string): number {
    return this.lessonIndexByGrammarId.get(grammarId) ?? Infinity;
  }

  listSynonymIds(wordId: string): string[] {
    return [...(this.synonymIdsByWordId.get(wordId) ?? [])];
  }

  /** Such as "lesson 3.2 ask_for_water", or "no lesson". */
  describeLesson(lessonIndex: number): string {
    const lesson = this.lessons[lessonIndex];
    return lesson ? `lesson ${lesson.unitId}.${lesson.order} ${lesson.id}` : 'no lesson';
  }
}
