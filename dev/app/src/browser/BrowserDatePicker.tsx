import { ActionDialog } from '@ritumitra/frontend/src/components/ui';
import { i18n } from '@ritumitra/frontend/src/i18n';
import type { DatePickerProps } from '@ritumitra/frontend/src/services/deviceServices';
import { useRef } from 'react';

export function BrowserDatePicker({
  label,
  value,
  minDate,
  maxDate,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) onPick(inputRef.current.value);
  }

  return (
    <ActionDialog
      title={label}
      confirmLabel={i18n.t('common.select')}
      onConfirm={confirmDate}
      onCancel={onDismiss}
    >
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={label}
        defaultValue={value}
        min={minDate}
        max={maxDate}
        style={{ fontSize: 20, padding: 12 }}
      />
    </ActionDialog>
  );
}
