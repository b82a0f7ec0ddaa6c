import { formatNumber } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ui';
import { colors, cornerRadius, spacing } from '../../../theme';
import { type Camera, getPointsPerKm } from '../geometry/camera';

const DISTANCES_KM = [500, 200, 100, 50, 20, 10, 5, 2];
const MAX_BAR_WIDTH = 110;

export function ScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  const pointsPerKm = getPointsPerKm(camera);
  const distanceKm = DISTANCES_KM.find((km) => km * pointsPerKm <= MAX_BAR_WIDTH) ?? 1;
  return (
    <View aria-hidden style={styles.scale}>
      <ThemedText size="caption" bold>
        {t('map.kilometres', { distance: formatNumber(distanceKm) })}
      </ThemedText>
      <View style={[styles.bar, { width: distanceKm * pointsPerKm }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: cornerRadius.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});
