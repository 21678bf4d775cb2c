import { DomainError, type Market, type MarketCatalog } from '@oriole/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { listData } from './collections';
import type { ServerContext } from './serverContext';

type CatalogSource = Pick<ServerContext, 'collections'>;

/** Refuses with `market_unavailable` when the market is not published. */
export async function readMarket(
  { collections }: CatalogSource,
  marketId: string,
  transaction?: Transaction,
): Promise<Market> {
  const reference = collections.markets.doc(marketId);
  const market = (await (transaction?.get(reference) ?? reference.get())).data();
  if (!market) {
    throw new DomainError('market_unavailable', `market ${marketId} is not published`);
  }
  return market;
}

/** Reads the current prices, inactive vehicle types included. Nothing is cached, so a price edit applies at once. */
export async function readMarketCatalog(context: CatalogSource, marketId: string): Promise<MarketCatalog> {
  const [market, vehicleTypes, addOns] = await Promise.all([
    readMarket(context, marketId),
    context.collections.vehicleTypes(marketId).get(),
    context.collections.addOns(marketId).get(),
  ]);
  return { market, vehicleTypes: listData(vehicleTypes), addOns: listData(addOns) };
}
