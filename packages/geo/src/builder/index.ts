export { buildMarketDataset, isDatasetUpToDate } from './buildMarketDataset';
export { readAddresses, type AddressRow } from './sources/readAddresses';
export { SOURCE_FILES } from './sources/sourceFiles';
