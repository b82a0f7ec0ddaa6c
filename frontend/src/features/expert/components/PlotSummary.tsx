import type { PlotContext } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { CropIllustration, HeroPanel, Row, Separator, ThemedText } from '../../../components/ui';
import { useAppSelector, usePlotLabels } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { selectCrop } from '../../../store';
import { useStageText } from '../hooks/useStageText';

export function PlotSummary({ plot }: { plot: PlotContext }) {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormats();
  const { getPlotLabel } = usePlotLabels();
  const stageText = useStageText(plot);
  const crop = useAppSelector((state) => selectCrop(state, plot.cropId));
  const details = [
    {
      label: t(crop?.isTransplanted ? 'expert.plot.transplanting' : 'activityTypes.sowing'),
      value: formatFullDate(plot.sowingDate),
    },
    { label: t('activityTypes.irrigation'), value: t(`irrigationMethods.${plot.irrigation}`) },
    { label: t('terms.soil'), value: t(`soilTypes.${plot.soilType ?? 'unknown'}`) },
  ];

  return (
    <HeroPanel
      picture={<CropIllustration cropId={plot.cropId} />}
      title={stageText ?? ''}
      subtitle={getPlotLabel({ ...plot, name: null })}
      subtitleSize="body"
    >
      <Separator tone="primary" />
      {details.map(({ label, value }) => (
        <Row key={label} wrap justify="space-between">
          <ThemedText color="secondary">{label}</ThemedText>
          <ThemedText bold>{value}</ThemedText>
        </Row>
      ))}
    </HeroPanel>
  );
}
