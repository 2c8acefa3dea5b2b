export type DownloadsAdapter = object;
