export * from './useDriver';
export * from './useEarnings';
export * from './writeDriverPosition';
