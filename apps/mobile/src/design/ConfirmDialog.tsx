import { Dialog, type DialogProps } from './Dialog';
import { useDeferredAction } from './modalLifecycle';

interface ConfirmDialogProps extends Omit<DialogProps, 'confirmButton' | 'onClosed'> {
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs after the dialog has closed and `onClose` was called. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  ...props
}: ConfirmDialogProps) {
  const { modalProps, closeAndRun } = useDeferredAction(props);
  return (
    <Dialog
      {...props}
      {...modalProps}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        onPress: () => closeAndRun(onConfirm),
      }}
    />
  );
}
