import type { ActivityFilter } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton, FilterMenu, HeaderChip, Icon, OptionSheet } from '../../../components/ui';
import { useAppSelector, usePlotLabels, useRecord } from '../../../hooks';
import { PlotSheet } from '../../calendar';
import { useActivityTypeOptions } from '../hooks/useActivityTypeOptions';
import { selectActivityYears } from '../store/activitySelectors';

interface FilterProps<Name extends keyof ActivityFilter> {
  value: ActivityFilter[Name];
  onChange: (value: ActivityFilter[Name]) => void;
}

export function YearFilter({ value, onChange }: FilterProps<'year'>) {
  const { t } = useTranslation();
  const years = useAppSelector(selectActivityYears);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (year?: number) => String(year ?? t('tracker.allYears'));

  return (
    <>
      <HeaderChip
        label={t('tracker.year')}
        value={getLabel(value)}
        icon="calendar"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label={t('tracker.year')}
          options={[undefined, ...years].map((year) => ({ value: year, label: getLabel(year) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PlotFilter({ value, onChange }: FilterProps<'plotId'>) {
  const { t } = useTranslation();
  const { getPlotLabel } = usePlotLabels();
  const plot = useRecord('plots', value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <FilterButton
        icon="sprout"
        label={t('terms.plot')}
        value={plot ? getPlotLabel(plot) : t('calendar.allPlots')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PlotSheet
          hasAllOption
          selectedPlotId={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function TypeFilter({ value, onChange }: FilterProps<'type'>) {
  const { t } = useTranslation();
  const typeOptions = useActivityTypeOptions();
  const allTypesOption = {
    value: undefined,
    label: t('tracker.allTypes'),
    picture: <Icon name="view-grid" color="primary" size={32} />,
  };

  return (
    <FilterMenu
      label={t('activity.type')}
      icon="shovel"
      options={[allTypesOption, ...typeOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
