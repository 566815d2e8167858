import type { Phrase } from '../../domain/pack';
import { useAppNavigation } from '../../hooks/useNavigation';
import { WordListItem } from '../words/WordListItem';

export function PhraseRow({ phrase }: { phrase: Phrase }) {
  const navigation = useAppNavigation();
  return (
    <WordListItem
      word={phrase}
      onPress={() => navigation.navigate('PhraseDetail', { phraseId: phrase.id })}
    />
  );
}
