import { backgroundScheduler } from '../../services/device/backgroundScheduler';
import { NativeDatePicker } from '../../services/device/NativeDatePicker';
import { createNotificationTray } from '../../services/device/notificationTray';
import { createPushChannel } from '../../services/push/createPushChannel';
import { createMemorySecureStorage, createMemoryStorage } from './memoryStorage';

export function createFakeServices() {
  const connection = {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
  };
  return {
    ...connection,
    photoFiles: {
      persist: jest.fn(async (uri) => uri),
      appendToForm: jest.fn(),
      delete: jest.fn(),
    },
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    pushChannel: createPushChannel({
      ...connection,
      tray: createNotificationTray(),
      scheduler: backgroundScheduler,
    }),
    DatePicker: NativeDatePicker,
  };
}
