import {
  type Crop,
  type CropProgress,
  getElapsedStageFraction,
  localizeText,
} from '@ritumitra/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { Column, CropIllustration, Illustration, ThemedText } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { colors, cornerRadius, spacing, tones } from '../../../theme';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;
const ILLUSTRATION_SIZE = 44;
/** How much of the earlier stages stays in view when the timeline scrolls to the current one. */
const SCROLL_MARGIN = 110;

/** The crop's stages side by side, with today's marker. Stages that do not fit scroll sideways. */
export function StageTimeline({ crop, progress }: { crop: Crop; progress: CropProgress }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const scrollRef = useRef<ScrollView>(null);
  const isHarvested = progress.phase === 'harvested';

  function scrollToStage({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      tabIndex={0}
      role="group"
      aria-label={t('calendar.stages')}
      contentContainerStyle={styles.timeline}
    >
      {crop.stages.map((stage) => {
        const isCurrent = !isHarvested && stage.key === progress.stage?.key;
        const fraction = isHarvested ? 1 : getElapsedStageFraction(stage, progress.cropDay);
        return (
          <Column
            key={stage.key}
            onLayout={isCurrent ? scrollToStage : undefined}
            style={styles.stage}
          >
            <Column align="center">
              {stage.illustration === 'harvest' ? (
                <CropIllustration cropId={crop.id} size={ILLUSTRATION_SIZE} />
              ) : (
                <Illustration name={`stage-${stage.illustration}`} size={ILLUSTRATION_SIZE} />
              )}
              <ThemedText
                size="caption"
                bold={isCurrent}
                color={isCurrent ? 'primary' : 'secondary'}
              >
                {localizeText(stage.names, language)}
              </ThemedText>
            </Column>
            <View style={styles.track}>
              <View style={[styles.elapsedTrack, { width: `${fraction * 100}%` }]} />
            </View>
            {isCurrent && <TodayMarker fraction={fraction} />}
          </Column>
        );
      })}
    </ScrollView>
  );
}

function TodayMarker({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.markerRange}>
        <View style={[styles.marker, { left: `${fraction * 100}%` }]}>
          <View style={styles.markerDot} />
          <View style={styles.markerLine} />
        </View>
      </View>
      <View style={styles.markerLabel}>
        <ThemedText size="label" bold color="inverse" align="center">
          {t('time.today')}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { flexGrow: 1, gap: spacing.xs },
  stage: { flexGrow: 1 },
  track: {
    height: TRACK_HEIGHT,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: cornerRadius.pill,
    backgroundColor: tones.primary.border,
  },
  elapsedTrack: { height: TRACK_HEIGHT, backgroundColor: tones.primary.foreground },
  markerRange: { marginTop: -(MARKER_SIZE + TRACK_HEIGHT) / 2, marginRight: MARKER_SIZE },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  markerDot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: cornerRadius.pill,
    borderWidth: 4,
    borderColor: colors.primaryPressed,
    backgroundColor: colors.surface,
  },
  markerLine: { width: 2, height: spacing.sm, backgroundColor: colors.primaryPressed },
  markerLabel: {
    marginTop: -1,
    paddingHorizontal: 6,
    borderRadius: cornerRadius.pill,
    backgroundColor: colors.primaryPressed,
  },
});
