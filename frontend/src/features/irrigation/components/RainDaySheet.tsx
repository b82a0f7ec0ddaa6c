import { type Farm, formatNumber, type IsoDate, type OutlookDay } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/forms';
import {
  ActionButton,
  ActionSheet,
  ErrorBanner,
  RowGroup,
  ThemedText,
} from '../../../components/ui';
import { useAction, useAppDispatch, useDayFormat, useToday } from '../../../hooks';
import { toggleRainExclusion } from '../store/irrigationThunks';

interface RainDaySheetProps {
  farm: Farm;
  outlook: OutlookDay[];
  onClose: () => void;
}

/** Lists the recent days that had forecast rain, so that the farmer can mark the dry ones. */
export function RainDaySheet({ farm, outlook, onClose }: RainDaySheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatDay = useDayFormat();
  const today = useToday();
  const toggling = useAction((date: IsoDate) => dispatch(toggleRainExclusion(farm, date)));
  const rainDays = outlook
    .map((day) => ({ ...day, isExcluded: farm.rainExclusionDates.includes(day.date) }))
    .filter(({ date, rainMm, isExcluded }) => date <= today && (isExcluded || (rainMm ?? 0) > 0))
    .reverse();

  return (
    <ActionSheet title={t('irrigation.whichDayDry')} onClose={onClose}>
      <ThemedText color="secondary">
        {rainDays.length > 0 ? t('irrigation.markDryDays') : t('irrigation.noRainCounted')}
      </ThemedText>
      <ErrorBanner error={toggling.error} />
      {rainDays.length > 0 && (
        <RowGroup>
          {rainDays.map(({ date, rainMm, isExcluded }) => (
            <SwitchRow
              key={date}
              icon={isExcluded ? 'weather-sunny' : 'weather-pouring'}
              tone={isExcluded ? 'caution' : 'water'}
              label={formatDay(date)}
              hint={
                isExcluded
                  ? t('irrigation.didNotRain')
                  : t('irrigation.rainCounted', { value: formatNumber(rainMm, 1) })
              }
              value={isExcluded}
              onChange={() => toggling.run(date)}
            />
          ))}
        </RowGroup>
      )}
      <ActionButton icon="check-bold" label={t('irrigation.finish')} onPress={onClose} />
    </ActionSheet>
  );
}
