import { File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../deviceServices';

export const photoFiles: PhotoFiles = {
  async persist(cacheUri) {
    const source = new File(cacheUri);
    const destination = new File(Paths.document, source.name);
    await source.copy(destination, { overwrite: true });
    return destination.uri;
  },

  appendToForm(form, fieldName, uri) {
    // React Native's FormData takes a file by its URI, which the DOM types do not describe.
    const filePart = { uri, name: 'photo.jpg', type: 'image/jpeg' };
    form.append(fieldName, filePart as unknown as Blob);
    return Promise.resolve();
  },

  delete(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
