import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GAP, RADIUS } from '../../theme';
import { FeatureText } from '../ui/FeatureRow';
import { Icon } from '../ui/Icon';
import { RaisedSurface } from '../ui/RaisedSurface';

interface ChoiceCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function ChoiceCard({ title, description, isSelected, onPress, children }: ChoiceCardProps) {
  return (
    <RaisedSurface
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      tone={isSelected ? 'selected' : 'neutral'}
      radius={RADIUS.button}
      contentStyle={styles.content}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentForeground' : 'foregroundSecondary'}
      />
      <FeatureText title={title} description={description} />
      {children}
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 14 },
});
