import { joinLoadables, type Loadable } from '@oriole/client/core';
import { useCurrentMarket } from '@oriole/client/markets';
import { useWalletBalance } from '@oriole/client/wallet';
import type { Market } from '@oriole/domain';

export interface WalletAccount {
  market: Market;
  balance: number;
}

/** The wallet in the currency of the customer's city. */
export function useWalletAccount(): Loadable<WalletAccount> {
  const currentMarket = useCurrentMarket();
  return joinLoadables(currentMarket, useWalletBalance(currentMarket.data?.currency), (market, balance) => ({
    market,
    balance,
  }));
}
