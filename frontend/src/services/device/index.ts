import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApiUrl } from '../../config/environment';
import type { DeviceServices } from '../deviceServices';
import { createPushChannel } from '../push/createPushChannel';
import { backgroundScheduler } from './backgroundScheduler';
import { NativeDatePicker } from './NativeDatePicker';
import { createNotificationTray } from './notificationTray';
import { photoFiles } from './photoFiles';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createDeviceServices(apiUrl = getApiUrl()): DeviceServices {
  const connection = { apiUrl, storage: AsyncStorage, secureStorage };
  return {
    ...connection,
    photoFiles,
    shareSheet,
    pushChannel: createPushChannel({
      ...connection,
      tray: createNotificationTray(),
      scheduler: backgroundScheduler,
    }),
    DatePicker: NativeDatePicker,
  };
}
