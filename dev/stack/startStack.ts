import { existsSync } from 'node:fs';
import path from 'node:path';
import { LAUNCH_MARKETS, type MarketCatalog, type MarketDefinition } from '@oriole/domain';
import { buildLaunchMarkets, buildMarket } from '../../scripts/markets/buildLaunchMarkets';
import { TILE_ASSETS_DIRECTORY } from '../../scripts/markets/marketPaths';
import { writeTileAssets } from '../../scripts/markets/writeTileAssets';
import { SAMPLE_MARKET } from '../seed/markets';
import { seedDevData } from '../seed/seedDevData';
import { LOOPBACK_HOST } from '../stackAddresses';
import type { BackgroundProcess } from './BackgroundProcess';
import { EMULATOR_PORT_NAMES, spawnEmulators, waitForEmulators } from './emulators';
import { spawnFrontend, waitForFrontend, type FrontendName } from './frontends';
import { checkEmulatorPrerequisites, checkPortsAreFree } from './prerequisites';
import { ROOT_DIRECTORY } from './stackConfig';
import { addCleanup } from './stackLifetime';
import { startTaskRunner } from './taskRunner';

export interface StackOptions {
  /** `all` adds every launch market whose geodata is present to the sample market. */
  markets: 'sample' | 'all';
  frontends?: FrontendName[];
  /** Without it, tasks run only when a test advances the clock. */
  shouldRunTasks?: boolean;
  /** The address of the emulators and the phone's Metro, for a phone on the LAN. Loopback by default. */
  lanAddress?: string;
}

async function buildDatasets(markets: StackOptions['markets']): Promise<MarketDefinition[]> {
  await buildMarket(SAMPLE_MARKET.id, path.join(ROOT_DIRECTORY, 'dev/sample-market'));
  if (!existsSync(TILE_ASSETS_DIRECTORY)) {
    // The phone's code imports the manifest, even when it lists no city.
    await writeTileAssets(new Map());
  }
  const launchMarketIds = markets === 'all' ? await buildLaunchMarkets() : [];
  return [...LAUNCH_MARKETS.filter(({ id }) => launchMarketIds.includes(id)), SAMPLE_MARKET];
}

function stopOnExit(server: BackgroundProcess): BackgroundProcess {
  addCleanup(() => server.stop());
  return server;
}

/** Starts and seeds a stack, and returns its markets. Call it inside `runWithCleanup`, which stops everything. */
export async function startStack({
  markets,
  frontends = [],
  shouldRunTasks = false,
  lanAddress,
}: StackOptions): Promise<MarketCatalog[]> {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(LOOPBACK_HOST, [...EMULATOR_PORT_NAMES, ...frontends]);

  const emulators = stopOnExit(await spawnEmulators(lanAddress ? '0.0.0.0' : LOOPBACK_HOST));
  const definitions = await buildDatasets(markets);
  // Each Metro empties NativeWind's shared cache as it starts, so they start one after the other.
  for (const name of frontends) {
    await waitForFrontend(name, stopOnExit(spawnFrontend(name, lanAddress)));
  }
  await waitForEmulators(emulators);

  const catalogs = await seedDevData(definitions);
  if (shouldRunTasks) {
    addCleanup(startTaskRunner());
  }
  return catalogs;
}
