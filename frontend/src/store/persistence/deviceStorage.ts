import type { SignInResult } from '@ritumitra/domain';
import type { KeyValueStorage, SecureStorage } from '../../services/deviceServices';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferencesSlice';
import { JsonStorage } from './jsonStorage';

const SESSION_KEY = 'v1.session';

export async function loadSession(secureStorage: SecureStorage): Promise<SignInResult | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as SignInResult);
}

/** Null deletes the stored session. */
export function saveSession(
  secureStorage: SecureStorage,
  session: SignInResult | null,
): Promise<void> {
  return session
    ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStorage.deleteItem(SESSION_KEY);
}

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return {
    ...DEFAULT_PREFERENCES,
    ...(await new JsonStorage<Preferences>(storage, 'device').read('preferences')),
  };
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return new JsonStorage<Preferences>(storage, 'device').write({ preferences });
}
