import { View, type ViewProps } from 'react-native';

import { createStyles, RADIUS } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyles(palette => ({
  card: {
    padding: 16,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.cardBackground,
    overflow: 'hidden',
  },
}));
