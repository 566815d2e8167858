import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { CheckButton } from './CheckButton';
import { describeMeaning } from './describeMeaning';
import { DialogueBubble } from './DialogueBubble';
import { ExerciseLayout } from './ExerciseLayout';
import { findWrongOption, OptionList } from './OptionList';
import type { ExerciseProps, Feedback } from './types';
import { gradeDialogue } from '../../domain/questions/grading';
import type { DialogueQuestion, DialogueReply } from '../../domain/questions/types';
import { listDistinguishingWordIds } from '../../domain/questions/utterances';
import { useAutoplay } from '../../hooks/useAutoplay';
import { useIsMotionReduced } from '../../hooks/useMotion';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';
import { RaisedButton } from '../ui/RaisedButton';

function buildFeedback(
  question: DialogueQuestion,
  reply: DialogueReply,
  checkedIndex: number,
): Feedback {
  const wrongOption = findWrongOption(reply, checkedIndex);
  return {
    outcome: wrongOption ? 'wrong' : 'correct',
    answers: question.lines.slice(reply.lineIndex, reply.lineIndex + 1),
    explanation: wrongOption && describeMeaning(wrongOption),
  };
}

export function DialogueExercise({
  question,
  onSubmit,
  onContinue,
}: ExerciseProps<DialogueQuestion>) {
  const { lines, replies } = question;
  const course = useCourse();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const [replyIndex, setReplyIndex] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);

  // Past the last reply there is no `reply`, and the closing lines are on display.
  const reply = replies[replyIndex];
  const checkedIndex = checkedIndexes[replyIndex];
  const isChecked = checkedIndex !== undefined;
  const visibleLines = lines.slice(0, reply?.lineIndex);
  const firstNewLineIndex = (replies[replyIndex - 1]?.lineIndex ?? -1) + 1;
  const withheldWordIds = reply && !isChecked ? listDistinguishingWordIds(reply, course) : [];
  useAutoplay(visibleLines.slice(firstNewLineIndex));

  const checkReply = (optionIndex: number) => {
    if (isChecked) return;
    const optionIndexes = [...checkedIndexes, optionIndex];
    setCheckedIndexes(optionIndexes);
    if (optionIndexes.length === replies.length) onSubmit(gradeDialogue(question, optionIndexes));
  };

  const continueDialogue = () => {
    if (reply?.lineIndex === lines.length - 1) return onContinue();
    setSelectedIndex(null);
    setReplyIndex(replyIndex + 1);
  };

  const scrollToNewLine = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });

  return (
    <ExerciseLayout
      label={question.setting}
      title={t(reply ? 'exercises.dialogue.title' : 'exercises.dialogue.finished')}
      actions={
        reply ? (
          <CheckButton answer={selectedIndex} onCheck={checkReply} />
        ) : (
          <RaisedButton label={t('common.continue')} onPress={onContinue} />
        )
      }
      feedback={reply && isChecked ? buildFeedback(question, reply, checkedIndex) : undefined}
      onContinue={continueDialogue}
      scrollRef={scrollRef}
    >
      {visibleLines.map((line, index) => (
        <DialogueBubble
          key={index}
          line={line}
          withheldWordIds={withheldWordIds}
          onLayout={replyIndex > 0 && index === firstNewLineIndex ? scrollToNewLine : undefined}
        />
      ))}
      {reply && (
        <>
          <Notice icon="chatbubble-ellipses-outline" title={reply.intent} />
          <OptionList
            key={replyIndex}
            options={reply.options}
            language="bengali"
            answerIndex={reply.answerIndex}
            selectedIndex={selectedIndex}
            isGraded={isChecked}
            onSelect={setSelectedIndex}
          />
        </>
      )}
    </ExerciseLayout>
  );
}
