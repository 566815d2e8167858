import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import { GAP, usePalette } from '../../theme';
import { AppText } from '../ui/AppText';
import { FlatPressable } from '../ui/FlatPressable';
import { Icon } from '../ui/Icon';

interface SettingsRowProps {
  label: string;
  description?: string;
  children?: ReactNode;
}

export function SettingsRow({ label, description, children }: SettingsRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="foregroundSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface SettingsLinkProps {
  label: string;
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsLink({ label, value, isBusy = false, onPress }: SettingsLinkProps) {
  const palette = usePalette();
  return (
    <FlatPressable aria-busy={isBusy} onPress={onPress}>
      <SettingsRow label={label}>
        {value !== undefined && <AppText color="foregroundSecondary">{value}</AppText>}
        {isBusy ? (
          <ActivityIndicator color={palette.accentForeground} />
        ) : (
          <Icon name="chevron-forward" size={18} />
        )}
      </SettingsRow>
    </FlatPressable>
  );
}

interface SettingsToggleProps extends Omit<SettingsRowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SettingsToggle({ isOn, onChange, ...rowProps }: SettingsToggleProps) {
  const palette = usePalette();
  return (
    <SettingsRow {...rowProps}>
      <Switch
        // Unlike View, Switch does not translate `aria-label` for the native control.
        accessibilityLabel={rowProps.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: palette.accent, false: palette.neutralBase }}
        thumbColor={palette.switchThumb}
      />
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 8 },
  text: { flex: 1 },
});
