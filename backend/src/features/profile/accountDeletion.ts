import type { ServerContext } from '../../common/context';
import { runUserWrite } from '../../common/database';
import { deleteUser } from './repository';

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runUserWrite(context.database, userId, ({ transaction }) =>
    deleteUser(transaction, userId),
  );
  context.sockets.disconnectUser(userId);
}
