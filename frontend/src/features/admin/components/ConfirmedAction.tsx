import { useState } from 'react';
import { ActionButton, ActionDialog, ErrorBanner, type IconName } from '../../../components/ui';
import { useAction } from '../../../hooks';

interface ConfirmedActionProps {
  label: string;
  /** Says what the action destroys. */
  message: string;
  icon?: IconName;
  action: () => Promise<unknown>;
  onDone?: () => void;
}

/** A button for an action that cannot be undone. A failure is shown in its dialog. */
export function ConfirmedAction({ icon = 'delete-outline', ...dialogProps }: ConfirmedActionProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        variant="outlined"
        tone="danger"
        icon={icon}
        label={dialogProps.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ConfirmationDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ConfirmationDialog({
  label,
  message,
  action,
  onDone,
  onClose,
}: ConfirmedActionProps & { onClose: () => void }) {
  const { run, isRunning, error } = useAction(async () => {
    await action();
    onClose();
    onDone?.();
  });
  return (
    <ActionDialog
      tone="danger"
      title={label}
      message={message}
      confirmLabel={label}
      isLoading={isRunning}
      onConfirm={run}
      onCancel={onClose}
    >
      <ErrorBanner error={error} />
    </ActionDialog>
  );
}
