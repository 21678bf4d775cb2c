import { useLiveDocument } from '@oriole/client/core';
import { useFormatters } from '@oriole/client/formatting';
import { useMarkets } from '@oriole/client/markets';
import { ADD_ON_IDS, collectionPaths, type AuditLogEntry, type LocalizedText, type Market } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { useStaffTranslate } from '../locales';
import { staffPaths } from '../paths';
import { NO_VALUE } from '../shared/figureFormats';
import { useScopedMarket } from '../shared/MarketScope';
import { OrderLink } from '../shared/OrderLink';
import { TEXT_LINK_CLASSES, useUserName } from '../shared/users';
import { describeAuditDetails } from './auditDescriptions';

/** The fields that name a changed document. Each collection has some of them. */
interface TargetDocument {
  id?: string;
  reference?: string;
  userId?: string;
  code?: string;
  name?: LocalizedText;
  marketId?: string;
}

interface AuditSubject {
  target: TargetDocument | null | undefined;
  /** Undefined for wallet money, which belongs to a currency. */
  market: Market | undefined;
  /** A market that writes the entry's amounts correctly. */
  amountMarket: Market | undefined;
}

function useAuditSubject({ targetPath, details }: AuditLogEntry): AuditSubject {
  const target = useLiveDocument<TargetDocument>(targetPath).data;
  const markets = useMarkets().data ?? [];
  const market = markets.find(
    ({ id }) => id === target?.marketId || targetPath.startsWith(`${collectionPaths.markets}/${id}/`),
  );
  return { target, market, amountMarket: market ?? markets.find(({ currency }) => currency === details.currency) };
}

function TargetName({ path, target }: { path: string; target: TargetDocument }): ReactNode {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const userName = useUserName(target.userId ?? null);
  const [collectionPath, id = ''] = path.split('/');
  const addOnId = ADD_ON_IDS.find((candidate) => candidate === target.id);

  switch (collectionPath) {
    case collectionPaths.orders:
      return <OrderLink orderId={id} reference={target.reference ?? ''} />;
    case collectionPaths.drivers:
    case collectionPaths.supportRequests:
      return (
        <Link
          to={collectionPath === collectionPaths.drivers ? staffPaths.driver(id) : staffPaths.supportRequest(id)}
          className={TEXT_LINK_CLASSES}
        >
          {userName || t('common.loading')}
        </Link>
      );
    case collectionPaths.markets:
      return target.name ? formatters.localize(target.name) : addOnId && t(`catalog.addOns.${addOnId}`);
    default:
      return target.code ?? target.reference ?? userName;
  }
}

export function AuditTarget({ entry }: { entry: AuditLogEntry }): ReactElement {
  const { formatters } = useScopedMarket();
  const { target, market } = useAuditSubject(entry);
  return (
    <>
      <span className="block truncate pb-0.5 font-semibold">
        {target ? <TargetName path={entry.targetPath} target={target} /> : NO_VALUE}
      </span>
      <span className="text-caption text-secondary">
        {market ? formatters.localize(market.name) : entry.details.currency}
      </span>
    </>
  );
}

function MarketAuditDetails({ entry, market }: { entry: AuditLogEntry; market: Market }): string {
  return describeAuditDetails(entry, useStaffTranslate(), useFormatters(market)) || NO_VALUE;
}

export function AuditDetails({ entry }: { entry: AuditLogEntry }): ReactNode {
  const { amountMarket } = useAuditSubject(entry);
  return amountMarket && <MarketAuditDetails entry={entry} market={amountMarket} />;
}
