import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../../hooks';
import { type LocalPhoto, preparePhoto } from '../preparePhoto';

type PickerLauncher = typeof getPendingResultAsync;

/** Passes up to `maxCount` resized photos from the camera or the gallery to `onPick`. */
export function usePhotoPicker(maxCount: number, onPick: (photo: LocalPhoto) => void) {
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const picking = useAction(async (launchPicker: PickerLauncher) => {
    const result = await launchPicker();
    if (!result || !('assets' in result) || result.canceled) return;
    // Some Android galleries ignore `selectionLimit`.
    for (const asset of result.assets.slice(0, maxCount)) onPick(await preparePhoto(asset));
  });

  const launchGallery: PickerLauncher = () =>
    launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount });

  const launchCamera: PickerLauncher = async () => {
    const { granted } = await requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    return granted ? launchCameraAsync() : launchGallery();
  };

  // Android can destroy the app's activity while the camera is open, and then keeps the photo.
  const recoverPhoto = useEffectEvent(() => picking.run(getPendingResultAsync));
  useEffect(() => recoverPhoto(), []);

  return {
    isCameraDenied,
    isPicking: picking.isRunning,
    hasFailed: picking.error !== undefined,
    openCamera: () => picking.run(launchCamera),
    openGallery: () => picking.run(launchGallery),
  };
}
