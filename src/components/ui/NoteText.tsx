import { Text } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { createStyles, FONT_FAMILIES } from '../../theme';

/** Renders prose in which `*asterisks*` mark romanized Bengali. */
export function NoteText({ children, ...textProps }: AppTextProps & { children: string }) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {children.split('*').map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={styles.romanization}>
            {segment}
          </Text>
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyles(palette => ({
  romanization: { fontFamily: FONT_FAMILIES.serif, color: palette.accentForeground },
}));
