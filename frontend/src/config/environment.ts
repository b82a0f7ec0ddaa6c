import { MISSING_VALUE_TEXT } from '@ritumitra/domain';
import Constants from 'expo-constants';

/** Returns the API's address, which Expo inlines from `EXPO_PUBLIC_API_URL` at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string')
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return apiUrl;
}

/** Returns the care number that the app was built with, used when the server has none. */
export function getBundledCareNumber(): string | null {
  const careNumber: unknown = Constants.expoConfig?.extra?.customerCareNumber;
  return typeof careNumber === 'string' ? careNumber : null;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? MISSING_VALUE_TEXT;
}
