import { View } from 'react-native';

import { findWordIndexes } from '../../domain/sentences';
import { isUnitAccessible } from '../../domain/unlocking';
import { useAutoplay } from '../../hooks/useAutoplay';
import type { ScreenProps } from '../../hooks/useNavigation';
import { useAppSelector, useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectIsPremium } from '../../stores/selectors';
import { createStyles, GAP } from '../../theme';
import { DividedCard } from '../ui/Divider';
import { NoteText } from '../ui/NoteText';
import { Screen, ScreenBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';
import { Sentence } from '../words/Sentence';
import { VerbTableSection } from '../words/VerbTableSection';
import { WordHeadline } from '../words/WordHeadline';
import { WordListItem } from '../words/WordListItem';
import { WordProgress } from '../words/WordProgress';

export function WordDetailScreen({ route }: ScreenProps<'WordDetail'>) {
  const styles = useStyles();
  const course = useCourse();
  const word = course.getWord(route.params.wordId);
  const variant = word.regionalVariant;
  const isAccessible = isUnitAccessible(
    course.getUnit(word.unitId),
    useAppSelector(selectIsPremium),
  );
  useAutoplay([word]);

  return (
    <Screen>
      <StackHeader />
      <ScreenBody>
        <WordHeadline word={word} isAccessible={isAccessible} />
        {variant && (
          <DividedCard>
            <WordListItem
              word={{
                ...variant,
                english: t('wordDetail.usualIn', { region: t(`regions.${variant.region}.name`) }),
              }}
            />
          </DividedCard>
        )}
        <Section title={t('wordDetail.examples')}>
          {word.exampleIds.map(course.getExample).map(example => (
            <View key={example.id} style={styles.example}>
              <Sentence
                sentence={example}
                highlightedIndexes={findWordIndexes(example.tokenIds, word.id, course)}
              />
            </View>
          ))}
        </Section>
        <Section title={t('wordDetail.usage')}>
          <NoteText>{word.usageNote}</NoteText>
        </Section>
        <Section title={t('wordDetail.culture')}>
          <NoteText>{word.culturalNote}</NoteText>
        </Section>
        {word.verbTableId !== undefined && (
          <VerbTableSection word={word} table={course.getVerbTable(word.verbTableId)} />
        )}
        <WordProgress wordId={word.id} isAccessible={isAccessible} />
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createStyles(palette => ({
  example: { paddingLeft: GAP, borderLeftWidth: 3, borderColor: palette.accent },
}));
