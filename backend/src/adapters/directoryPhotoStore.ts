import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../common/ports/photoStore';

export function createDirectoryPhotoStore(directory: string): PhotoStore {
  return {
    async save(key, bytes) {
      const path = join(directory, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes, { flush: true });
    },
    read: (key) => readFile(join(directory, key)),
    delete: (key) => rm(join(directory, key), { force: true }),
  };
}
