import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApiUrl } from '../../config/environment';
import type { DeviceServices } from '../deviceServices';
import { NativeDatePicker } from './NativeDatePicker';
import { photoFiles } from './photoFiles';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createDeviceServices(apiUrl = getApiUrl()): DeviceServices {
  return {
    apiUrl,
    storage: AsyncStorage,
    secureStorage,
    photoFiles,
    shareSheet,
    DatePicker: NativeDatePicker,
  };
}
