import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectIsSessionRunning } from '../../stores/selectors';
import { discardSession } from '../../stores/sessionProgress';
import type { SessionSource } from '../../stores/sessionSlice';
import { ConfirmationModal } from '../ui/ConfirmationModal';

/** Intercepts every way of leaving a running session: Close, Android Back and the back swipe. */
export function ExitConfirmation({ kind }: Pick<SessionSource, 'kind'>) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(useAppSelector(selectIsSessionRunning), ({ data }) =>
    setPendingAction(data.action),
  );
  if (!pendingAction) return null;

  const exitSession = () => {
    setPendingAction(null);
    dispatch(discardSession());
    navigation.dispatch(pendingAction);
  };

  return (
    <ConfirmationModal
      title={t(`player.exit.${kind}.title`)}
      message={t(`player.exit.${kind}.message`)}
      confirmLabel={t('player.exit.confirm')}
      cancelLabel={t('player.exit.cancel')}
      isDestructive={kind === 'lesson'}
      onConfirm={exitSession}
      onCancel={() => setPendingAction(null)}
    />
  );
}
