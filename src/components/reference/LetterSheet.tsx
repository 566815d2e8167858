import type { Letter } from '../../domain/pack';
import { letterToUtterance } from '../../domain/questions/drillQuestions';
import { useAutoplay } from '../../hooks/useAutoplay';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { DividedCard } from '../ui/Divider';
import { NoteText } from '../ui/NoteText';
import { RaisedButton } from '../ui/RaisedButton';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SpokenHeadline } from '../words/WordHeadline';
import { WordListItem } from '../words/WordListItem';

export function LetterSheet({ letter, onDismiss }: { letter: Letter; onDismiss: () => void }) {
  const word = useCourse().getWord(letter.wordId);
  const utterance = letterToUtterance(letter);
  useAutoplay([utterance]);
  return (
    <Sheet onDismiss={onDismiss}>
      <SpokenHeadline text={utterance} />
      <NoteText>{letter.hint}</NoteText>
      <Section title={t('alphabet.example')}>
        <DividedCard>
          <WordListItem word={word} />
        </DividedCard>
      </Section>
      <RaisedButton label={t('common.done')} tone="neutral" onPress={onDismiss} />
    </Sheet>
  );
}
