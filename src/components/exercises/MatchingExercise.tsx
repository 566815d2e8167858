import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerOption, type OptionState } from './AnswerOption';
import { CheckButton } from './CheckButton';
import { ExerciseLayout } from './ExerciseLayout';
import type { ExerciseProps } from './types';
import { gradeMatching } from '../../domain/questions/grading';
import type { MatchingItem, MatchingQuestion } from '../../domain/questions/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { autoplayTexts } from '../../stores/speech';
import { GAP } from '../../theme';

type Side = 'bengali' | 'english';

/** The word id that is selected on each side. With both, the pair is a mismatch on display. */
type Selection = Partial<Record<Side, string>>;

export function MatchingExercise(props: ExerciseProps<MatchingQuestion>) {
  const { question, result, onSubmit, onContinue } = props;
  const { bengaliItems, englishItems } = question;
  const dispatch = useAppDispatch();
  const [selection, setSelection] = useState<Selection>({});
  const [matchedWordIds, setMatchedWordIds] = useState<string[]>([]);
  const [mismatchedWordIds, setMismatchedWordIds] = useState<string[]>([]);

  const isMismatchShown = selection.bengali !== undefined && selection.english !== undefined;
  const pairCounts = { matchedCount: matchedWordIds.length, pairCount: bengaliItems.length };
  useAnnouncement(isMismatchShown ? t('exercises.matching.mismatch') : null);
  useAnnouncement(matchedWordIds.length > 0 ? t('exercises.matching.progress', pairCounts) : null);

  const selectItem = (side: Side, item: MatchingItem) => {
    if (side === 'bengali') void dispatch(autoplayTexts([item]));
    const nextSelection: Selection = { ...(isMismatchShown ? {} : selection), [side]: item.wordId };
    const { bengali, english } = nextSelection;
    const isMatch = bengali === english;
    setSelection(isMatch ? {} : nextSelection);
    if (isMatch) setMatchedWordIds([...matchedWordIds, item.wordId]);
    else if (bengali && english) setMismatchedWordIds([...mismatchedWordIds, bengali]);
  };

  const getItemState = (side: Side, { wordId }: MatchingItem): OptionState => {
    if (matchedWordIds.includes(wordId)) return 'correct';
    if (selection[side] !== wordId) return 'neutral';
    return isMismatchShown ? 'wrong' : 'selected';
  };

  const renderItem = (side: Side, item: MatchingItem) => {
    const state = getItemState(side, item);
    return (
      <AnswerOption
        option={item}
        language={side}
        state={state}
        isChecked={state === 'selected' || state === 'correct'}
        isDisabled={state === 'correct'}
        onPress={() => selectItem(side, item)}
      />
    );
  };

  return (
    <ExerciseLayout
      title={t('exercises.matching.title')}
      actions={
        <CheckButton
          answer={matchedWordIds.length === bengaliItems.length ? mismatchedWordIds : null}
          onCheck={wordIds => onSubmit(gradeMatching(question, wordIds))}
        />
      }
      feedback={
        result && {
          outcome: result.outcome,
          answers: bengaliItems.filter(item => result.wrongWordIds.includes(item.wordId)),
          explanation: t(
            result.outcome === 'correct' ? 'feedback.allMatched' : 'feedback.mismatched',
          ),
        }
      }
      onContinue={onContinue}
    >
      {bengaliItems.map((bengaliItem, index) => {
        const englishItem = englishItems[index];
        return (
          <View key={bengaliItem.wordId} style={styles.row}>
            {renderItem('bengali', bengaliItem)}
            {englishItem && renderItem('english', englishItem)}
          </View>
        );
      })}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GAP } });
