import type { ScreenProps } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { PhraseRow } from '../reference/PhraseRow';
import { AppText } from '../ui/AppText';
import { DividedCard } from '../ui/Divider';
import { Screen, ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function PhraseCategoryScreen({ route }: ScreenProps<'PhraseCategory'>) {
  const { categoryId } = route.params;
  const course = useCourse();
  return (
    <Screen>
      <StackHeader title={course.getPhraseCategory(categoryId).title} />
      <ScreenBody>
        <AppText color="foregroundSecondary">{t('phrases.hint')}</AppText>
        <DividedCard>
          {course.listCategoryPhrases(categoryId).map(phrase => (
            <PhraseRow key={phrase.id} phrase={phrase} />
          ))}
        </DividedCard>
      </ScreenBody>
    </Screen>
  );
}
