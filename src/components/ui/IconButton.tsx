import { FlatPressable } from './FlatPressable';
import { Icon, type IconName } from './Icon';
import { createStyles, ROUND_BUTTON_STYLE } from '../../theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <FlatPressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} />
    </FlatPressable>
  );
}

const useStyles = createStyles(palette => ({
  button: {
    ...ROUND_BUTTON_STYLE,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.cardBackground,
  },
}));
