import type { ReactNode } from 'react';
import { useAction } from '../../hooks';
import type { Tone } from '../../theme';
import { ActionDialog } from './ActionDialog';
import { ErrorBanner } from './StateViews';

export interface ConfirmationDialogProps {
  title: string;
  /** States the effect of `action`. */
  message: string;
  /** Shown under `message`. */
  children?: ReactNode;
  confirmLabel: string;
  tone?: Tone;
  action: () => Promise<unknown>;
  onDone?: () => void;
  onClose: () => void;
}

/** Runs `action` on confirmation. It closes after a success, and shows the error of a failure. */
export function ConfirmationDialog({
  children,
  action,
  onDone,
  onClose,
  ...dialogProps
}: ConfirmationDialogProps) {
  const { run, isRunning, error } = useAction(async () => {
    await action();
    onClose();
    onDone?.();
  });

  return (
    <ActionDialog {...dialogProps} isLoading={isRunning} onConfirm={run} onCancel={onClose}>
      {children}
      <ErrorBanner error={error} />
    </ActionDialog>
  );
}
