import { createDeviceServices } from '@ritumitra/frontend/src/services/device';
import type { DeviceServices } from '@ritumitra/frontend/src/services/deviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices';

const API_PORT = String(process.env.EXPO_PUBLIC_API_PORT ?? 3000);

/** Returns the phone's own services, or in a browser the stand-ins for them. */
export function createDevServices(): DeviceServices {
  // The API runs on the machine that serves the bundle.
  if (Platform.OS === 'web') {
    const apiPort = Number(new URLSearchParams(location.search).get('apiPort') ?? API_PORT);
    return createBrowserServices(`http://${location.hostname}:${apiPort}`);
  }
  const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return createDeviceServices(`http://${host}:${API_PORT}`);
}
