/** The system may empty `cache` at any time. Files in `permanent` stay until they are deleted. */
export type DownloadDirectory = 'cache' | 'permanent';

/** Not a URI, because the app's directory moves when iOS updates the app. */
export type LocalFile = { directory: DownloadDirectory; name: string };

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
};

export type DownloadsAdapter = {
  /** Rejects on an HTTP error, a lost connection or an abort, and can leave a partial file. */
  downloadFile: (url: string, destination: LocalFile, options: DownloadOptions) => Promise<void>;
  /** Returns undefined for a missing file. */
  getFileSize: (file: LocalFile) => number | undefined;
  getFileUri: (file: LocalFile) => string;
  /** Replaces `destination` if it exists. */
  moveFile: (source: LocalFile, destination: LocalFile) => Promise<void>;
  /** Does nothing when the file is already gone. */
  deleteFile: (file: LocalFile) => void;
  sharePdf: (file: LocalFile, title: string) => Promise<void>;
};
