export * from './useWallet';
