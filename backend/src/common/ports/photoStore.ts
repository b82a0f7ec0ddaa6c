/** Keys have the form `<directory>/<file name>`. Deleting what does not exist succeeds. */
export interface PhotoStore {
  save(key: string, bytes: Buffer): Promise<void>;
  read(key: string): Promise<Buffer>;
  listFileNames(directory: string): Promise<string[]>;
  delete(key: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}
