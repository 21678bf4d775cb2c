import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { getStackConfig, ROOT_DIRECTORY } from '../stack/stackConfig';
import { LOOPBACK_HOST } from '../stackAddresses';

const { directory, ports, portOffset } = getStackConfig();
const serverOptions = { host: LOOPBACK_HOST, port: ports.web, strictPort: true };

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(directory, 'vite'),
  plugins: [react()],
  css: { postcss: path.join(ROOT_DIRECTORY, 'web') },
  define: { 'import.meta.env.VITE_PORT_OFFSET': JSON.stringify(String(portOffset)) },
  server: serverOptions,
  preview: serverOptions,
  build: { outDir: path.join(directory, 'web'), emptyOutDir: true, assetsInlineLimit: 0 },
});
