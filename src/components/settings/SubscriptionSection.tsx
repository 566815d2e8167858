import { SettingsLink, SettingsRow } from './SettingsRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectEntitlement, selectIsPremium } from '../../stores/selectors';
import { StoreNotice } from '../subscription/StoreNotice';
import { useStoreRequests } from '../subscription/useStoreRequests';
import { AppText } from '../ui/AppText';
import { DividedCard } from '../ui/Divider';
import { Section } from '../ui/Section';

function describePaidPeriod(expiresAt: string): string {
  const date = new Date(expiresAt).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return t('settings.paidThrough', { date });
}

export function SubscriptionSection() {
  const navigation = useAppNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const { expiresAt } = useAppSelector(selectEntitlement);
  const { activeRequest, noticeKind, requestRestore, requestManagement } = useStoreRequests();

  return (
    <Section title={t('settings.subscription')}>
      <DividedCard>
        <SettingsRow
          label={t('settings.status')}
          description={isPremium && expiresAt ? describePaidPeriod(expiresAt) : undefined}
        >
          <AppText variant="emphasis" color="accentForeground">
            {t(isPremium ? 'common.premium' : 'settings.free')}
          </AppText>
        </SettingsRow>
        {!isPremium && (
          <SettingsLink
            label={t('common.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <SettingsLink
          label={t('settings.restore')}
          isBusy={activeRequest === 'restore'}
          onPress={requestRestore}
        />
        <SettingsLink
          label={t('settings.manage')}
          isBusy={activeRequest === 'manage'}
          onPress={requestManagement}
        />
      </DividedCard>
      {noticeKind && <StoreNotice kind={noticeKind} />}
    </Section>
  );
}
