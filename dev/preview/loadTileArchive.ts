import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

const protocol = new Protocol();

addProtocol('pmtiles', protocol.tile);

/** A phone bundles its tiles, so the preview reads the whole archive once and draws from it when offline too. */
export function loadTileArchive(url: string): void {
  if (protocol.get(url)) {
    return;
  }
  const archive = fetch(url).then((response) => response.arrayBuffer());
  protocol.add(
    new PMTiles({
      getKey: () => url,
      getBytes: async (offset, length) => ({ data: (await archive).slice(offset, offset + length) }),
    }),
  );
}
