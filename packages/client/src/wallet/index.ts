export * from './transactionDescriptions';
export * from './useTopUpForm';
export * from './useWallet';
export * from './useWithdrawalForm';
