import type { Language } from '../schemas/common';
import { SIGN_IN_CODE_VALIDITY_MINUTES } from '../schemas/user';
import { formatMessage } from './formatMessage';

export function formatSignInSms(language: Language, code: string): string {
  return formatMessage(language, 'signInSms', {
    code,
    minutes: String(SIGN_IN_CODE_VALIDITY_MINUTES),
  });
}
