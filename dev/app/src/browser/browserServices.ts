import type {
  PhotoFiles,
  SecureStorage,
  ShareSheet,
} from '@ritumitra/frontend/src/services/deviceServices';
import type { BackgroundScheduler } from '@ritumitra/frontend/src/services/push/pushChannel';

export const secureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

/** A photo is kept as a data URL inside its outbox entry, so there is no file to delete. */
export const photoFiles: PhotoFiles = {
  async persist(cacheUri) {
    const blob = await fetchBlob(cacheUri);
    return new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.readAsDataURL(blob);
    });
  },
  async appendToForm(form, fieldName, uri) {
    form.append(fieldName, await fetchBlob(uri), 'photo.jpg');
  },
  delete: () => undefined,
};

/** Sharing downloads a file. */
export const shareSheet: ShareSheet = {
  shareText: (content) =>
    shareSheet.shareFile({ name: 'ritumitra.txt', mimeType: 'text/plain', content }),
  shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};

/** A closed page runs nothing. */
export const scheduler: BackgroundScheduler = {
  defineTask: () => undefined,
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
