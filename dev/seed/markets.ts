import { createMarketCatalog, marketDefinitionSchema, type MarketCatalog, type MarketDefinition } from '@oriole/domain';
import { createMarketDatasets } from '@oriole/geo';
import { publishMarket } from '../../functions/src/core/publishMarket';
import sampleMarketJson from '../sample-market/market.json';
import { getAdminContext } from '../stack/adminContext';
import { DATASETS_DIRECTORY } from '../stack/stackConfig';

export const SAMPLE_MARKET = marketDefinitionSchema.parse(sampleMarketJson);

export const marketDatasets = createMarketDatasets(DATASETS_DIRECTORY);

/** Publishes a market whose dataset is built. */
export async function seedMarket(definition: MarketDefinition): Promise<MarketCatalog> {
  const catalog = createMarketCatalog(definition, marketDatasets.getDataset(definition.id).bounds);
  await publishMarket(getAdminContext(), catalog);
  return catalog;
}
