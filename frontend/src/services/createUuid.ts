import { getRandomBytes } from 'expo-crypto';
import { v4 as uuidv4 } from 'uuid';

/** Hermes has no global `crypto`, so the random bytes come from the system. */
export function createUuid(): string {
  return uuidv4({ random: getRandomBytes(16) });
}
