import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedSurface, SURFACE_TONES } from './RaisedSurface';
import { RADIUS, usePalette } from '../../theme';

interface RaisedButtonProps {
  label: string;
  onPress: () => void;
  tone?: 'accent' | 'feature' | 'neutral' | 'success' | 'error';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RaisedButton({
  label,
  onPress,
  tone = 'accent',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: RaisedButtonProps) {
  const palette = usePalette();
  const surfaceTone = isDisabled ? 'disabled' : tone;
  const color = SURFACE_TONES[surfaceTone].text;
  return (
    <RaisedSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      tone={surfaceTone}
      radius={RADIUS.button}
      style={style}
      contentStyle={styles.content}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText
        variant={tone === 'neutral' ? 'emphasis' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 54,
    paddingHorizontal: 18,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
