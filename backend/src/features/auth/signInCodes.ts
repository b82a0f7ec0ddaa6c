import { randomInt } from 'node:crypto';
import {
  type CodeRequest,
  type CodeVerification,
  formatSignInSms,
  HOUR_MS,
  MINUTE_MS,
  removeDigitSeparators,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
  type SignInResult,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { type Database, runTransaction } from '../../common/database';
import { hashSecret } from '../../common/secrets';
import { findUserByPhone, insertUser, requirePhone } from '../profile';
import {
  deleteCodesExpiredBefore,
  insertMissingCodeRow,
  lockCodeRow,
  updateCodeRow,
} from './repository';
import { createSession } from './sessions';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_REQUESTS_PER_HOUR = 5;

/** Sends a new code. It replaces the previous one only after the gateway accepted the SMS. */
export async function sendSignInCode(
  context: ServerContext,
  { language = 'en', ...request }: CodeRequest,
): Promise<void> {
  const { database, clock, smsSender } = context;
  const phone = requirePhone(request.phone);
  await reserveCodeRequest(database, phone, clock.now());

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await smsSender.send({ phone, language, text: formatSignInSms(language, code) });
  } catch (cause) {
    await releaseCodeRequest(database, phone);
    throw new ApiError('sms_unavailable', 'the SMS gateway did not accept the message', { cause });
  }

  const expiresAt = new Date(clock.now().getTime() + SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS);
  await updateCodeRow(database, phone, {
    codeHash: hashCode(phone, code),
    language,
    expiresAt,
    attemptCount: 0,
  });
}

/** Exchanges a valid code for a session, and creates the account on a first sign-in. */
export async function verifySignInCode(
  context: ServerContext,
  verification: CodeVerification,
): Promise<SignInResult> {
  const phone = requirePhone(verification.phone);
  const codeHash = hashCode(phone, removeDigitSeparators(verification.code));
  const now = context.clock.now();

  // A wrong code returns null instead of throwing, so that its attempt is committed.
  const result = await runTransaction(context.database, async (transaction) => {
    const codeRow = await lockCodeRow(transaction, phone);
    if (!codeRow?.codeHash || codeRow.expiresAt <= now) return null;
    if (codeRow.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new ApiError(
        'too_many_code_attempts',
        `code: limit of ${MAX_ATTEMPTS_PER_CODE} attempts reached, request a new code`,
      );
    }
    if (codeRow.codeHash !== codeHash) {
      await updateCodeRow(transaction, phone, { attemptCount: codeRow.attemptCount + 1 });
      return null;
    }

    await updateCodeRow(transaction, phone, { codeHash: null });
    const user =
      (await findUserByPhone(transaction, phone)) ??
      (await insertUser(
        transaction,
        { phone, name: null, language: codeRow.language, role: 'farmer' },
        now,
      ));
    return { token: await createSession(transaction, user.id, now), user };
  });

  if (result === null) throw new ApiError('invalid_code', 'code: wrong, expired or already used');
  return result;
}

/** Deletes the rows that hold neither a valid code nor a request of the last hour. */
export async function pruneSignInCodes({ database, clock }: ServerContext): Promise<void> {
  await deleteCodesExpiredBefore(database, new Date(clock.now().getTime() - HOUR_MS));
}

function hashCode(phone: string, code: string): string {
  return hashSecret(`${phone}:${code}`);
}

function reserveCodeRequest(database: Database, phone: string, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await insertMissingCodeRow(transaction, phone, now);
    const { requestTimesMs = [], expiresAt = now } = (await lockCodeRow(transaction, phone)) ?? {};
    const recentTimesMs = requestTimesMs.filter((timeMs) => timeMs > now.getTime() - HOUR_MS);
    if (recentTimesMs.length >= MAX_REQUESTS_PER_HOUR) {
      throw new ApiError(
        'too_many_code_requests',
        `phone: limit of ${MAX_REQUESTS_PER_HOUR} code requests per hour reached`,
      );
    }
    await updateCodeRow(transaction, phone, {
      requestTimesMs: JSON.stringify([...recentTimesMs, now.getTime()]),
      // Keeps the row from being pruned while the SMS is sent. An expired code stays expired.
      expiresAt: expiresAt > now ? expiresAt : now,
    });
  });
}

/** A gateway outage must not use up the hourly requests of `phone`. */
function releaseCodeRequest(database: Database, phone: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const requestTimesMs = (await lockCodeRow(transaction, phone))?.requestTimesMs ?? [];
    await updateCodeRow(transaction, phone, {
      requestTimesMs: JSON.stringify(requestTimesMs.slice(0, -1)),
    });
  });
}
