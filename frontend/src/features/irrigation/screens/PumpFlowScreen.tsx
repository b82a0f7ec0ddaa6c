import { DRUM_LITRES, formatNumber, type Plot } from '@ritumitra/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, NumberField, useSchemaForm } from '../../../components/forms';
import { DeletedRecordScreen } from '../../../components/sync';
import {
  Icon,
  Panel,
  PictureTile,
  Row,
  SegmentedTabs,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { useAppDispatch, useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { saveRecord } from '../../../store';
import { Stopwatch } from '../components/Stopwatch';
import { pumpFlowFormSchema } from '../pumpFlowForm';

export function PumpFlowScreen({ route }: ScreenProps<'PumpFlow'>) {
  const { t } = useTranslation();
  const plot = useRecord('plots', route.params.plotId);
  return plot ? <PumpFlowForm plot={plot} /> : <DeletedRecordScreen title={t('pumpFlow.title')} />;
}

function PumpFlowForm({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(pumpFlowFormSchema, {
    method: plot.pumpFlowLpm === null ? 'drum' : 'flow',
    fillSeconds: '',
    flowLpm: String(plot.pumpFlowLpm ?? ''),
  });
  const values = useWatch({ control: form.control });
  const result = pumpFlowFormSchema.safeParse(values).data;

  return (
    <FormScreen
      title={t('pumpFlow.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ pumpFlowLpm }) => dispatch(saveRecord('plots', { ...plot, pumpFlowLpm }))}
    >
      <SegmentedTabs
        label={t('pumpFlow.title')}
        value={values.method}
        options={[
          { value: 'drum' as const, label: t('pumpFlow.drumMethod') },
          { value: 'flow' as const, label: t('pumpFlow.flowMethod') },
        ]}
        onChange={(method) => {
          form.setValue('method', method);
          form.clearErrors();
        }}
      />
      {values.method === 'drum' && (
        <>
          <Panel tone="water">
            <Row gap="md">
              <PictureTile>
                <Icon name="barrel" color="water" size={48} />
              </PictureTile>
              <ThemedText>{t('pumpFlow.instructions', { litres: DRUM_LITRES })}</ThemedText>
            </Row>
            <Stopwatch
              onStop={(seconds) =>
                form.setValue('fillSeconds', String(seconds), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </Panel>
          <NumberField
            control={form.control}
            name="fillSeconds"
            icon="timer-outline"
            label={t('pumpFlow.fillTime')}
            unit={t('pumpFlow.seconds')}
          />
        </>
      )}
      {values.method === 'flow' && (
        <NumberField
          control={form.control}
          name="flowLpm"
          icon="water-pump"
          label={t('pumpFlow.flowLabel')}
          hint={t('pumpFlow.flowHint')}
          unit={t('units.litre')}
        />
      )}
      {result && (
        <StatusBanner
          tone="primary"
          icon="water-pump"
          message={t('pumpFlow.result', { value: formatNumber(result.pumpFlowLpm, 1) })}
        />
      )}
    </FormScreen>
  );
}
