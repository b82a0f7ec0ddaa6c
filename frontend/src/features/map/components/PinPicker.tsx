import type { GeoLocation } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  ActionButton,
  Column,
  IconAction,
  ScreenFrame,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { DISTRICT_ZOOM, MIN_DETAIL_ZOOM, type Size } from '../geometry/camera';
import { unprojectPoint } from '../geometry/projection';
import { useInitialCamera } from '../hooks/useInitialCamera';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapScene } from '../hooks/useMapScene';
import { MAP_COLORS } from '../mapStyles';
import { AnimatedMap } from './AnimatedMap';
import { CenterPin } from './CenterPin';
import { LocationCaption } from './LocationCaption';
import { ScaleBar } from './ScaleBar';
import { ZoomButtons } from './ZoomButtons';

/** The drawing is larger than the view, so that a drag shows more of the map. */
const DRAWING_WIDTH_RATIO = 1.8;

interface PinPickerProps {
  initialLocation?: GeoLocation;
  onConfirm: (location: GeoLocation) => void;
  onClose: () => void;
}

/** A full-screen map that moves under a fixed pin. It is open while mounted. */
export function PinPicker({ initialLocation, onConfirm, onClose }: PinPickerProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [viewSize, setViewSize] = useState<Size>(windowSize);
  const { camera, liveCamera, gesture, changeZoom } = useMapCamera(
    useInitialCamera(initialLocation),
    viewSize,
  );
  const scene = useMapScene(camera, {
    width: windowSize.width * DRAWING_WIDTH_RATIO,
    height: windowSize.height,
  });
  const location = unprojectPoint(camera);

  return (
    <Modal
      aria-label={t('map.title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ScreenFrame
          title={t('map.title')}
          hasBackButton={false}
          headerActions={
            <IconAction icon="close" color="inverse" label={t('common.close')} onPress={onClose} />
          }
          footer={
            <>
              {scene.hasFailed && (
                <StatusBanner
                  message={t('common.loadFailed')}
                  action={{ label: t('common.retry'), onPress: scene.retry }}
                />
              )}
              <LocationCaption location={location} />
              {camera.zoom < MIN_DETAIL_ZOOM ? (
                <ActionButton
                  icon="magnify-plus-outline"
                  label={t('map.showVillages')}
                  onPress={() => changeZoom(DISTRICT_ZOOM - camera.zoom)}
                />
              ) : (
                <ActionButton
                  icon="check-bold"
                  label={t('map.confirm')}
                  disabled={scene.hasFailed}
                  onPress={() => onConfirm(location)}
                />
              )}
            </>
          }
        >
          <View style={styles.hint}>
            <ThemedText size="label">{t('map.hint')}</ThemedText>
          </View>
          <Column fill>
            <GestureDetector gesture={gesture}>
              <View
                accessible
                role="img"
                aria-label={t('map.label')}
                onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
                style={styles.view}
              >
                {/* The key mounts each drawing together with its own transform. */}
                {scene.value && (
                  <AnimatedMap
                    key={JSON.stringify(scene.value.camera)}
                    scene={scene.value}
                    liveCamera={liveCamera}
                  />
                )}
              </View>
            </GestureDetector>
            <CenterPin />
            <ScaleBar camera={camera} />
            <ZoomButtons zoom={camera.zoom} onZoom={changeZoom} />
          </Column>
        </ScreenFrame>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: MAP_COLORS.land,
  },
});
