import type { Phrase } from '../../domain/pack';
import { useAppNavigation } from '../../hooks/useNavigation';
import { WordRow } from '../words/WordRow';

export function PhraseRow({ phrase }: { phrase: Phrase }) {
  const navigation = useAppNavigation();
  return (
    <WordRow
      word={phrase}
      onPress={() => navigation.navigate('PhraseDetail', { phraseId: phrase.id })}
    />
  );
}
