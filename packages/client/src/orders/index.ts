export * from './useOrder';
