import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, moveCamera, type Size, zoomCamera } from '../geometry/camera';

/** `liveCamera` is updated on the UI thread during a gesture, and `camera` when the gesture ends. */
export function useMapCamera(initialCamera: Camera, { width, height }: Size) {
  const [camera, setCamera] = useState(initialCamera);
  const liveCamera = useSharedValue(initialCamera);

  function commitCamera(nextCamera: Camera): void {
    'worklet';
    liveCamera.set(nextCamera);
    scheduleOnRN(setCamera, nextCamera);
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      liveCamera.set(moveCamera(liveCamera.get(), { x: -changeX, y: -changeY })),
    )
    .onEnd(() => commitCamera(liveCamera.get()));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      liveCamera.set(zoomCamera(liveCamera.get(), Math.log2(scaleChange))),
    )
    .onEnd(() => commitCamera(liveCamera.get()));

  const tap = Gesture.Tap().onStart(({ x, y }) =>
    commitCamera(moveCamera(liveCamera.get(), { x: x - width / 2, y: y - height / 2 })),
  );

  return {
    camera,
    liveCamera,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    changeZoom: (zoomChange: number) => commitCamera(zoomCamera(camera, zoomChange)),
  };
}
