import { TextInput, View } from 'react-native';

import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import { t } from '../../i18n';
import { createStyles, FONT_FAMILIES, RADIUS, ROUND_BUTTON_STYLE, usePalette } from '../../theme';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onFocus: () => void;
}

export function SearchField({
  label,
  placeholder,
  query,
  onChangeQuery,
  onFocus,
}: SearchFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.foregroundSecondary}
        selectionColor={palette.accent}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => onFocus()}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {query !== '' && (
        <FlatPressable
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" />
        </FlatPressable>
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.cardBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: 16,
    color: palette.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: {
    ...ROUND_BUTTON_STYLE,
  },
}));
