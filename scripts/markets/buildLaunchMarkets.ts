import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LAUNCH_MARKETS } from '@oriole/domain';
import { DATASET_FILES } from '@oriole/geo';
import { buildMarketDataset, isDatasetUpToDate } from '@oriole/geo/builder';
import { GEODATA_DIRECTORY, MARKETS_DIRECTORY } from './marketPaths';
import { writeTileAssets } from './writeTileAssets';

export async function buildMarket(marketId: string, sourceDirectory: string): Promise<void> {
  const startedAt = performance.now();
  const outputDirectory = path.join(MARKETS_DIRECTORY, marketId);
  const outcome = await buildMarketDataset({ sourceDirectory, outputDirectory });
  const elapsedS = ((performance.now() - startedAt) / 1000).toFixed(1);
  console.log(`${marketId}: ${outcome === 'built' ? `built in ${elapsedS} s` : 'up to date'}`);
}

/** Builds each launch market that has source files, and the app's tile assets. Returns the ids that have a dataset. */
export async function buildLaunchMarkets(): Promise<string[]> {
  const launchIds = LAUNCH_MARKETS.map(({ id }) => id);
  const marketIds = launchIds.filter((id) => existsSync(path.join(GEODATA_DIRECTORY, id)));
  const skippedIds = launchIds.filter((id) => !marketIds.includes(id));
  if (skippedIds.length > 0) {
    console.log(`${skippedIds.join(', ')}: skipped, no source files in ${GEODATA_DIRECTORY}`);
  }

  const outcomes = await Promise.allSettled(marketIds.map(buildInChildProcess));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  await writeTileAssets(new Map(marketIds.map((id) => [id, path.join(MARKETS_DIRECTORY, id, DATASET_FILES.basemap)])));
  return marketIds;
}

/** A build is CPU-bound and needs up to 1 GB. In their own processes, cities build in parallel and then free it. */
async function buildInChildProcess(marketId: string): Promise<void> {
  const sourceDirectory = path.join(GEODATA_DIRECTORY, marketId);
  if (await isDatasetUpToDate({ sourceDirectory, outputDirectory: path.join(MARKETS_DIRECTORY, marketId) })) {
    console.log(`${marketId}: up to date`);
    return;
  }
  console.log(`${marketId}: building the dataset`);
  const args = ['--import=tsx', 'buildMarketProcess.ts', marketId, sourceDirectory];
  const [exitCode, signal] = await once(spawn(process.execPath, args, { cwd: __dirname, stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${marketId}: the build failed with ${signal ?? `exit code ${exitCode}`}`);
  }
}
