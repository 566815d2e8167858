import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '../../domain/pack';
import { useAppNavigation } from '../../hooks/useNavigation';
import { t } from '../../i18n';
import { GAP, RADIUS } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, IconTile, resolveContentIcon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { RaisedSurface } from '../ui/RaisedSurface';

const TILE_COLORS = {
  completed: { background: 'successContainer', color: 'success' },
  current: { background: 'accent', color: 'onAccent' },
  upcoming: { background: 'controlBackground', color: 'foregroundSecondary' },
} as const;

interface UnitCardProps {
  unit: Unit;
  completedCount: number;
  lessonCount: number;
  isCurrent: boolean;
  isAccessible: boolean;
}

export const UnitCard = memo(function UnitCard(props: UnitCardProps) {
  const { unit, completedCount, lessonCount, isCurrent, isAccessible } = props;
  const navigation = useAppNavigation();
  const isCompleted = completedCount === lessonCount;
  const unfinishedState = isCurrent ? 'current' : 'upcoming';
  const label = t('learn.unitLabel', {
    order: unit.order,
    title: unit.title,
    completedCount,
    lessonCount,
  });

  const openUnit = () => {
    if (isAccessible) navigation.navigate('UnitDetail', { unitId: unit.id });
    else navigation.navigate('Paywall');
  };

  return (
    <RaisedSurface
      aria-label={isAccessible ? label : `${label}, ${t('common.premium')}`}
      onPress={openUnit}
      tone={isCurrent ? 'current' : 'neutral'}
      radius={RADIUS.card}
      contentStyle={styles.content}
    >
      <IconTile
        name={resolveContentIcon(unit.icon)}
        {...TILE_COLORS[isCompleted ? 'completed' : unfinishedState]}
      />
      <View style={styles.text}>
        <AppText variant="label" color="foregroundSecondary">
          {t('common.unit', { order: unit.order })}
        </AppText>
        <AppText variant="heading">{unit.title}</AppText>
        <View style={styles.progress}>
          <ProgressBar
            progress={completedCount / lessonCount}
            color={isCompleted ? 'success' : 'accent'}
          />
          <AppText variant="caption" color="foregroundSecondary">
            {completedCount}/{lessonCount}
          </AppText>
        </View>
      </View>
      {!isAccessible && <Icon name="lock-closed" size={18} color="accentForeground" />}
      {isAccessible && isCompleted && <Icon name="checkmark-circle" size={22} color="success" />}
      {isAccessible && !isCompleted && <Icon name="chevron-forward" size={18} />}
    </RaisedSurface>
  );
});

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 9,
  },
  text: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
