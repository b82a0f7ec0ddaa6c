import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction, Panel, Separator } from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { MAX_ZOOM, MIN_ZOOM } from '../geometry/camera';

interface ZoomButtonsProps {
  zoom: number;
  onZoom: (zoomChange: number) => void;
}

export function ZoomButtons({ zoom, onZoom }: ZoomButtonsProps) {
  const { t } = useTranslation();
  return (
    <Panel style={styles.buttons}>
      <IconAction
        icon="plus"
        color="text"
        label={t('map.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      <Separator />
      <IconAction
        icon="minus"
        color="text"
        label={t('map.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    gap: 0,
    padding: 0,
    borderColor: colors.inputBorder,
  },
});
