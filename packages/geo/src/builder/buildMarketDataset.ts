import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { DATASET_FILES, DATASET_FORMAT_VERSION, readMetadata, writeMetadata } from '../dataset/datasetFormat';
import { getBounds, isInBounds, isInServiceArea } from '../dataset/serviceArea';
import { writeRoadGraph } from '../routing/roadGraph';
import { collectEntries, listCityNames } from './addresses/collectEntries';
import { createEntryTokenizer } from './addresses/createEntryTokenizer';
import { createNeighbourhoodFinder } from './addresses/createNeighbourhoodFinder';
import { writeAddressIndex, writeStreets } from './addresses/writeAddressIndex';
import { numberNodes } from './roads/adjacency';
import { buildRoadGraph } from './roads/buildRoadGraph';
import { keepLargestComponent } from './roads/keepLargestComponent';
import { splitRoads } from './roads/splitRoads';
import { checkBasemap } from './sources/checkBasemap';
import { readAddresses } from './sources/readAddresses';
import { readBoundary } from './sources/readBoundary';
import { readOsmExtract } from './sources/readOsmExtract';
import { assertSourceFileExists, SOURCE_FILES, SourceFileError } from './sources/sourceFiles';

export interface BuildOptions {
  /** Holds the four `SOURCE_FILES`. */
  sourceDirectory: string;
  outputDirectory: string;
}

export type BuildOutcome = 'built' | 'up_to_date';

/** Throws a `SourceFileError` for a missing or broken source file, and then leaves an existing dataset unchanged. */
export async function buildMarketDataset({ sourceDirectory, outputDirectory }: BuildOptions): Promise<BuildOutcome> {
  const sourceHash = await hashSourceFiles(sourceDirectory);
  if (isBuiltFrom(outputDirectory, sourceHash)) {
    return 'up_to_date';
  }

  const basemapPath = path.join(sourceDirectory, SOURCE_FILES.basemap);
  await checkBasemap(basemapPath);
  const databaseBytes = await buildDatabase(sourceDirectory, sourceHash);

  // The database records sourceHash, so it is written last: an interrupted build is never taken as up to date.
  await mkdir(outputDirectory, { recursive: true });
  await writeFileAtomically(path.join(outputDirectory, DATASET_FILES.basemap), await readFile(basemapPath));
  await writeFileAtomically(path.join(outputDirectory, DATASET_FILES.database), databaseBytes);
  return 'built';
}

export async function isDatasetUpToDate({ sourceDirectory, outputDirectory }: BuildOptions): Promise<boolean> {
  return isBuiltFrom(outputDirectory, await hashSourceFiles(sourceDirectory));
}

async function buildDatabase(sourceDirectory: string, sourceHash: string): Promise<Buffer> {
  const extractPath = path.join(sourceDirectory, SOURCE_FILES.extract);
  const addressesPath = path.join(sourceDirectory, SOURCE_FILES.addresses);
  const serviceArea = await readBoundary(path.join(sourceDirectory, SOURCE_FILES.boundary));
  const bounds = getBounds(serviceArea.flat(2));

  const addresses = await readAddresses(addressesPath);
  if (addresses.length > 0 && !addresses.some((address) => isInBounds(bounds, address))) {
    throw new SourceFileError(addressesPath, `no address lies inside ${SOURCE_FILES.boundary}`);
  }

  const extract = await readOsmExtract(extractPath);
  const segments = keepLargestComponent(numberNodes(splitRoads(extract)));
  if (!segments.some(({ path: [start] }) => isInServiceArea(serviceArea, { lng: start![0], lat: start![1] }))) {
    throw new SourceFileError(extractPath, `no connected drivable road lies inside ${SOURCE_FILES.boundary}`);
  }

  const entries = collectEntries({ addresses, places: extract.places, segments, bounds });
  const tokenizeEntry = createEntryTokenizer(entries, createNeighbourhoodFinder(extract.places, addresses));

  const database = new Database(':memory:');
  try {
    database.transaction(() => {
      const cityNames = listCityNames(extract.places);
      writeMetadata(database, { formatVersion: DATASET_FORMAT_VERSION, sourceHash, serviceArea, cityNames });
      writeRoadGraph(database, buildRoadGraph(segments, writeStreets(database, segments)));
      writeAddressIndex(database, entries, tokenizeEntry);
    })();
    return database.serialize();
  } finally {
    database.close();
  }
}

async function hashSourceFiles(sourceDirectory: string): Promise<string> {
  const hash = createHash('sha256');
  for (const fileName of Object.values(SOURCE_FILES)) {
    const filePath = path.join(sourceDirectory, fileName);
    assertSourceFileExists(filePath);
    hash.update(await readFile(filePath));
  }
  return hash.digest('hex');
}

function isBuiltFrom(outputDirectory: string, sourceHash: string): boolean {
  if (!Object.values(DATASET_FILES).every((fileName) => existsSync(path.join(outputDirectory, fileName)))) {
    return false;
  }
  const database = new Database(path.join(outputDirectory, DATASET_FILES.database), { readonly: true });
  try {
    const metadata = readMetadata(database);
    return metadata.formatVersion === DATASET_FORMAT_VERSION && metadata.sourceHash === sourceHash;
  } catch {
    // A damaged dataset is rebuilt like an outdated one.
    return false;
  } finally {
    database.close();
  }
}

/** A process that has the old file open keeps reading it, and no process sees a partial file. */
async function writeFileAtomically(filePath: string, bytes: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
