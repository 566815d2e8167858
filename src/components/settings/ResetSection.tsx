import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '../../hooks/useStore';
import { t } from '../../i18n';
import { resetProgress } from '../../stores/recordsSlice';
import { AppText } from '../ui/AppText';
import { ConfirmationModal } from '../ui/ConfirmationModal';
import { DividedCard } from '../ui/Divider';
import { FlatPressable } from '../ui/FlatPressable';
import { AnnouncedNotice } from '../ui/Notice';

export function ResetSection() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'idle' | 'first' | 'second' | 'done'>('idle');

  const confirmStep = () => {
    if (step === 'first') return setStep('second');
    dispatch(resetProgress());
    setStep('done');
  };

  return (
    <>
      <DividedCard>
        <FlatPressable onPress={() => setStep('first')} style={styles.row}>
          <AppText color="error">{t('settings.reset.action')}</AppText>
        </FlatPressable>
      </DividedCard>
      {step === 'done' && <AnnouncedNotice tone="success" message={t('settings.reset.done')} />}
      {(step === 'first' || step === 'second') && (
        <ConfirmationModal
          {...t(`settings.reset.${step}`, { returnObjects: true })}
          isDestructive
          // The buttons swap, so that a double tap cannot pass both confirmations.
          isCancelFirst={step === 'second'}
          onConfirm={confirmStep}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54, justifyContent: 'center' } });
