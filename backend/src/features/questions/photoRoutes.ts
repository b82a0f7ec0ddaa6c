import multipart from '@fastify/multipart';
import { idParamsSchema, questionSchema, uuidSchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { addPhoto, readPhoto } from './photos';
import { MULTIPART_LIMITS, readPhotoUpload } from './readPhotoUpload';

const PHOTO_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'authorization',
};

export async function registerPhotoRoutes(
  server: ApiServer,
  context: ServerContext,
): Promise<void> {
  await server.register(multipart, { limits: MULTIPART_LIMITS });

  server.post(
    '/questions/:id/photos',
    {
      schema: {
        description: 'Takes a multipart form with `id`, a UUID, and the file `photo`.',
        params: idParamsSchema,
        response: { 200: questionSchema },
      },
    },
    (request) =>
      addPhoto(context, request.session.user, request.params.id, () => readPhotoUpload(request)),
  );

  server.get(
    '/questions/:id/photos/:photoId',
    { schema: { params: idParamsSchema.extend({ photoId: uuidSchema }) } },
    async ({ session, params }, reply) => {
      const jpeg = await readPhoto(context, session.user, params.id, params.photoId);
      return reply.headers(PHOTO_HEADERS).send(jpeg);
    },
  );
}
