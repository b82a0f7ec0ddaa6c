import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../common/ports/photoStore';

export function createDirectoryPhotoStore(rootDirectory: string): PhotoStore {
  return {
    async save(key, bytes) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes, { flush: true });
    },
    read: (key) => readFile(join(rootDirectory, key)),
    async listFileNames(directory) {
      const path = join(rootDirectory, directory);
      await mkdir(path, { recursive: true });
      return readdir(path);
    },
    delete: (key) => rm(join(rootDirectory, key), { force: true }),
    deleteDirectory: (directory) =>
      rm(join(rootDirectory, directory), { force: true, recursive: true }),
  };
}
