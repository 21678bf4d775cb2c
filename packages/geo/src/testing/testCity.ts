import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { toLngLat } from '@oriole/domain';
import CheapRuler from 'cheap-ruler';
import Papa from 'papaparse';
import { openMarketDataset } from '..';
import { buildMarketDataset, SOURCE_FILES } from '../builder';
import { encodeOsmPbf } from './encodeOsmPbf';

export const ADDRESS_HEADER = 'name,address,name_zh,address_zh,district,district_zh,postcode,lat,lng';

const SAMPLE_SOURCE_DIRECTORY = path.join(__dirname, '../../../../dev/sample-market');
const ORIGIN = [100, 1];
const ruler = new CheapRuler(ORIGIN[1], 'meters');
const temporaryRoot = mkdtempSync(path.join(tmpdir(), 'oriole-geo-'));
const openDatasets = [];

afterAll(() => {
  openDatasets.forEach((dataset) => dataset.close());
  rmSync(temporaryRoot, { recursive: true });
});

/** A test city's service area reaches 10 km from the origin in each direction. */
export function createPoint(eastM, northM) {
  const [lng, lat] = ruler.offset(ORIGIN, eastM, northM);
  return { lat, lng };
}

/** `offsets` are `[eastM, northM]`. Roads connect where they share an offset. `null` is a node outside the extract. */
export function createRoad(tags, ...offsets) {
  return { tags: { highway: 'residential', ...tags }, offsets };
}

export function createDirectories() {
  const directory = mkdtempSync(path.join(temporaryRoot, 'city-'));
  return { sourceDirectory: path.join(directory, 'source'), outputDirectory: path.join(directory, 'test-city') };
}

/** An address or a place has an `offset`, and an address has the CSV's column names as keys. */
export function writeSourceFiles({ ways = [createRoad({}, [0, 0], [1000, 0])], addresses = [], places = [] } = {}) {
  const directories = createDirectories();
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]) => toLngLat(createPoint(east * 10_000, north * 10_000)));
  const rows = addresses.map(({ offset, ...fields }) => ({ ...fields, ...createPoint(...offset) }));
  const contents = {
    [SOURCE_FILES.extract]: encodeExtract(ways, places),
    [SOURCE_FILES.addresses]: gzipSync(Papa.unparse({ fields: ADDRESS_HEADER.split(','), data: rows })),
    [SOURCE_FILES.boundary]: JSON.stringify({ type: 'Feature', geometry: { type: 'Polygon', coordinates: [ring] } }),
    [SOURCE_FILES.basemap]: Buffer.from('PMTiles\x03'.padEnd(127, '\0')),
  };
  mkdirSync(directories.sourceDirectory);
  for (const [fileName, content] of Object.entries(contents)) {
    writeFileSync(path.join(directories.sourceDirectory, fileName), content);
  }
  return directories;
}

export function buildTestCity(city) {
  return buildAndOpen(writeSourceFiles(city));
}

export function buildSampleMarket(outputDirectory = createDirectories().outputDirectory) {
  return buildAndOpen({ sourceDirectory: SAMPLE_SOURCE_DIRECTORY, outputDirectory });
}

async function buildAndOpen(directories) {
  await buildMarketDataset(directories);
  const dataset = openMarketDataset(directories.outputDirectory);
  openDatasets.push(dataset);
  return dataset;
}

function encodeExtract(ways, places) {
  const offsetKeys = [...new Set(ways.flatMap(({ offsets }) => offsets.filter(Boolean).map(String)))];
  const wayNodes = offsetKeys.map((key) => createPoint(...key.split(',').map(Number)));
  const placeNodes = places.map(({ offset, ...tags }) => ({ ...createPoint(...offset), tags }));
  return encodeOsmPbf({
    nodes: [...wayNodes, ...placeNodes].map((node, index) => ({ ...node, id: index + 1 })),
    ways: ways.map(({ tags, offsets }) => ({
      tags,
      nodeIds: offsets.map((offset) => offsetKeys.indexOf(String(offset)) + 1),
    })),
  });
}
