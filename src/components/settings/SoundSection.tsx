import { useEffect, useState } from 'react';

import { SettingsLink, SettingsToggle } from './SettingsRow';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector, useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { updateSettings } from '../../stores/recordsSlice';
import { selectSettings } from '../../stores/selectors';
import { DividedCard } from '../ui/Divider';
import { Section } from '../ui/Section';

export function SoundSection() {
  const dispatch = useAppDispatch();
  const course = useCourse();
  const { systemVoice } = useServices();
  const { soundEffects, autoplayAudio, voice } = useAppSelector(selectSettings);
  const [hasSystemVoice, setHasSystemVoice] = useState(false);

  useEffect(() => {
    void systemVoice.isAvailable().then(setHasSystemVoice);
  }, [systemVoice]);

  const playVoiceSample = () => {
    const [sampleWord] = course.listWords();
    if (sampleWord) void systemVoice.speak(sampleWord.script, 1);
  };

  return (
    <Section title={t('settings.sound')}>
      <DividedCard>
        <SettingsToggle
          label={t('settings.soundEffects')}
          isOn={soundEffects}
          onChange={isOn => dispatch(updateSettings({ soundEffects: isOn }))}
        />
        <SettingsToggle
          label={t('settings.autoplay')}
          isOn={autoplayAudio}
          onChange={isOn => dispatch(updateSettings({ autoplayAudio: isOn }))}
        />
        {hasSystemVoice && (
          <SettingsToggle
            label={t('settings.systemVoice')}
            description={t('settings.systemVoiceDescription')}
            isOn={voice === 'system'}
            onChange={isOn => dispatch(updateSettings({ voice: isOn ? 'system' : 'bundled' }))}
          />
        )}
        {hasSystemVoice && (
          <SettingsLink label={t('settings.voiceSample')} onPress={playVoiceSample} />
        )}
      </DividedCard>
    </Section>
  );
}
