/**
 * Photos that wait for upload. A `path` is relative, because the app's directory moves when iOS
 * updates the app.
 */
export type FilesAdapter = {
  /** Moves a photo out of the purgeable cache and returns its path. */
  storeFile: (temporaryUri: string) => Promise<string>;
  getFileUri: (path: string) => string;
  hasFile: (path: string) => boolean;
  /** Does nothing when the file is already gone. */
  deleteFile: (path: string) => void;
  appendFormFile: (form: FormData, field: string, path: string) => void;
};
