import { uuidSchema } from '@ritumitra/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../common/apiError';

const MAX_PHOTO_MEGABYTES = 10;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** Covers the boundaries, the part headers and `id`. */
const MAX_FORM_OVERHEAD_BYTES = 4096;

export const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 100 };

export interface PhotoUpload {
  id: string;
  bytes: Buffer;
}

/** Reads the multipart fields `id` and `photo`, in either order. */
export async function readPhotoUpload(request: FastifyRequest): Promise<PhotoUpload> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'body: expected multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_FORM_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  const parts = await readParts(request);
  const id = uuidSchema.safeParse(parts.get('id')).data;
  const bytes = parts.get('photo');
  if (id === undefined) throw new ApiError('validation_failed', 'id: expected a UUID');
  if (!Buffer.isBuffer(bytes)) throw new ApiError('validation_failed', 'photo: expected a file');
  return { id, bytes };
}

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        parts.set(part.fieldname, part.value);
      } else {
        // Without this, `toBuffer` reads an oversized file to its end before it rejects.
        part.file.once('limit', () => part.file.destroy(createTooLargeError()));
        parts.set(part.fieldname, await part.toBuffer());
      }
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createTooLargeError();
    }
    throw new ApiError(
      'validation_failed',
      'body: expected a complete form with "id" and one "photo"',
      { cause: error },
    );
  }
  return parts;
}

function createTooLargeError(): ApiError {
  return new ApiError('photo_too_large', `photo: exceeds the limit of ${MAX_PHOTO_MEGABYTES} MB`);
}
