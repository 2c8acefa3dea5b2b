import path from 'node:path';

import { preview } from 'vite';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';

/** Serves the output of `npm run build:preview`, with its single-page fallback. */
export async function startPreviewServer(): Promise<{
  url: string;
  stopServer: () => Promise<void>;
}> {
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    root: path.join(ROOT_DIRECTORY, 'dev/preview'),
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0]!, stopServer: () => server.close() };
}
