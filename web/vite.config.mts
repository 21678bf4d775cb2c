import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv, type Plugin } from 'vite';
import launchMarkets from '../packages/domain/src/market/markets.json' with { type: 'json' };
import { parseWebSettings } from './src/app/settings.mts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Writes `tiles/<marketId>.pmtiles` for each launch market whose dataset has been built. */
function emitMarketTiles(): Plugin {
  return {
    name: 'emit-market-tiles',
    generateBundle() {
      for (const { id } of launchMarkets) {
        const tilesPath = path.join(ROOT_DIRECTORY, 'build/markets', id, 'basemap.pmtiles');
        if (existsSync(tilesPath)) {
          this.emitFile({ type: 'asset', fileName: `tiles/${id}.pmtiles`, source: readFileSync(tilesPath) });
        } else {
          this.warn(`market ${id} has no tiles at ${tilesPath}; run npm run market:build`);
        }
      }
    },
  };
}

export default defineConfig(({ mode }) => {
  parseWebSettings(loadEnv(mode, ROOT_DIRECTORY));
  return {
    envDir: ROOT_DIRECTORY,
    plugins: [react(), emitMarketTiles()],
    // Inlined artwork would make every page download all of it.
    build: { assetsInlineLimit: 0 },
  };
});
