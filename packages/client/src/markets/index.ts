export * from './useMarkets';
