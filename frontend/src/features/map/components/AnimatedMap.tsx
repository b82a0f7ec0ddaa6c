import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { type Camera, getScale } from '../geometry/camera';
import type { MapScene } from '../hooks/useMapScene';
import { MapDrawing } from './MapDrawing';

interface AnimatedMapProps {
  scene: MapScene;
  liveCamera: SharedValue<Camera>;
}

/** Shifts and scales the drawing of `scene` to follow `liveCamera` until the next scene is ready. */
export function AnimatedMap({ scene, liveCamera }: AnimatedMapProps) {
  const drawnCamera = scene.camera;
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const scale = getScale(camera);
    return {
      transform: [
        { translateX: (drawnCamera.x - camera.x) * scale },
        { translateY: (drawnCamera.y - camera.y) * scale },
        { scale: scale / getScale(drawnCamera) },
      ],
    };
  });
  return (
    <Animated.View renderToHardwareTextureAndroid style={[styles.drawing, animatedStyle]}>
      <MapDrawing scene={scene} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
