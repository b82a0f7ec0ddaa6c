import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../deviceServices';

// The background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not, so a secure value without its
 * marker belongs to an earlier installation.
 */
function getMarkerKey(key: string): string {
  return `secure-markers/${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) return null;
    // A value that Android's keystore cannot decrypt counts as absent, so the user can sign in again.
    return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
