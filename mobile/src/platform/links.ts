import type { Coordinates } from './location';

/** Each function rejects when no app on the device can handle the request. */
export type LinksAdapter = {
  openUrl: (url: string) => Promise<void>;
  openMapsApp: (destination: Coordinates & { name: string }) => Promise<void>;
  openAppSettings: () => Promise<void>;
  shareText: (content: { title: string; message: string }) => Promise<void>;
  shareJsonFile: (file: { fileName: string; json: string }) => Promise<void>;
  /** A shared file stays in the cache, because the receiving app may read it later. */
  deleteSharedFiles: () => void;
};
