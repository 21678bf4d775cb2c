export { createMarketDatasets } from './dataset/createMarketDatasets';
export { DATASET_FILES } from './dataset/datasetFormat';
export type { AddressQuery, MarketDataset, MarketDatasets } from './dataset/marketDataset';
export { openMarketDataset } from './dataset/openMarketDataset';
