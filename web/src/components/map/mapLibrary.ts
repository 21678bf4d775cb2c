import * as maplibre from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { Protocol } from 'pmtiles';

const GLYPH_URLS = import.meta.glob<string>('./*/*.pbf', {
  base: '../../../../packages/client/assets/glyphs',
  query: '?url',
  import: 'default',
  eager: true,
});

/** A static host answers an unknown path with index.html, so a range that is not bundled fails here instead. */
async function loadGlyphs(
  { url }: maplibre.RequestParameters,
  { signal }: AbortController,
): Promise<{ data: ArrayBuffer }> {
  const bundledUrl = GLYPH_URLS[decodeURI(url).replace('glyphs://bundle', '.')];
  if (!bundledUrl) {
    throw new Error(`no bundled glyph range matches ${url}`);
  }
  const response = await fetch(bundledUrl, { signal });
  return { data: await response.arrayBuffer() };
}

maplibre.setWorkerUrl(workerUrl);
maplibre.addProtocol('pmtiles', new Protocol().tile);
maplibre.addProtocol('glyphs', loadGlyphs);

export { maplibre };
