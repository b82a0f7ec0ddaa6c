import DateTimePicker from '@react-native-community/datetimepicker';
import type { IsoDate } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionDialog } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { DatePickerProps } from '../deviceServices';

// The picker works in the phone's time zone, so a day crosses it as local noon.
function toPickerDate(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function fromPickerDate(date: Date): IsoDate {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function NativeDatePicker({
  label,
  value,
  minDate,
  maxDate,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draftDate, setDraftDate] = useState(() => toPickerDate(value));
  const dateProps = {
    value: draftDate,
    minimumDate: minDate ? toPickerDate(minDate) : undefined,
    maximumDate: maxDate ? toPickerDate(maxDate) : undefined,
  };

  // Android's picker is a dialog of its own; the iOS one is an inline view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dateProps}
        positiveButton={{ label: t('common.select') }}
        negativeButton={{ label: t('common.cancel') }}
        onValueChange={(_event, date) => onPick(fromPickerDate(date))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ActionDialog
      title={label}
      confirmLabel={t('common.select')}
      onConfirm={() => onPick(fromPickerDate(draftDate))}
      onCancel={onDismiss}
    >
      <DateTimePicker
        {...dateProps}
        display="spinner"
        locale={language}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </ActionDialog>
  );
}
