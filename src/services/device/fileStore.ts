/** Files in the app's document directory. Every `path` is relative to that directory. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the URI for display or sharing. It can change between launches: never store it. */
  resolveUri(path: string): string;
  /** Returns the JPEG file at `path` as a value for `FormData.append`. */
  createUploadPart(path: string): Promise<Blob>;
  /** Lists the names of the files and directories in `path`; empty if it does not exist. */
  listEntries(path: string): Promise<string[]>;
  /** Deletes the file or directory tree at `path`, if it exists. */
  deleteEntry(path: string): Promise<void>;
  /** Deletes a file that the camera, the picker or the image manipulator created. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
