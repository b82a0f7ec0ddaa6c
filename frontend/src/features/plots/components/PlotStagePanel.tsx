import type { Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WriteStatusTag } from '../../../components/sync';
import {
  Column,
  CropIllustration,
  Panel,
  PictureTile,
  Row,
  ThemedText,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { selectCrop } from '../../../store';
import { cornerRadius, spacing, tones } from '../../../theme';
import { usePlotStage } from '../hooks/usePlotStage';

export function PlotStagePanel({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormats();
  const crop = useAppSelector((state) => selectCrop(state, plot.cropId));
  const { title, day } = usePlotStage(plot);

  return (
    <Panel tone={plot.status === 'active' ? 'primary' : 'neutral'}>
      <Row gap="md">
        <PictureTile>
          <CropIllustration cropId={plot.cropId} size={56} />
        </PictureTile>
        <Column fill>
          <ThemedText size="heading" bold>
            {title}
          </ThemedText>
          {day && (
            <ThemedText bold color="primary">
              {day.text}
            </ThemedText>
          )}
        </Column>
      </Row>
      {day && (
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: `${day.elapsedFraction * 100}%` }]} />
        </View>
      )}
      {plot.status === 'harvested' && <ThemedText>{t('plots.harvestedMessage')}</ThemedText>}
      <Column>
        <ValueRow
          label={crop?.isTransplanted ? t('plots.transplantingDate') : t('plots.sowingDate')}
          value={formatFullDate(plot.sowingDate)}
        />
        <ValueRow label={t('terms.area')} value={t('units.acres', { count: plot.areaAcres })} />
      </Column>
      <WriteStatusTag recordId={plot.id} />
    </Panel>
  );
}

function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row justify="space-between">
      <ThemedText color="secondary">{label}</ThemedText>
      <ThemedText bold align="right">
        {value}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: cornerRadius.pill,
    backgroundColor: tones.primary.border,
  },
  elapsed: { height: spacing.sm, minWidth: spacing.sm, backgroundColor: tones.primary.foreground },
});
