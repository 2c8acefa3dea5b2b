import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The session cookie is same-site, so the back office and the API share one origin.
const apiUrl = process.env.PUBLIC_BASE_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1400 },
  server: { port: 5173, strictPort: true, proxy: { '/api/': apiUrl, '/media/': apiUrl } },
});
