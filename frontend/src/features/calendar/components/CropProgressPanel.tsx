import { type Crop, type CropProgress, localizeText, type Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Column, Panel, Row, ThemedText } from '../../../components/ui';
import { useDateFormats, useLanguage } from '../../../i18n';
import { StageTimeline } from './StageTimeline';

interface CropProgressPanelProps {
  plot: Plot;
  crop: Crop;
  progress: CropProgress;
}

export function CropProgressPanel({ plot, crop, progress }: CropProgressPanelProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDayMonth, formatFullDate } = useDateFormats();
  const { phase, cropDay, endDay, stage, nextStage } = progress;
  const isGrowing = phase === 'growing';

  const sowingText = t(crop.isTransplanted ? 'calendar.transplantedOn' : 'calendar.sownOn', {
    date: isGrowing ? formatDayMonth(plot.sowingDate) : formatFullDate(plot.sowingDate),
    context: phase === 'before_sowing' ? 'future' : undefined,
  });
  const nextStageText =
    nextStage &&
    t('calendar.nextStage', {
      stage: localizeText(nextStage.names, language),
      count: nextStage.startDay - cropDay,
    });
  const activeTitle = stage ? localizeText(stage.names, language) : nextStageText;

  return (
    <Panel tone="primary">
      <Column>
        <Row wrap gap="none" align="baseline" justify="space-between">
          <ThemedText size="heading" bold role="heading" aria-level={2}>
            {phase === 'harvested' ? t('terms.harvested') : activeTitle}
          </ThemedText>
          {isGrowing && (
            <ThemedText bold color="primary">
              {t('calendar.cropDay', { day: cropDay, total: endDay })}
            </ThemedText>
          )}
        </Row>
        <ThemedText size="label" color="secondary">
          {isGrowing && nextStageText ? `${sowingText} · ${nextStageText}` : sowingText}
        </ThemedText>
      </Column>
      <StageTimeline crop={crop} progress={progress} />
    </Panel>
  );
}
