import type { WordStat } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { AppText } from '../ui/AppText';
import { WordListItem } from '../words/WordListItem';

export function DueWordListItem({ stat }: { stat: WordStat }) {
  const { wordId, wrong, seen } = stat;
  const navigation = useAppNavigation();
  const neverMissedLabel = t(seen === 0 ? 'review.added' : 'review.neverMissed');
  return (
    <WordListItem
      word={useCourse().getWord(wordId)}
      accessory={
        <AppText variant="caption" color={wrong > 0 ? 'error' : 'foregroundSecondary'}>
          {wrong > 0 ? t('review.missed', { wrong, seen }) : neverMissedLabel}
        </AppText>
      }
      onPress={() => navigation.navigate('WordDetail', { wordId })}
    />
  );
}
