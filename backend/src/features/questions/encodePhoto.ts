import sharp from 'sharp';
import { ApiError } from '../../common/apiError';

const MAX_MEGAPIXELS = 50;
const MAX_STORED_SIDE_PX = 2048;

/** sharp also reads formats that are not photos, such as SVG. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Returns `bytes` as an upright JPEG without metadata, which can hold the farm's location. */
export async function encodePhoto(bytes: Buffer): Promise<Buffer> {
  try {
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw createInvalidImageError();
    if (width * height > MAX_MEGAPIXELS * 1_000_000) {
      throw new ApiError(
        'photo_too_large',
        `photo: ${width}x${height} pixels exceeds the limit of ${MAX_MEGAPIXELS} megapixels`,
      );
    }
    return await image
      .resize(MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidImageError(error);
  }
}

function createInvalidImageError(cause?: unknown): ApiError {
  return new ApiError('invalid_image', 'photo: expected a complete JPEG, PNG or WebP image', {
    cause,
  });
}
