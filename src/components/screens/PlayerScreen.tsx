import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { recordInteraction } from '../../stores/practiceTimer';
import { selectSession } from '../../stores/selectors';
import type { Session } from '../../stores/sessionSlice';
import { CurrentExercise } from '../exercises/CurrentExercise';
import { ExitConfirmation } from '../lesson/ExitConfirmation';
import { LessonIntroduction } from '../lesson/LessonIntroduction';
import { PlayerHeader } from '../lesson/PlayerHeader';
import { SessionSummary } from '../lesson/SessionSummary';
import { Screen } from '../ui/Screen';

/** The timer and the results change within a page, and must not redraw the whole player. */
function isSamePage(previous: Session | null, next: Session | null): boolean {
  // A discarded session keeps its last page through the closing transition.
  if (previous?.id === next?.id && next?.phase === 'discarded') return true;
  return (
    previous?.id === next?.id &&
    previous?.phase === next?.phase &&
    previous?.questionIndex === next?.questionIndex
  );
}

export function PlayerScreen() {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession, isSamePage);
  if (!session) return null;

  const { id, source, phase, questions, questionIndex } = session;
  if (phase === 'summary') {
    return (
      <Screen>
        <SessionSummary session={session} />
      </Screen>
    );
  }

  const question = questions[questionIndex];
  return (
    <Screen backdrop="plain" onTouchStart={() => dispatch(recordInteraction())}>
      <PlayerHeader questionCount={questions.length} />
      {phase === 'introduction' && source.kind === 'lesson' && (
        <LessonIntroduction lessonId={source.lessonId} />
      )}
      {phase === 'questions' && question && (
        <CurrentExercise
          key={`${id}-${questionIndex}`}
          question={question}
          questionIndex={questionIndex}
        />
      )}
      <ExitConfirmation kind={source.kind} />
    </Screen>
  );
}
