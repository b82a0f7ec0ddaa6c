import { parsePhoneInput, type ProfilePatch, type Role, type User } from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { runTransaction, runUserWrite, type UserWrite } from '../../common/database';
import { releaseExpertQuestions } from '../questions';
import { findUserByPhone, getUser, insertUser, lockAdminIds, updateUser } from './repository';

/** Returns `phoneInput` in E.164 form, or throws `invalid_phone`. */
export function requirePhone(phoneInput: string): string {
  const phone = parsePhoneInput(phoneInput);
  if (phone === null) {
    throw new ApiError('invalid_phone', 'phone: expected a 10-digit Indian mobile number');
  }
  return phone;
}

export function patchProfile(
  context: ServerContext,
  userId: string,
  patch: ProfilePatch,
): Promise<User> {
  return runUserWrite(context.database, userId, async (write) => {
    const { alertToggles } = await getUser(write.transaction, userId);
    return updateUser(write, {
      ...patch,
      alertToggles: { ...alertToggles, ...patch.alertToggles },
    });
  });
}

/** Gives `role` to the account of `phone`, which is created when it does not exist. */
export async function appointUser(
  context: ServerContext,
  { name, role, ...appointment }: { phone: string; name?: string; role: Role },
): Promise<User> {
  const { database, clock, sockets } = context;
  const phone = requirePhone(appointment.phone);
  const storedUser = await findUserByPhone(database, phone);
  if (!storedUser) {
    return runTransaction(database, (transaction) =>
      insertUser(transaction, { phone, name: name ?? null, role, language: 'en' }, clock.now()),
    );
  }
  const user = await runUserWrite(database, storedUser.id, async (write) => {
    if (role !== 'admin') await assertNotLastAdmin(write);
    return updateUser(write, { name, role });
  });
  if (role !== storedUser.role) sockets.disconnectUser(user.id);
  if (role !== 'expert') await releaseExpertQuestions(context, user.id);
  return user;
}

/** Throws `last_admin` when the writing user is the only admin. */
export async function assertNotLastAdmin({ transaction, userId }: UserWrite): Promise<void> {
  const { role } = await getUser(transaction, userId);
  if (role === 'admin' && (await lockAdminIds(transaction)).length === 1) {
    throw new ApiError('last_admin', 'this user is the only admin: appoint another first');
  }
}
