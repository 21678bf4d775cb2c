import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '@oriole/domain';
import { layers, namedFlavor } from '@protomaps/basemaps';
import flavor from './flavor.json';

const BASEMAP_SOURCE_ID = 'basemap';

export const MAP_BACKGROUND_COLOR = flavor.overrides.background;

export interface MapStyleOptions {
  /** The absolute URL of the market's PMTiles archive, without the `pmtiles://` prefix. */
  tilesUrl: string;
  /** The absolute URL of the directory that holds `{fontstack}/{range}.pbf`, without a trailing slash. */
  glyphsUrl: string;
  language: Language;
}

const layerOverrides: Record<string, { minzoom?: number; layout?: object } | undefined> = flavor.layerOverrides;

function applyLayerOverride(layer: LayerSpecification): LayerSpecification {
  const override = layerOverrides[layer.id];
  return { ...layer, ...override, layout: { ...layer.layout, ...override?.layout } };
}

export function createMapStyle({ tilesUrl, glyphsUrl, language }: MapStyleOptions): StyleSpecification {
  const basemapLayers = layers(BASEMAP_SOURCE_ID, { ...namedFlavor('light'), ...flavor.overrides }, { lang: language });
  return {
    version: 8,
    glyphs: `${glyphsUrl}/{fontstack}/{range}.pbf`,
    sources: { [BASEMAP_SOURCE_ID]: { type: 'vector', url: `pmtiles://${tilesUrl}` } },
    layers: basemapLayers.filter((layer) => !flavor.hiddenLayers.includes(layer.id)).map(applyLayerOverride),
  };
}
