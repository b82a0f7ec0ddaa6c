import { type ReactNode, useState } from 'react';
import { useAction } from '../../hooks';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { ActionDialog } from './ActionDialog';
import { ErrorBanner } from './StateViews';

interface ConfirmedActionProps extends Pick<
  ActionButtonProps,
  'label' | 'icon' | 'tone' | 'variant' | 'fill'
> {
  /** The dialog's title. Defaults to `label`, as `confirmLabel` does. */
  title?: string;
  confirmLabel?: string;
  /** Says what the action destroys. */
  message: string;
  /** Shown under `message`. */
  children?: ReactNode;
  action: () => Promise<unknown>;
  onDone?: () => void;
}

/** A button for an action that cannot be undone. A failure is shown in its dialog. */
export function ConfirmedAction({
  icon = 'delete-outline',
  tone = 'danger',
  variant = 'text',
  fill,
  ...dialogProps
}: ConfirmedActionProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        label={dialogProps.label}
        icon={icon}
        tone={tone}
        variant={variant}
        fill={fill}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmationDialog {...dialogProps} tone={tone} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function ConfirmationDialog({
  label,
  title = label,
  confirmLabel = label,
  children,
  action,
  onDone,
  onClose,
  ...dialogProps
}: ConfirmedActionProps & { onClose: () => void }) {
  const { run, isRunning, error } = useAction(async () => {
    await action();
    onClose();
    onDone?.();
  });
  return (
    <ActionDialog
      {...dialogProps}
      title={title}
      confirmLabel={confirmLabel}
      isLoading={isRunning}
      onConfirm={run}
      onCancel={onClose}
    >
      {children}
      <ErrorBanner error={error} />
    </ActionDialog>
  );
}
