import type { ServerContext } from '../../common/context';
import { deleteUserPhotos } from '../questions';
import { hasUser } from './repository';

/**
 * Holds an empty file, named by user id, for each account deletion that has started. Without these
 * markers, a server started on the wrong database would delete the photos of every user it lacks.
 */
const MARKER_DIRECTORY = 'pending-deletions';

/** Call before the commit that deletes `userId`, so that a crash after it leaves the marker. */
export function markPhotosForDeletion(
  { photoStore }: ServerContext,
  userId: string,
): Promise<void> {
  return photoStore.save(`${MARKER_DIRECTORY}/${userId}`, Buffer.alloc(0));
}

export async function deleteMarkedPhotos(context: ServerContext, userId: string): Promise<void> {
  await deleteUserPhotos(context, userId);
  await context.photoStore.delete(`${MARKER_DIRECTORY}/${userId}`);
}

/** Finishes each photo deletion that was interrupted after its account was deleted. */
export async function prunePhotos(context: ServerContext): Promise<void> {
  for (const userId of await context.photoStore.listFileNames(MARKER_DIRECTORY)) {
    if (!(await hasUser(context.database, userId))) await deleteMarkedPhotos(context, userId);
  }
}
