import { addDays, type IsoDate } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Column, IconAction, Row, ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';

interface DayStepperProps {
  date: IsoDate;
  today: IsoDate;
  availableDates: IsoDate[];
  onChange: (date: IsoDate) => void;
}

export function DayStepper({ date, today, availableDates, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  const { formatDayMonth, formatWeekdayDate } = useDateFormats();
  const dateIndex = availableDates.indexOf(date);
  const previousDate = availableDates[dateIndex - 1];
  const nextDate = availableDates[dateIndex + 1];
  const relativeName = { [today]: t('time.today'), [addDays(today, 1)]: t('time.tomorrow') }[date];

  return (
    <Row>
      <IconAction
        icon="chevron-left"
        color="primary"
        label={t('weather.previousDay')}
        disabled={!previousDate}
        onPress={() => previousDate && onChange(previousDate)}
      />
      <Column fill>
        <ThemedText
          size="title"
          bold
          align="center"
          role="heading"
          aria-level={2}
          aria-live="polite"
        >
          {relativeName ? `${relativeName}, ${formatDayMonth(date)}` : formatWeekdayDate(date)}
        </ThemedText>
      </Column>
      <IconAction
        icon="chevron-right"
        color="primary"
        label={t('weather.nextDay')}
        disabled={!nextDate}
        onPress={() => nextDate && onChange(nextDate)}
      />
    </Row>
  );
}
