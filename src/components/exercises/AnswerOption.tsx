import { View } from 'react-native';

import type { ChoiceQuestion, Tile } from '../../domain/questions/types';
import { t } from '../../i18n';
import { createStyles, GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { BENGALI_LANGUAGE, BengaliText } from '../ui/BengaliText';
import { Icon } from '../ui/Icon';
import { RaisedSurface, SURFACE_TONES } from '../ui/RaisedSurface';
import { Romanization } from '../ui/Romanization';

export type OptionState = 'neutral' | 'selected' | 'correct' | 'wrong';

export interface AnswerOptionProps {
  option: Tile;
  language: ChoiceQuestion['optionLanguage'];
  state: OptionState;
  isChecked: boolean;
  isDisabled: boolean;
  /** Shown before a list option. An option without one is centered. */
  number?: number;
  onPress: () => void;
}

export function AnswerOption(props: AnswerOptionProps) {
  const { option, language, state, isChecked, isDisabled, number, onPress } = props;
  const styles = useStyles();
  const color = SURFACE_TONES[state].text;
  const isCentered = number === undefined;
  const isGraded = state === 'correct' || state === 'wrong';
  const text = language === 'bengali' ? option.script : option[language];

  return (
    <RaisedSurface
      role="radio"
      aria-label={text}
      aria-checked={isChecked}
      accessibilityHint={isGraded ? t(`feedback.${state}`) : undefined}
      accessibilityLanguage={language === 'bengali' ? BENGALI_LANGUAGE : undefined}
      disabled={isDisabled}
      onPress={onPress}
      tone={state}
      style={isCentered && styles.cell}
      contentStyle={[styles.content, isCentered && styles.cellContent]}
    >
      {!isCentered && (
        <View style={styles.marker}>
          {!isGraded && (
            <AppText
              variant="label"
              color="foregroundSecondary"
              maxFontSizeMultiplier={1.3}
              style={styles.number}
            >
              {number}
            </AppText>
          )}
          {isGraded && (
            <Icon name={state === 'correct' ? 'checkmark' : 'close'} size={18} color={color} />
          )}
        </View>
      )}
      {language === 'bengali' ? (
        <View style={[styles.text, isCentered ? styles.centeredText : styles.inlineText]}>
          <BengaliText color={color} isCentered={isCentered} style={styles.script}>
            {text}
          </BengaliText>
          <Romanization isRevealed={state !== 'neutral'} isCentered={isCentered}>
            {option.romanization}
          </Romanization>
        </View>
      ) : (
        <AppText
          variant="heading"
          color={color}
          isCentered={isCentered}
          style={[styles.text, isCentered && styles.cellText]}
        >
          {text}
        </AppText>
      )}
      {isCentered && isGraded && (
        <View style={styles.cornerMarker}>
          <Icon name={state === 'correct' ? 'checkmark' : 'close'} size={16} color={color} />
        </View>
      )}
    </RaisedSurface>
  );
}

const useStyles = createStyles(palette => ({
  cell: { flex: 1 },
  cellContent: { flexGrow: 1, paddingHorizontal: 6 },
  cellText: { fontSize: 15, lineHeight: 20 },
  content: {
    minHeight: 56,
    paddingHorizontal: GAP,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  number: { letterSpacing: 0 },
  cornerMarker: { position: 'absolute', top: 3, right: 5 },
  text: { flex: 1, minWidth: 0 },
  inlineText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  centeredText: { alignItems: 'stretch' },
  script: { flexShrink: 1 },
}));
