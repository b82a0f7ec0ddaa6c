import { NativeDatePicker } from '../../services/device/NativeDatePicker';
import { createMemorySecureStorage, createMemoryStorage } from './memoryStorage';

export function createFakeServices() {
  return {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    photoFiles: {
      persist: jest.fn(async (uri) => uri),
      appendToForm: jest.fn(),
      delete: jest.fn(),
    },
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    DatePicker: NativeDatePicker,
  };
}
