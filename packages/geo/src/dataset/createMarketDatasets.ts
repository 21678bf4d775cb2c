import path from 'node:path';
import { documentIdSchema, DomainError } from '@oriole/domain';
import type { MarketDataset, MarketDatasets } from './marketDataset';
import { openMarketDataset } from './openMarketDataset';

/** `rootDirectory` holds one dataset directory per market id. */
export function createMarketDatasets(rootDirectory: string): MarketDatasets {
  const openDatasets = new Map<string, MarketDataset>();

  function getDataset(marketId: string): MarketDataset {
    if (!documentIdSchema.safeParse(marketId).success) {
      throw new DomainError('market_unavailable', `marketId ${JSON.stringify(marketId)} is not a valid id`);
    }
    const dataset = openDatasets.get(marketId) ?? openMarketDataset(path.join(rootDirectory, marketId));
    openDatasets.set(marketId, dataset);
    return dataset;
  }

  return { getDataset };
}
