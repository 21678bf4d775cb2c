import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { createMarketDatasets, DATASET_FILES, openMarketDataset } from '..';
import { encodeOsmPbf } from '../testing/encodeOsmPbf';
import { ADDRESS_HEADER, createPoint, writeSourceFiles } from '../testing/testCity';
import { buildMarketDataset, SOURCE_FILES } from '.';

const createAddressFile = (...rows) => gzipSync([ADDRESS_HEADER, ...rows].join('\r\n'));
const NEW_ADDRESS_FILE = createAddressFile(',1 New Road,,,,,,1,100');

function replaceSourceFile({ sourceDirectory }, fileName, getContent) {
  const filePath = path.join(sourceDirectory, fileName);
  writeFileSync(filePath, getContent(readFileSync(filePath)));
  return filePath;
}

function searchTitles({ outputDirectory }, query) {
  const dataset = openMarketDataset(outputDirectory);
  const matches = dataset.searchAddresses({ query, near: null, language: 'en' });
  dataset.close();
  return matches.map(({ title }) => title);
}

async function buildDirectories() {
  const directories = writeSourceFiles({ addresses: [{ address: '1 Old Road', offset: [0, 0] }] });
  await buildMarketDataset(directories);
  return directories;
}

describe('buildMarketDataset', () => {
  test('writes the database and the basemap, and no temporary file', async () => {
    const { outputDirectory } = await buildDirectories();

    expect(readdirSync(outputDirectory).sort()).toEqual([DATASET_FILES.basemap, DATASET_FILES.database]);
  });

  test('skips a dataset that is up to date', async () => {
    expect(await buildMarketDataset(await buildDirectories())).toBe('up_to_date');
  });

  test('rebuilds after a source file changes', async () => {
    const directories = await buildDirectories();
    replaceSourceFile(directories, SOURCE_FILES.addresses, () => NEW_ADDRESS_FILE);

    await buildMarketDataset(directories);

    expect(searchTitles(directories, '1 New Road')).toEqual(['1 New Road']);
  });

  test('rebuilds a damaged dataset', async () => {
    const directories = await buildDirectories();
    writeFileSync(path.join(directories.outputDirectory, DATASET_FILES.database), 'damaged');

    expect(await buildMarketDataset(directories)).toBe('built');
  });

  test('does not disturb a reader of the previous dataset', async () => {
    const directories = await buildDirectories();
    const dataset = openMarketDataset(directories.outputDirectory);
    replaceSourceFile(directories, SOURCE_FILES.addresses, () => NEW_ADDRESS_FILE);

    await buildMarketDataset(directories);

    expect(dataset.reverseGeocode(createPoint(0, 0), 'en').title).toBe('1 Old Road');
    dataset.close();
  });

  test('keeps the previous dataset when the build fails', async () => {
    const directories = await buildDirectories();
    replaceSourceFile(directories, SOURCE_FILES.extract, () => 'broken');

    await expect(buildMarketDataset(directories)).rejects.toThrow();

    expect(searchTitles(directories, '1 Old Road')).toEqual(['1 Old Road']);
  });

  test('reads an address file with a byte order mark and quoted fields', async () => {
    const directories = writeSourceFiles();
    const csv = `\uFEFF${ADDRESS_HEADER}\n"The ""Ark"", East",,,,,,,1,100\n`;
    replaceSourceFile(directories, SOURCE_FILES.addresses, () => gzipSync(csv));

    await buildMarketDataset(directories);

    expect(searchTitles(directories, 'ark east')).toEqual(['The "Ark", East']);
  });
});

describe('a broken source file', () => {
  test.each(Object.values(SOURCE_FILES))('names a missing %s', async (fileName) => {
    const directories = writeSourceFiles();
    const filePath = path.join(directories.sourceDirectory, fileName);
    rmSync(filePath);

    await expect(buildMarketDataset(directories)).rejects.toThrow(`${filePath}: file does not exist`);
  });

  test.each([
    ['extract', 'not valid OSM PBF (the file is empty)', () => ''],
    ['extract', 'not valid OSM PBF (the file is truncated', (bytes) => bytes.subarray(0, -10)],
    ['extract', 'not valid OSM PBF (the file is truncated or in another format', () => '<?xml version="1.0"?><osm/>'],
    ['extract', 'not valid OSM PBF (incorrect data check)', (bytes) => bytes.fill(0, bytes.length - 4)],
    ['extract', 'no connected drivable road lies inside', () => encodeOsmPbf({ nodes: [], ways: [] })],
    ['addresses', 'not valid gzip', () => ADDRESS_HEADER],
    ['addresses', 'not valid UTF-8', () => gzipSync(Buffer.from([0xa5, 0x78, 0xa5, 0x5f]))],
    ['addresses', 'the header row lacks the columns lat, lng', () => gzipSync(ADDRESS_HEADER.replace(',lat,lng', ''))],
    ['addresses', 'row 2: expected 9 fields, found 2', () => createAddressFile('a,b')],
    ['addresses', 'row 2: Quoted field unterminated', () => createAddressFile('"a,,,,,,,1,100')],
    ['addresses', 'row 3: lat must be a number', () => createAddressFile('a,,,,,,,1,100', 'b,,,,,,,100,1')],
    ['addresses', 'row 2: lng must be a number', () => createAddressFile('a,,,,,,,1,')],
    [
      'addresses',
      'row 2: name, address, name_zh and address_zh are all empty',
      () => createAddressFile(',,,,,,,1,100'),
    ],
    ['addresses', 'no address lies inside', () => createAddressFile('a,,,,,,,50,10')],
    ['boundary', 'not valid JSON', () => '{'],
    ['boundary', 'expected a Polygon or MultiPolygon', () => '{"type":"Feature","geometry":{"type":"Point"}}'],
    ['basemap', 'not a PMTiles version 3 archive', () => 'SQLite format 3'],
    ['basemap', 'truncated: expected 200 bytes, found 127', (bytes) => bytes.fill(200, 64, 65)],
  ])('names the %s file and says "%s"', async (fileKey, expectedReason, getContent) => {
    const directories = writeSourceFiles();
    const filePath = replaceSourceFile(directories, SOURCE_FILES[fileKey], getContent);

    await expect(buildMarketDataset(directories)).rejects.toThrow(`${filePath}: ${expectedReason}`);
  });
});

describe('createMarketDatasets', () => {
  test('opens a dataset once', async () => {
    const datasets = createMarketDatasets(path.dirname((await buildDirectories()).outputDirectory));
    const dataset = datasets.getDataset('test-city');

    expect(datasets.getDataset('test-city')).toBe(dataset);
    dataset.close();
  });

  test.each(['atlantis', './test-city'])('refuses the market id %s', async (marketId) => {
    const datasets = createMarketDatasets(path.dirname((await buildDirectories()).outputDirectory));

    expect(() => datasets.getDataset(marketId)).toThrow(expect.objectContaining({ code: 'market_unavailable' }));
  });
});
