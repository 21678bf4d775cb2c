import { existsSync } from 'node:fs';
import path from 'node:path';
import { LAUNCH_MARKETS } from '@oriole/domain';
import { DATASET_FILES } from '@oriole/geo';
import { buildMarketDataset } from '@oriole/geo/builder';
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
  const marketIds: string[] = [];
  for (const { id } of LAUNCH_MARKETS) {
    const sourceDirectory = path.join(GEODATA_DIRECTORY, id);
    if (existsSync(sourceDirectory)) {
      await buildMarket(id, sourceDirectory);
      marketIds.push(id);
    } else {
      console.log(`${id}: skipped, ${sourceDirectory} does not exist`);
    }
  }
  await writeTileAssets(new Map(marketIds.map((id) => [id, path.join(MARKETS_DIRECTORY, id, DATASET_FILES.basemap)])));
  return marketIds;
}
