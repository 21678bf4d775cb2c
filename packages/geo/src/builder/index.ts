export { buildMarketDataset, type BuildOptions, type BuildOutcome } from './buildMarketDataset';
export { SOURCE_FILES, SourceFileError } from './sources/sourceFiles';
export { readAddresses, type AddressRow } from './sources/readAddresses';
