import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@oriole/domain';
import { createMapStyle } from './mapStyle';
import { createRouteFeatures } from './routeLayers';
import { interpolatePose } from './vehiclePose';
import { getFitBounds } from './viewport';

const URLS = { tilesUrl: 'file:///tiles.pmtiles', glyphsUrl: 'file:///glyphs' };

describe('createMapStyle', () => {
  test.each(LANGUAGES)('needs no sprite in %s', (language) => {
    expect(JSON.stringify(createMapStyle({ ...URLS, language }))).not.toContain('icon-image');
  });

  test('gives every label layer a bundled font', () => {
    const bundledFonts = fs.readdirSync(path.join(__dirname, '../../assets/glyphs'));

    const fonts = createMapStyle({ ...URLS, language: 'en' }).layers.flatMap((layer) =>
      layer.type === 'symbol' ? layer.layout?.['text-font'] : [],
    );

    expect(bundledFonts).toEqual(expect.arrayContaining([...new Set(fonts)]));
  });
});

test('createRouteFeatures drops a line with fewer than two positions', () => {
  expect(createRouteFeatures([{ kind: 'travelled', path: [[103.8, 1.3]] }]).features).toEqual([]);
});

describe('getFitBounds', () => {
  test('contains a route that bulges beyond its stops', () => {
    const stops = [
      { lat: 1, lng: 103 },
      { lat: 2, lng: 104 },
    ];

    expect(getFitBounds(stops, [{ kind: 'remaining', path: [[105, 1.5]] }])).toEqual([103, 1, 105, 2]);
  });

  test('gives a single stop an area', () => {
    const [west, south, east, north] = getFitBounds([{ lat: 1, lng: 103 }]);

    expect([east - west, north - south]).toEqual([expect.closeTo(0.005), expect.closeTo(0.005)]);
  });

  test('is null when there is nothing to fit', () => {
    expect(getFitBounds([])).toBeNull();
  });
});

describe('interpolatePose', () => {
  test('is halfway at a progress of 0.5', () => {
    expect(interpolatePose({ lat: 0, lng: 0, headingDeg: 0 }, { lat: 2, lng: 4, headingDeg: 0 }, 0.5)).toMatchObject({
      lat: 1,
      lng: 2,
    });
  });

  test('turns through north instead of the long way round', () => {
    const pose = interpolatePose({ lat: 0, lng: 0, headingDeg: 350 }, { lat: 0, lng: 0, headingDeg: 10 }, 0.125);

    expect(pose.headingDeg).toBe(360);
  });
});
