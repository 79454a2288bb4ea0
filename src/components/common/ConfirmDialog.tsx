import { AppText } from './AppText';
import { ButtonPair } from './ButtonPair';
import { Heading } from './Heading';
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
      <Heading>{title}</Heading>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </AppText>
    </ModalCard>
  );
}
