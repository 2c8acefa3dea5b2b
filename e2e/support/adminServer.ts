import path from 'node:path';

import { preview } from 'vite';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';

export type AdminServer = { url: string; stopServer: () => Promise<void> };

/** Serves the output of `npm run build:admin` on a free port, with `apiUrl` behind its proxy. */
export async function startAdminServer(apiUrl: string): Promise<AdminServer> {
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    root: path.join(ROOT_DIRECTORY, 'admin'),
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: { '/api/': apiUrl, '/media/': apiUrl },
      // Scripts are restricted as in deploy/Caddyfile.
      headers: { 'Content-Security-Policy': "script-src 'self'" },
    },
  });
  return { url: new URL(server.resolvedUrls!.local[0]!).origin, stopServer: () => server.close() };
}
