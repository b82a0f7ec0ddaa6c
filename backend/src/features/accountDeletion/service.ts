import type { User } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { runUserWrite } from '../../common/database';
import { assertNotLastAdmin } from '../profile';
import { deleteUserPhotos, detachExpert, emitQuestionChange } from '../questions';
import { deleteUser } from './repository';

export async function deleteUserAccount(context: ServerContext, user: User): Promise<void> {
  const questionChanges = await runUserWrite(context.database, user.id, async (write) => {
    await assertNotLastAdmin(write);
    // A user of any role may have been an expert before.
    const changes = await detachExpert(write.transaction, user.id);
    await deleteUser(write.transaction, user);
    return changes;
  });
  context.sockets.disconnectUser(user.id);
  for (const change of questionChanges) emitQuestionChange(context, change);
  await deleteUserPhotos(context, user.id);
}
