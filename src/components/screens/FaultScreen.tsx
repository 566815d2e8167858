import { t } from '../../i18n';
import { RaisedButton } from '../ui/RaisedButton';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';

const FAULT_ICONS = {
  readError: 'file-tray-outline',
  newerFormat: 'arrow-up',
  crash: 'construct-outline',
} as const;

export type Fault = keyof typeof FAULT_ICONS;

export function FaultScreen({ fault, onRetry }: { fault: Fault; onRetry: () => void }) {
  return (
    <Screen>
      <StatusMessage icon={FAULT_ICONS[fault]} {...t(`faults.${fault}`, { returnObjects: true })}>
        {fault !== 'newerFormat' && <RaisedButton label={t('common.retry')} onPress={onRetry} />}
      </StatusMessage>
    </Screen>
  );
}
