import { defineConfig, type UserConfig } from '@hey-api/openapi-ts';

function createConfig(workspace: string, tags: { include?: string[]; exclude?: string[] }) {
  return {
    input: './server/openapi.json',
    output: `${workspace}/src/api/generated`,
    parser: { filters: { tags, orphans: false } },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      '@tanstack/react-query',
      { name: 'zod', dates: { offset: true }, requests: false, responses: false },
    ],
  } satisfies UserConfig;
}

export default defineConfig([
  createConfig('mobile', { exclude: ['admin'] }),
  createConfig('admin', { include: ['admin'] }),
]);
