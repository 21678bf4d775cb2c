export { buildMarketDataset, type BuildOptions, type BuildOutcome } from './buildMarketDataset';
export { SOURCE_FILES, SourceFileError } from './sources/sourceFiles';
