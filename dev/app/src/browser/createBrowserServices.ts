import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '@ritumitra/frontend/src/i18n';
import type { DeviceServices } from '@ritumitra/frontend/src/services/deviceServices';
import { createPushChannel } from '@ritumitra/frontend/src/services/push/createPushChannel';
import { BrowserDatePicker } from './BrowserDatePicker';
import { photoFiles, scheduler, secureStorage, shareSheet } from './browserServices';
import { createRecordingTray } from './recordingTray';

export function createBrowserServices(apiUrl: string): DeviceServices {
  const connection = { apiUrl, storage: AsyncStorage, secureStorage };
  const tray = createRecordingTray();
  // For the browser's console and the screenshots.
  Object.assign(window, {
    replayNotifications: tray.replay,
    changeLanguage: (language: string) => i18n.changeLanguage(language),
  });

  return {
    ...connection,
    photoFiles,
    shareSheet,
    pushChannel: createPushChannel({ ...connection, tray, scheduler }),
    DatePicker: BrowserDatePicker,
  };
}
