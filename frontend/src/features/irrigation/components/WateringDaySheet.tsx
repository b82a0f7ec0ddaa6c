import { addDays, type IsoDate, type Plot } from '@ritumitra/domain';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionSheet,
  ErrorBanner,
  OptionGrid,
  useToast,
} from '../../../components/ui';
import { useAction, useAppDispatch, useDayFormat, useToday } from '../../../hooks';
import { recordWatering } from '../store/irrigationThunks';

const RECENT_DAY_COUNT = 6;

interface WateringDaySheetProps {
  plot: Plot;
  onSelectOtherDay: () => void;
  onSaved: () => void;
  onClose: () => void;
}

export function WateringDaySheet({
  plot,
  onSelectOtherDay,
  onSaved,
  onClose,
}: WateringDaySheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const formatDay = useDayFormat();
  const today = useToday();
  const options = range(RECENT_DAY_COUNT)
    .map((daysAgo) => addDays(today, -daysAgo))
    .filter((date) => date >= plot.sowingDate)
    .map((date) => ({ value: date, label: formatDay(date) }));

  const saving = useAction(async (date: IsoDate) => {
    await dispatch(recordWatering(plot.id, date));
    showToast(t('irrigation.wateringSaved'));
    onSaved();
  });

  return (
    <ActionSheet title={t('irrigation.whichDayWatered')} onClose={onClose}>
      <OptionGrid
        label={t('terms.date')}
        columnCount={2}
        options={options}
        value={undefined}
        onChange={saving.run}
      />
      <ErrorBanner error={saving.error} />
      <ActionButton
        variant="text"
        icon="calendar"
        label={t('irrigation.otherDay')}
        onPress={onSelectOtherDay}
      />
    </ActionSheet>
  );
}
