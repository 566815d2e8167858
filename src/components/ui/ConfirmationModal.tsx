import { AppText } from './AppText';
import { RaisedButton } from './RaisedButton';
import { Sheet } from './Sheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ConfirmationModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  isCancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationModal(props: ConfirmationModalProps) {
  useAnnouncement(props.title);
  const cancelButton = (
    <RaisedButton label={props.cancelLabel} tone="neutral" onPress={props.onCancel} />
  );
  return (
    <Sheet onDismiss={props.onCancel}>
      <AppText role="heading" variant="title" isCentered>
        {props.title}
      </AppText>
      <AppText color="foregroundSecondary" isCentered>
        {props.message}
      </AppText>
      {props.isCancelFirst && cancelButton}
      <RaisedButton
        label={props.confirmLabel}
        tone={props.isDestructive ? 'error' : 'accent'}
        onPress={props.onConfirm}
      />
      {!props.isCancelFirst && cancelButton}
    </Sheet>
  );
}
