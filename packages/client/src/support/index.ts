export * from './useSupport';
