export * from './routeLines';
export * from './trackingDescriptions';
export * from './useChat';
export * from './useOrder';
export * from './useOrderList';
export * from './useTracking';
