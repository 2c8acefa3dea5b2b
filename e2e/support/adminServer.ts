import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';

export type AdminServer = { url: string; stopServer: () => Promise<void> };

/** Builds the back office and serves it on a free port, with `apiUrl` behind its proxy. */
export async function startAdminServer(apiUrl: string): Promise<AdminServer> {
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tilia-admin-'));
  const config = {
    root: path.join(ROOT_DIRECTORY, 'admin'),
    logLevel: 'error',
    build: { outDir: outputDirectory, reportCompressedSize: false },
    preview: { host: '127.0.0.1', port: 0, proxy: { '/api/': apiUrl, '/media/': apiUrl } },
  } as const;
  await build(config);
  const server = await preview(config);

  return {
    url: new URL(server.resolvedUrls!.local[0]!).origin,
    stopServer: async () => {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
