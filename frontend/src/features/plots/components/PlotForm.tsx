import type { Farm, Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../../components/forms';
import { useAppDispatch, useAppSelector, useToday } from '../../../hooks';
import { createUuid } from '../../../services/createUuid';
import { selectFarmPlots } from '../../../store';
import { buildNewPlotValues, plotFormSchema, toPlotFormValues } from '../plotForm';
import { savePlot } from '../store/plotThunks';
import { CropFields } from './CropFields';
import { OptionalFields } from './OptionalFields';
import { WateringFields } from './WateringFields';

interface PlotFormProps {
  farm: Farm;
  /** Absent for a new plot. */
  plot?: Plot;
  onSaved: (plotId: string) => void;
}

export function PlotForm({ farm, plot, onSaved }: PlotFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const farmPlots = useAppSelector((state) => selectFarmPlots(state, farm.id));
  const [plotId] = useState(() => plot?.id ?? createUuid());
  const form = useSchemaForm(
    plotFormSchema,
    plot ? toPlotFormValues(plot) : buildNewPlotValues(farm, farmPlots, today),
  );

  return (
    <FormScreen
      title={plot ? t('plots.edit') : t('plots.add')}
      form={form}
      submitLabel={t('plots.save')}
      onSubmit={(fields) => dispatch(savePlot(plotId, farm.id, fields))}
      onSaved={() => onSaved(plotId)}
    >
      <CropFields control={form.control} farm={farm} />
      <WateringFields control={form.control} />
      <OptionalFields control={form.control} farm={farm} />
    </FormScreen>
  );
}
