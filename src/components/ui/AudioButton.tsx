import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import type { SpokenText } from '../../domain/pack';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { SLOW_RATE, speakText } from '../../stores/speech';
import { createStyles, GAP, ROUND_BUTTON_STYLE } from '../../theme';

interface AudioButtonProps {
  text: SpokenText;
  variant?: 'regular' | 'slow' | 'large';
  /** Keeps the text out of the accessibility label, where it would reveal an answer. */
  isTextHidden?: boolean;
  onFailure?: () => void;
}

export function AudioButton({
  text,
  variant = 'regular',
  isTextHidden = false,
  onFailure,
}: AudioButtonProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasClip = useServices().audio.hasClip(text.audioFile);
  const isSlow = variant === 'slow';
  const isLarge = variant === 'large';
  const enabledColor = isLarge ? 'onAccent' : 'accentForeground';
  const color = hasClip ? enabledColor : 'foregroundSecondary';

  const playText = async () => {
    if ((await dispatch(speakText(text, isSlow ? SLOW_RATE : 1))) === 'failed') onFailure?.();
  };

  return (
    <FlatPressable
      aria-label={t(isSlow ? 'audio.playSlowly' : 'audio.play', {
        text: isTextHidden ? t('audio.hiddenText') : text.romanization,
      })}
      disabled={!hasClip}
      onPress={playText}
      style={[styles.button, isLarge && styles.large, !hasClip && styles.disabled]}
    >
      {isSlow ? (
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.rate}>
          {t('audio.rate', { rate: SLOW_RATE })}
        </AppText>
      ) : (
        <Icon
          name={hasClip ? 'volume-medium' : 'volume-mute'}
          size={isLarge ? 42 : 21}
          color={color}
        />
      )}
    </FlatPressable>
  );
}

/** The play button beside its slow counterpart. */
export const AudioControls = memo(function AudioControls(props: AudioButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <AudioButton {...props} />
      <AudioButton {...props} variant="slow" />
    </View>
  );
});

const useStyles = createStyles(palette => ({
  button: {
    ...ROUND_BUTTON_STYLE,
    borderWidth: 1,
    borderColor: palette.accentOutline,
    backgroundColor: palette.accentContainer,
  },
  large: { width: 88, height: 88, borderColor: palette.accent, backgroundColor: palette.accent },
  disabled: { borderColor: palette.outline, backgroundColor: palette.controlBackground },
  rate: { letterSpacing: 0 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: GAP },
}));
