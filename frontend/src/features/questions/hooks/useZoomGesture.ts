import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;

/** Pinch, drag and double-tap zoom for a view that fills the window. */
export function useZoomGesture() {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1 of the overflow on each side, so zooming out also centres the view.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflowRatio = (scale.get() - 1) / 2;
    if (overflowRatio === 0) return;
    offsetX.set(clamp(offsetX.get() + changeX / (width * overflowRatio), -1, 1));
    offsetY.set(clamp(offsetY.get() + changeY / (height * overflowRatio), -1, 1));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM_STEP));
    });

  const style = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * width * overflowRatio },
        { translateY: offsetY.get() * height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    style,
    zoomIn: () => scale.set(withTiming(Math.min(scale.get() * ZOOM_STEP, MAX_SCALE))),
    zoomOut: () => scale.set(withTiming(Math.max(scale.get() / ZOOM_STEP, 1))),
  };
}
