import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const STACK_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/stacks', process.env.VITE_PORT_OFFSET ?? '0');

// The launcher passes --port and VITE_PORT_OFFSET, because Vite cannot load the workspaces' TypeScript in this file.
export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(STACK_DIRECTORY, 'vite'),
  plugins: [react()],
  css: { postcss: path.join(ROOT_DIRECTORY, 'web') },
  server: { host: '127.0.0.1', strictPort: true },
  build: { outDir: path.join(STACK_DIRECTORY, 'web'), emptyOutDir: true, assetsInlineLimit: 0 },
});
