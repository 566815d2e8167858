import { ActivityIndicator, View } from 'react-native';

import { calculateSavingPercent } from '../../domain/entitlement';
import { t } from '../../i18n';
import type { Product } from '../../services/billing';
import { createStyles, GAP, RADIUS, usePalette } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RaisedSurface } from '../ui/RaisedSurface';

interface PlanSelectorProps {
  products: Product[];
  selectedPeriod: Product['period'];
  isDisabled: boolean;
  onSelect: (period: Product['period']) => void;
}

export function PlanSelector({
  products,
  selectedPeriod,
  isDisabled,
  onSelect,
}: PlanSelectorProps) {
  const styles = useStyles();
  const yearly = products.find(product => product.period === 'year');
  const monthly = products.find(product => product.period === 'month');
  const savingPercent = yearly && monthly ? calculateSavingPercent(monthly.price, yearly.price) : 0;

  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
      {[yearly, monthly].map(product => {
        if (!product) return null;
        const isSelected = product.period === selectedPeriod;
        return (
          <RaisedSurface
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(product.period)}
            tone={isSelected ? 'selected' : 'neutral'}
            radius={RADIUS.button}
            style={styles.plan}
            contentStyle={styles.planContent}
          >
            <View style={styles.planName}>
              {isSelected && <Icon name="checkmark-circle" size={15} color="accentForeground" />}
              <AppText variant="label" color="accentForeground">
                {t(`paywall.${product.period}.name`)}
              </AppText>
            </View>
            <AppText variant="title" isCentered style={styles.price}>
              {product.displayPrice}
            </AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {t(`paywall.${product.period}.unit`)}
            </AppText>
            {product === yearly && savingPercent > 0 && (
              <View style={styles.saving}>
                <AppText
                  variant="emphasis"
                  color="onAccent"
                  maxFontSizeMultiplier={1.3}
                  style={styles.savingText}
                >
                  {t('paywall.saving', { savingPercent })}
                </AppText>
              </View>
            )}
          </RaisedSurface>
        );
      })}
    </View>
  );
}

export function PlansLoading() {
  const styles = useStyles();
  return (
    <Card aria-busy style={styles.loading}>
      <ActivityIndicator color={usePalette().accentForeground} />
      <AppText variant="caption" color="foregroundSecondary">
        {t('paywall.loading')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(palette => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginTop: GAP },
  plan: { flexGrow: 1, minWidth: '45%' },
  planContent: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingTop: 20,
    paddingBottom: GAP,
  },
  planName: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  price: { fontSize: 28, lineHeight: 36 },
  saving: {
    position: 'absolute',
    top: -12,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
  savingText: { fontSize: 13, lineHeight: 19 },
  loading: {
    minHeight: 109,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: GAP,
  },
}));
