import type { WordStat } from '../../domain/records';
import { useSelectorOutsideSession } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectDueStatsByDifficulty, selectRemainingReviewItems } from '../../stores/selectors';
import { DueWordListItem } from '../review/DueWordListItem';
import { NothingDue } from '../review/NothingDue';
import { ReviewOverview } from '../review/ReviewOverview';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/StackHeader';

const renderStat = ({ item }: { item: WordStat }) => <DueWordListItem stat={item} />;

export function ReviewScreen() {
  const dueStats = useSelectorOutsideSession(selectDueStatsByDifficulty);
  const remainingItemCount = useSelectorOutsideSession(selectRemainingReviewItems);
  return (
    <Screen>
      <TabHeader title={t('tabs.Review')} />
      {dueStats.length === 0 ? (
        <NothingDue isCapReached={remainingItemCount === 0} />
      ) : (
        <RowList
          data={dueStats}
          renderItem={renderStat}
          ListHeaderComponent={
            <ReviewOverview
              dueWordCount={dueStats.length}
              remainingItemCount={remainingItemCount}
            />
          }
        />
      )}
    </Screen>
  );
}
