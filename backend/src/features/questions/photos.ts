import { randomUUID } from 'node:crypto';
import { MAX_PHOTOS_PER_QUESTION, type Question, type User } from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import type { PhotoFile } from '../../common/database/tables/questions';
import { assertOwnership } from '../../common/records';
import { encodePhoto } from './encodePhoto';
import { requireVisibleQuestion, runQuestionWrite, saveQuestionAction } from './questionChanges';
import { findPhotoFiles, updatePhotoFiles } from './questionRepository';
import type { PhotoUpload } from './readPhotoUpload';

/** Calls `readUpload` only for the farmer who asked. A repeated photo id changes nothing. */
export async function addPhoto(
  context: ServerContext,
  user: User,
  questionId: string,
  readUpload: () => Promise<PhotoUpload>,
): Promise<Question> {
  const { database, photoStore } = context;
  await assertOwnership(database, user.id, 'questions', questionId);
  const { id, bytes } = await readUpload();

  // `attachPhoto` repeats both checks under the lock. Here they avoid decoding the image.
  const storedFiles = await findPhotoFiles(database, questionId);
  if (storedFiles.some((file) => file.id === id)) {
    return requireVisibleQuestion(database, user, questionId);
  }
  assertBelowPhotoLimit(storedFiles);

  // Each attempt has its own key, so deleting its file cannot affect a concurrent attempt.
  const key = `${user.id}/${randomUUID()}.jpg`;
  const jpeg = await encodePhoto(bytes);
  try {
    await photoStore.save(key, jpeg);
    return await attachPhoto(context, user, questionId, { id, key });
  } finally {
    // A commit can succeed although its call failed, so the stored row decides.
    const attachedFiles = await findPhotoFiles(database, questionId);
    if (!attachedFiles.some((file) => file.key === key)) await photoStore.delete(key);
  }
}

export async function readPhoto(
  { database, photoStore }: ServerContext,
  user: User,
  questionId: string,
  photoId: string,
): Promise<Buffer> {
  await requireVisibleQuestion(database, user, questionId);
  const file = (await findPhotoFiles(database, questionId)).find(({ id }) => id === photoId);
  if (!file) throw new ApiError('not_found', `photo ${photoId} does not exist`);
  return photoStore.read(file.key);
}

export function deleteUserPhotos({ photoStore }: ServerContext, userId: string): Promise<void> {
  return photoStore.deleteDirectory(userId);
}

async function attachPhoto(
  context: ServerContext,
  user: User,
  questionId: string,
  file: PhotoFile,
): Promise<Question> {
  const { question } = await runQuestionWrite(
    context,
    user,
    questionId,
    async (write, previous) => {
      const storedFiles = await findPhotoFiles(write.transaction, questionId);
      if (storedFiles.some(({ id }) => id === file.id)) return;
      assertBelowPhotoLimit(storedFiles);
      await saveQuestionAction(
        write,
        previous,
        { type: 'post', actorId: user.id },
        context.clock.now(),
      );
      await updatePhotoFiles(write.transaction, questionId, [...storedFiles, file]);
    },
  );
  return question;
}

function assertBelowPhotoLimit(storedFiles: PhotoFile[]): void {
  if (storedFiles.length >= MAX_PHOTOS_PER_QUESTION) {
    throw new ApiError(
      'photo_limit_reached',
      `limit of ${MAX_PHOTOS_PER_QUESTION} photos per question reached`,
    );
  }
}
