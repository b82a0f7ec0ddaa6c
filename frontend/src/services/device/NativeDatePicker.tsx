import DateTimePicker from '@react-native-community/datetimepicker';
import type { IsoDate } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionDialog } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { DatePickerProps } from '../deviceServices';

/** Android's picker is a dialog of its own; the iOS one is an inline view. */
export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

function AndroidDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  // A new handler makes the library reopen the dialog, which resets the day that the user selected.
  const [handlers] = useState({
    onValueChange: (_event: unknown, date: Date) => props.onPick(fromPickerDate(date)),
    onDismiss: props.onDismiss,
  });

  return (
    <DateTimePicker
      {...toPickerLimits(props)}
      {...handlers}
      value={toPickerDate(props.value)}
      positiveButton={{ label: t('common.select') }}
      negativeButton={{ label: t('common.cancel') }}
    />
  );
}

function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draftDate, setDraftDate] = useState(() => toPickerDate(props.value));

  return (
    <ActionDialog
      title={props.label}
      confirmLabel={t('common.select')}
      onConfirm={() => props.onPick(fromPickerDate(draftDate))}
      onCancel={props.onDismiss}
    >
      <DateTimePicker
        {...toPickerLimits(props)}
        value={draftDate}
        display="spinner"
        locale={language}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </ActionDialog>
  );
}

function toPickerLimits({ minDate, maxDate }: DatePickerProps) {
  return {
    minimumDate: minDate ? toPickerDate(minDate) : undefined,
    maximumDate: maxDate ? toPickerDate(maxDate) : undefined,
  };
}

// The picker works in the phone's time zone, so an `IsoDate` is passed as local noon.
function toPickerDate(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function fromPickerDate(date: Date): IsoDate {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}
