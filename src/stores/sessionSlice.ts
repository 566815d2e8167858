import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PracticeTimer } from '../domain/practiceTime';
import type { Question } from '../domain/questions/types';
import type { QuestionResult } from '../domain/scoring';

export type SessionSource = { kind: 'lesson'; lessonId: string } | { kind: 'review' | 'drill' };

export type Milestone = 'courseComplete' | 'unitComplete' | 'dailyGoal';

export interface Session {
  id: number;
  source: SessionSource;
  /** An ended session stays in the store, so that the player can draw its closing transition. */
  phase: 'introduction' | 'questions' | 'summary' | 'discarded';
  questions: Question[];
  questionIndex: number;
  /** One for each question reached. The current question is answered once it has one. */
  results: QuestionResult[];
  isListeningSkipped: boolean;
  timer: PracticeTimer;
  wasGoalMetAtStart: boolean;
  milestones: Milestone[];
}

const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    setSession: (_, { payload }: PayloadAction<Session>) => payload,
    updateSession(session, { payload }: PayloadAction<Partial<Session>>) {
      if (session) Object.assign(session, payload);
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { setSession, updateSession } = sessionSlice.actions;
