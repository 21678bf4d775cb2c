export * from './collections';
export * from './functionArea';
export * from './keyedHash';
export { logError } from './logging';
export * from './marketCatalog';
export * from './serverContext';
export * from './staffAction';
export * from './tasks';
