import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { createStyles, RADIUS, usePalette, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'foregroundSecondary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

/** A downloaded pack may name an icon that this app version lacks. */
export function resolveContentIcon(name: string): IconName {
  const outlineName = `${name}-outline`;
  return outlineName in Ionicons.glyphMap ? (outlineName as IconName) : 'book-outline';
}

interface IconTileProps extends Omit<IconProps, 'size'> {
  background?: ColorName;
}

export function IconTile({
  name,
  color = 'accentForeground',
  background = 'accentContainer',
}: IconTileProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[background] }]}>
      <Icon name={name} size={24} color={color} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    width: 50,
    height: 50,
    borderRadius: RADIUS.option,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
