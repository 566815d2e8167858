import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseLayout } from './ExerciseLayout';
import { BengaliPrompt } from './PromptCard';
import { SwipeableCard } from './SwipeableCard';
import type { ExerciseProps } from './types';
import { gradeFlashcard } from '../../domain/questions/grading';
import type { FlashcardQuestion } from '../../domain/questions/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAutoplay } from '../../hooks/useAutoplay';
import { useScreenSize } from '../../hooks/useScreenSize';
import { t } from '../../i18n';
import { GAP } from '../../theme';
import { CornerAlpona } from '../ui/Alpona';
import { AppText } from '../ui/AppText';
import { AudioControls } from '../ui/AudioButton';
import { Card } from '../ui/Card';
import { FlatPressable } from '../ui/FlatPressable';
import { RaisedButton } from '../ui/RaisedButton';

export function FlashcardExercise(props: ExerciseProps<FlashcardQuestion>) {
  const { question, result, onSubmit, onContinue } = props;
  const { subject, frontLanguage } = question;
  const [flipCount, setFlipCount] = useState(0);
  const { height, isShort } = useScreenSize();
  const minHeight = Math.min(500, height * 0.54);

  const isRevealed = flipCount > 0;
  const isFrontShown = flipCount % 2 === 0;
  const isBengaliShown = isFrontShown === (frontLanguage === 'bengali');
  useAutoplay(isBengaliShown ? [subject] : []);
  useAnnouncement(isFrontShown ? null : subject[isBengaliShown ? 'romanization' : 'english']);

  const flipCard = () => setFlipCount(flipCount + 1);
  const submitGrade = (isKnown: boolean) => onSubmit(gradeFlashcard(question, isKnown));

  return (
    <ExerciseLayout
      title={t(`exercises.flashcard.${frontLanguage}`)}
      actions={
        isRevealed ? (
          <View style={styles.grades}>
            <RaisedButton
              label={t('exercises.flashcard.unknown')}
              tone="error"
              onPress={() => submitGrade(false)}
              style={styles.grade}
            />
            <RaisedButton
              label={t('exercises.flashcard.known')}
              tone="success"
              onPress={() => submitGrade(true)}
              style={styles.grade}
            />
          </View>
        ) : (
          <RaisedButton label={t('exercises.flashcard.flip')} onPress={flipCard} />
        )
      }
      feedback={
        result && {
          outcome: result.outcome,
          title: t(result.outcome === 'correct' ? 'feedback.known' : 'feedback.unknown'),
          answers: [subject],
        }
      }
      onContinue={onContinue}
    >
      <SwipeableCard
        key={flipCount}
        isFlipping={isRevealed}
        isSwipeable={isRevealed && !result}
        onSwipe={submitGrade}
      >
        <Card style={[styles.card, { minHeight }]}>
          <CornerAlpona size={isShort ? 96 : 150} />
          <FlatPressable
            accessibilityHint={t('exercises.flashcard.flip')}
            onPress={flipCard}
            style={styles.text}
          >
            {isBengaliShown ? (
              <BengaliPrompt text={subject} isRevealed={isRevealed} />
            ) : (
              <AppText variant="display" isCentered>
                {subject.english}
              </AppText>
            )}
          </FlatPressable>
          {isBengaliShown && <AudioControls text={subject} />}
        </Card>
      </SwipeableCard>
      {!result && (
        <AppText variant="caption" color="foregroundSecondary" isCentered>
          {t(isRevealed ? 'exercises.flashcard.swipeHint' : 'exercises.flashcard.flipHint')}
        </AppText>
      )}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 24, gap: GAP },
  text: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  grades: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  grade: { flexGrow: 1, minWidth: '45%' },
});
