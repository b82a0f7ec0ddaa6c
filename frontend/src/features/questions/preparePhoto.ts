import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { createUuid } from '../../services/createUuid';

const MAX_SIDE_PX = 1280;
const TARGET_BYTES = 300_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Tried in order until the file fits `TARGET_BYTES`. Dense foliage needs the lower ones. */
const JPEG_QUALITIES = [0.8, 0.6, 0.4];

/** A JPEG on the phone, with the id that it will have on the server. */
export interface LocalPhoto {
  id: string;
  uri: string;
}

/** Saves a copy of `asset`, small enough for a weak signal, in the cache directory. */
export async function preparePhoto(asset: ImagePickerAsset): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PX) {
    context.resize(asset.width > asset.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();

  let { uri } = asset;
  for (const compress of JPEG_QUALITIES) {
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    uri = file.uri;
    if ((file.base64?.length ?? 0) * BYTES_PER_BASE64_CHARACTER <= TARGET_BYTES) break;
  }

  // The bitmaps are native memory, which the garbage collector frees too late for a small phone.
  image.release();
  context.release();
  return { id: createUuid(), uri };
}
