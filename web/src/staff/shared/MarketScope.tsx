import { useFormatters, type Formatters } from '@oriole/client/formatting';
import { useMarketCatalog } from '@oriole/client/markets';
import type { MarketCatalog } from '@oriole/domain';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { QueryState, SkeletonList } from '../../components';

const CatalogContext = createContext<MarketCatalog | null>(null);

interface MarketScopeProps {
  marketId: string | undefined;
  children: ReactNode;
}

/** Gives its children a market. Scopes nest, since a search can open an order or a driver of another market. */
export function MarketScope({ marketId, children }: MarketScopeProps): ReactElement {
  return (
    <QueryState
      query={useMarketCatalog(marketId)}
      skeleton={<SkeletonList rowCount={6} className="p-desktop-gutter" />}
    >
      {(catalog) => (
        <CatalogContext key={marketId} value={catalog}>
          {children}
        </CatalogContext>
      )}
    </QueryState>
  );
}

export function useScopedMarket(): MarketCatalog & { formatters: Formatters } {
  const catalog = useContext(CatalogContext);
  if (!catalog) {
    throw new Error('useScopedMarket requires a MarketScope ancestor');
  }
  return { ...catalog, formatters: useFormatters(catalog.market) };
}
