import { useState } from 'react';

import { FAMILY_GROUPS, type FamilyTerm } from '../../domain/pack';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { FamilyTermRow } from '../reference/FamilyTermRow';
import { AppText } from '../ui/AppText';
import { ChipSelector } from '../ui/ChipSelector';
import { DividedCard } from '../ui/Divider';
import { Screen, ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function FamilyTermsScreen() {
  const [group, setGroup] = useState<FamilyTerm['group']>('close');
  const terms = useCourse()
    .listFamilyTerms()
    .filter(term => term.group === group);
  return (
    <Screen>
      <StackHeader title={t('family.title')} />
      <ScreenBody>
        <AppText color="foregroundSecondary">{t('family.hint')}</AppText>
        <ChipSelector
          label={t('family.groupFilter')}
          values={FAMILY_GROUPS}
          selectedValue={group}
          getLabel={value => t(`family.groups.${value}`)}
          onSelect={setGroup}
        />
        <DividedCard>
          {terms.map(term => (
            <FamilyTermRow key={term.id} term={term} />
          ))}
        </DividedCard>
      </ScreenBody>
    </Screen>
  );
}
