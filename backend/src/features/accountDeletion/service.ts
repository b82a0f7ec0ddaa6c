import type { User } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { runUserWrite, type UserWrite } from '../../common/database';
import { assertNotLastAdmin } from '../profile';
import {
  detachExpert,
  emitQuestionChange,
  findActiveQuestions,
  type QuestionChange,
} from '../questions';
import { deleteMarkedPhotos, markPhotosForDeletion } from './photoDeletion';
import { deleteUser } from './repository';

export async function deleteUserAccount(context: ServerContext, user: User): Promise<void> {
  await markPhotosForDeletion(context, user.id);
  const questionChanges = await runUserWrite(context.database, user.id, async (write) => {
    await assertNotLastAdmin(write);
    // A user of any role may have been an expert before.
    const expertChanges = await detachExpert(write.transaction, user.id);
    const farmerChanges = await buildClosingChanges(write);
    await deleteUser(write.transaction, user);
    return [...expertChanges, ...farmerChanges];
  });
  context.sockets.disconnectUser(user.id);
  for (const change of questionChanges) emitQuestionChange(context, change);
  await deleteMarkedPhotos(context, user.id);
}

/** Experts receive the user's deleted questions as closed, which removes them from their lists. */
async function buildClosingChanges({
  transaction,
  userId,
  revision,
}: UserWrite): Promise<QuestionChange[]> {
  const questions = await findActiveQuestions(transaction, userId);
  return questions.map((previous) => ({
    previous,
    current: { ...previous, state: 'closed', revision },
  }));
}
