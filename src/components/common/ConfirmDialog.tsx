import { AppText } from './AppText';
import { ButtonPair } from './ButtonPair';
import { ModalCard } from './ModalCard';

interface Props {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onCancel(): void;
  onConfirm(): void;
}

export function ConfirmDialog(props: Props) {
  const { title, message, cancelLabel, confirmLabel, isDestructive, onCancel, onConfirm } = props;
  const kind = isDestructive ? 'destructive' : 'filled';
  return (
    <ModalCard
      onDismiss={onCancel}
      footer={
        <ButtonPair
          secondary={{ label: cancelLabel, isSmall: true, onPress: onCancel }}
          primary={{ label: confirmLabel, kind, isSmall: true, onPress: onConfirm }}
        />
      }
    >
      <AppText role="heading" variant="headlineSmall" scaleLimit="dense">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </AppText>
    </ModalCard>
  );
}
