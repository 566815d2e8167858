import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../hooks/useNavigation';
import { useAppSelector, useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { Product } from '../../services/billing';
import { selectIsPremium } from '../../stores/selectors';
import { GAP } from '../../theme';
import { PlanSelector, PlansLoading } from '../subscription/PlanSelector';
import { StoreNotice } from '../subscription/StoreNotice';
import { useProducts } from '../subscription/useProducts';
import { useStoreRequests } from '../subscription/useStoreRequests';
import { AppText } from '../ui/AppText';
import { FeatureRow } from '../ui/FeatureRow';
import { RaisedButton } from '../ui/RaisedButton';
import { Screen, ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { TextButton } from '../ui/TextButton';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const unitCount = useCourse().units.length;
  const isPremium = useAppSelector(selectIsPremium);
  const isFocused = useIsFocused();
  const { products, reloadProducts } = useProducts();
  const { activeRequest, noticeKind, clearNotice, requestPurchase, requestRestore } =
    useStoreRequests();
  const [period, setPeriod] = useState<Product['period']>('year');
  const product = products?.find(candidate => candidate.period === period) ?? products?.[0];
  const isUnavailable = products?.length === 0;
  const shownNoticeKind = noticeKind ?? (isUnavailable ? 'unavailable' : null);

  // Premium can also arrive by itself: from a check, or when a pending purchase is approved.
  useEffect(() => {
    if (isPremium && isFocused) navigation.goBack();
  }, [isPremium, isFocused, navigation]);

  const retryLoading = () => {
    clearNotice();
    reloadProducts();
  };

  return (
    <Screen backdrop="alpona">
      <StackHeader action="close" />
      <ScreenBody>
        <View style={styles.pitch}>
          <View>
            <AppText variant="label" color="accentForeground">
              {t('paywall.label')}
            </AppText>
            <AppText role="heading" variant="display">
              {t('paywall.title')}
            </AppText>
          </View>
          <FeatureRow
            icon="school-outline"
            title={t('paywall.allUnits', { unitCount })}
            description={t('paywall.allUnitsDescription')}
          />
          <FeatureRow
            icon="infinite-outline"
            title={t('paywall.unlimited')}
            description={t('paywall.unlimitedDescription')}
          />
        </View>
        {products === null && <PlansLoading />}
        {products && product && (
          <PlanSelector
            products={products}
            selectedPeriod={product.period}
            isDisabled={activeRequest !== null}
            onSelect={setPeriod}
          />
        )}

        {shownNoticeKind && <StoreNotice kind={shownNoticeKind} />}
        {isUnavailable ? (
          <RaisedButton label={t('common.retry')} onPress={retryLoading} />
        ) : (
          <RaisedButton
            label={t(activeRequest === 'purchase' ? 'paywall.purchasing' : 'paywall.subscribe')}
            isBusy={activeRequest === 'purchase'}
            isDisabled={!product || activeRequest === 'restore' || noticeKind === 'pending'}
            onPress={() => product && requestPurchase(product.id)}
          />
        )}
        {product && (
          <AppText
            variant="caption"
            color="foregroundSecondary"
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {t(`paywall.${product.period}.terms`, { price: product.displayPrice })}
          </AppText>
        )}
        <View style={styles.links}>
          <TextButton
            label={t(activeRequest === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
            isDisabled={activeRequest !== null}
            onPress={requestRestore}
          />
          <TextButton
            label={t('paywall.terms')}
            onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
          />
          <TextButton
            label={t('paywall.privacy')}
            onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: GAP },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginVertical: -8,
  },
});
