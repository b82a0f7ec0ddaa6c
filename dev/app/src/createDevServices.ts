import { createDeviceServices } from '@ritumitra/frontend/src/services/device';
import type { DeviceServices } from '@ritumitra/frontend/src/services/deviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { photoFiles, secureStorage, shareSheet } from './browser/browserServices';

const API_PORT = String(process.env.EXPO_PUBLIC_API_PORT ?? 3000);

/** Returns the phone's own services, with stand-ins for those that a browser lacks. */
export function createDevServices(): DeviceServices {
  if (Platform.OS !== 'web') {
    // The API runs on the machine that serves the bundle.
    const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
    return createDeviceServices(`http://${host}:${API_PORT}`);
  }
  const apiPort = new URLSearchParams(location.search).get('apiPort') ?? API_PORT;
  return {
    ...createDeviceServices(`http://${location.hostname}:${apiPort}`),
    secureStorage,
    photoFiles,
    shareSheet,
    DatePicker: BrowserDatePicker,
  };
}
