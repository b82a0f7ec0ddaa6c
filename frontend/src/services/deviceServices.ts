import type { IsoDate } from '@ritumitra/domain';
import type { ComponentType } from 'react';
import type { PushChannel } from './push/pushChannel';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface PhotoFiles {
  /** Copies a photo out of the cache directory, which the system may empty. Returns its new URI. */
  persist(cacheUri: string): Promise<string>;
  /** Adds the JPEG at `uri` to `form` as the file field `fieldName`. */
  appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>;
  delete(uri: string): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
}

/** The picker opens when it is mounted. */
export interface DatePickerProps {
  label: string;
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onPick: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** The dependencies that the entry point injects. */
export interface DeviceServices {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  photoFiles: PhotoFiles;
  shareSheet: ShareSheet;
  pushChannel: PushChannel;
  DatePicker: ComponentType<DatePickerProps>;
}
