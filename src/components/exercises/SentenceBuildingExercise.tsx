import { useState } from 'react';
import { View } from 'react-native';

import { CheckButton } from './CheckButton';
import { describeMeaning } from './describeMeaning';
import { ExerciseLayout } from './ExerciseLayout';
import { EnglishPrompt, PromptCard } from './PromptCard';
import { TILE_HEIGHT, SentenceTile } from './SentenceTile';
import type { ExerciseProps, Feedback } from './types';
import { findTileMismatch, gradeSentenceBuilding } from '../../domain/questions/grading';
import type { SentenceBuildingQuestion } from '../../domain/questions/types';
import type { QuestionResult } from '../../domain/scoring';
import { t } from '../../i18n';
import { createStyles, GAP } from '../../theme';

const TILE_GAP = 8;
const TILES_PER_ROW = 4;

function buildFeedback(
  question: SentenceBuildingQuestion,
  tileIndexes: number[],
  { outcome }: QuestionResult,
): Feedback {
  const answers = [question.subject];
  const mismatch = findTileMismatch(question, tileIndexes);
  if (!mismatch) return { outcome, answers };

  const { index, selectedTile, expectedTile } = mismatch;
  const meanings = [selectedTile, expectedTile].flatMap(tile =>
    tile ? describeMeaning(tile) : [],
  );
  const highlightedIndex = question.placedTiles.length + index;
  return { outcome, answers, highlightedIndex, explanation: meanings.join(' ') };
}

export function SentenceBuildingExercise(props: ExerciseProps<SentenceBuildingQuestion>) {
  const { question, result, onSubmit, onContinue } = props;
  const { subject, placedTiles, bankTiles, answerTiles } = question;
  const styles = useStyles();
  const [tileIndexes, setTileIndexes] = useState<number[]>([]);

  const placeTile = (tileIndex: number) =>
    setTileIndexes(indexes => [...new Set([...indexes, tileIndex])]);
  const removeTile = (tileIndex: number) =>
    setTileIndexes(indexes => indexes.filter(index => index !== tileIndex));

  // Reserving the rows keeps the bank still while the sentence grows.
  const rowCount = placedTiles.length + answerTiles.length > TILES_PER_ROW ? 2 : 1;
  const minHeight = rowCount * (TILE_HEIGHT + TILE_GAP) + GAP;

  return (
    <ExerciseLayout
      title={t('exercises.sentenceBuilding.title')}
      actions={
        <CheckButton
          answer={tileIndexes.length > 0 ? tileIndexes : null}
          onCheck={indexes => onSubmit(gradeSentenceBuilding(question, indexes))}
        />
      }
      feedback={result && buildFeedback(question, tileIndexes, result)}
      onContinue={onContinue}
    >
      <PromptCard>
        <EnglishPrompt english={subject.english} />
      </PromptCard>
      <View
        role="group"
        aria-label={t('exercises.sentenceBuilding.sentence')}
        style={[styles.tiles, styles.sentence, { minHeight }]}
      >
        {placedTiles.map((tile, index) => (
          <SentenceTile key={`fixed-${index}`} tile={tile} state="fixed" />
        ))}
        {tileIndexes.map(tileIndex => {
          const tile = bankTiles[tileIndex];
          return (
            tile && (
              <SentenceTile
                key={tileIndex}
                tile={tile}
                state="placed"
                hint={t('exercises.sentenceBuilding.removeHint')}
                onPress={result ? undefined : () => removeTile(tileIndex)}
              />
            )
          );
        })}
      </View>
      <View
        role="group"
        aria-label={t('exercises.sentenceBuilding.bank')}
        style={[styles.tiles, styles.bank]}
      >
        {bankTiles.map((tile, tileIndex) => (
          <SentenceTile
            key={tileIndex}
            tile={tile}
            state={tileIndexes.includes(tileIndex) ? 'vacated' : 'bank'}
            hint={t('exercises.sentenceBuilding.placeHint')}
            onPress={result ? undefined : () => placeTile(tileIndex)}
          />
        ))}
      </View>
    </ExerciseLayout>
  );
}

const useStyles = createStyles(palette => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: TILE_GAP },
  sentence: {
    alignContent: 'flex-start',
    paddingTop: 6,
    paddingBottom: GAP,
    borderBottomWidth: 1,
    borderColor: palette.neutralBase,
  },
  bank: { justifyContent: 'center', marginTop: 6 },
}));
