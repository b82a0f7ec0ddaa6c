import { useState } from 'react';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { ConfirmationDialog, type ConfirmationDialogProps } from './ConfirmationDialog';

interface ConfirmedActionProps
  extends
    Pick<ActionButtonProps, 'label' | 'icon' | 'variant' | 'fill'>,
    Omit<ConfirmationDialogProps, 'title' | 'confirmLabel' | 'onClose'> {
  /** The dialog's title. Defaults to `label`, as `confirmLabel` does. */
  title?: string;
  confirmLabel?: string;
}

/** A button that runs `action` after a `ConfirmationDialog`. */
export function ConfirmedAction({
  label,
  title = label,
  confirmLabel = label,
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
        label={label}
        icon={icon}
        tone={tone}
        variant={variant}
        fill={fill}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmationDialog
          {...dialogProps}
          title={title}
          confirmLabel={confirmLabel}
          tone={tone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
