import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createStyles, FONT_FAMILIES, RADIUS, type ColorName } from '../../theme';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'foregroundSecondary' }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  label: { fontFamily: FONT_FAMILIES.sansBold, fontSize: 13 },
}));
