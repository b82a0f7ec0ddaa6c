import type { Plot } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LabeledField, OptionField, useCropOptions } from '../../../components/forms';
import { CropIllustration, Illustration, OptionGrid } from '../../../components/ui';
import { useAppSelector, usePlotLabels } from '../../../hooks';
import { selectFarms, selectPlots } from '../../../store';
import type { QuestionForm } from '../questionForm';

const PICTURE_SIZE = 40;

/** Asks for the plot, which sets the crop. The crops are offered when no plot is chosen. */
export function SubjectFields({ form }: { form: QuestionForm }) {
  const { t } = useTranslation();
  const { getCropName } = usePlotLabels();
  const {
    field: { value: plotId, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'plotId' });
  const cropOptions = useCropOptions(PICTURE_SIZE);
  const farms = useAppSelector(selectFarms);
  const plots = useAppSelector(selectPlots).filter(
    ({ id, status }) => status === 'active' || id === plotId,
  );

  function selectPlot(nextPlotId: string | null): void {
    onChange(nextPlotId);
    const cropId = plots.find(({ id }) => id === nextPlotId)?.cropId ?? '';
    form.setValue('cropId', cropId, { shouldValidate: nextPlotId !== null });
  }

  function getOptionLabel(plot: Plot): string {
    const farm = farms.length > 1 ? farms.find(({ id }) => id === plot.farmId) : undefined;
    const plotName = plot.name || t('units.acres', { count: plot.areaAcres });
    return compact([getCropName(plot.cropId), plotName, farm?.name]).join('\n');
  }

  return (
    <>
      {plots.length > 0 && (
        <LabeledField
          icon="map-marker"
          label={t('questions.form.plot')}
          errorMessage={fieldState.error?.message}
        >
          <OptionGrid
            label={t('questions.form.plot')}
            columnCount={plots.length === 1 ? 2 : 3}
            options={[
              ...plots.map((plot) => ({
                value: plot.id,
                label: getOptionLabel(plot),
                picture: <CropIllustration cropId={plot.cropId} size={PICTURE_SIZE} />,
              })),
              {
                value: null,
                label: t('questions.form.otherCrop'),
                picture: <Illustration name="stage-growth" size={PICTURE_SIZE} />,
              },
            ]}
            value={plotId}
            onChange={selectPlot}
          />
        </LabeledField>
      )}
      {plotId === null && (
        <OptionField
          control={form.control}
          name="cropId"
          icon="sprout"
          label={t('terms.crop')}
          columnCount={4}
          options={cropOptions}
        />
      )}
    </>
  );
}
