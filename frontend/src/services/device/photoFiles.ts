import { File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../deviceServices';

/** iOS moves the document directory when the app is updated, so only a file's name is stable. */
function getDocumentFile(uri: string): File {
  return new File(Paths.document, Paths.basename(uri));
}

export const photoFiles: PhotoFiles = {
  async persist(cacheUri) {
    const destination = getDocumentFile(cacheUri);
    if (!destination.exists) await new File(cacheUri).copy(destination);
    return destination.uri;
  },

  appendToForm(form, fieldName, uri) {
    const file = getDocumentFile(uri);
    if (!file.exists) return Promise.reject(new Error(`${file.uri} does not exist`));

    // React Native's FormData takes a file by its URI, which the DOM types do not describe.
    const filePart = { uri: file.uri, name: file.name, type: 'image/jpeg' };
    form.append(fieldName, filePart as unknown as Blob);
    return Promise.resolve();
  },

  delete(uri) {
    const file = getDocumentFile(uri);
    if (file.exists) file.delete();
  },
};
