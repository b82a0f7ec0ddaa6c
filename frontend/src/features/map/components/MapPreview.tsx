import type { GeoLocation } from '@ritumitra/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius } from '../../../theme';
import { useInitialCamera } from '../hooks/useInitialCamera';
import { useMapScene } from '../hooks/useMapScene';
import { MAP_COLORS } from '../mapStyles';
import { CenterPin } from './CenterPin';
import { MapDrawing } from './MapDrawing';

const PREVIEW_HEIGHT = 148;

/** A still map with a pin at `location`. Without one it shows the user's district. */
export function MapPreview({ location }: { location?: GeoLocation }) {
  const [width, setWidth] = useState(0);
  const scene = useMapScene(useInitialCamera(location), { width, height: PREVIEW_HEIGHT });
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.preview}>
      {scene.value && <MapDrawing scene={scene.value} />}
      {location && <CenterPin />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: cornerRadius.control,
    backgroundColor: MAP_COLORS.land,
  },
});
