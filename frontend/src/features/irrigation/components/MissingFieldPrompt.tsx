import { type Plot, SOIL_TYPES, WETTED_AREA_PERCENTAGES } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  type ChoiceOption,
  Column,
  ErrorBanner,
  Illustration,
  OptionGrid,
  Panel,
  ThemedText,
  useToast,
} from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { saveRecord } from '../../../store';

const WETTED_AREA_ICONS = {
  40: 'circle-slice-3',
  70: 'circle-slice-6',
  100: 'circle-slice-8',
} as const;

/** Asks in one tap for a value that the advice had to assume. Renders nothing when none is missing. */
export function MissingFieldPrompt({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  if (plot.soilType === null) {
    const options = SOIL_TYPES.map((value) => ({
      value,
      label: t(`soilTypes.${value}`),
      picture: <Illustration name={`soil-${value}`} size={40} />,
    }));
    return (
      <FieldPrompt
        plot={plot}
        field="soilType"
        label={t('irrigation.soilQuestion')}
        options={options}
      />
    );
  }
  if (plot.irrigation === 'drip' && plot.wettedAreaPct === null) {
    const options = WETTED_AREA_PERCENTAGES.map((value) => ({
      value,
      label: t(`irrigation.wettedAreas.${value}`),
      icon: WETTED_AREA_ICONS[value],
    }));
    return (
      <FieldPrompt
        plot={plot}
        field="wettedAreaPct"
        label={t('irrigation.dripQuestion')}
        options={options}
      />
    );
  }
  return null;
}

interface FieldPromptProps<Field extends keyof Plot> {
  plot: Plot;
  field: Field;
  label: string;
  options: ChoiceOption<Plot[Field]>[];
}

function FieldPrompt<Field extends keyof Plot>({
  plot,
  field,
  label,
  options,
}: FieldPromptProps<Field>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const saving = useAction(async (value: Plot[Field]) => {
    await dispatch(saveRecord('plots', { ...plot, [field]: value }));
    showToast(t('irrigation.answerSaved'));
  });
  return (
    <Panel tone="caution">
      <Column>
        <ThemedText bold>{label}</ThemedText>
        <ThemedText size="label">{t('irrigation.questionHint')}</ThemedText>
      </Column>
      <OptionGrid
        label={label}
        options={options}
        columnCount={options.length}
        value={undefined}
        onChange={saving.run}
      />
      <ErrorBanner error={saving.error} />
    </Panel>
  );
}
