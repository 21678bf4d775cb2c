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

/** The log covers every market, so each entry's comes from its path, its document or its currency. */
function useAuditTarget({ targetPath, details }: AuditLogEntry): {
  target: TargetDocument | null | undefined;
  market: Market | undefined;
} {
  const target = useLiveDocument<TargetDocument>(targetPath).data;
  const market = useMarkets().data?.find(
    ({ id, currency }) =>
      id === target?.marketId ||
      currency === details.currency ||
      targetPath.startsWith(`${collectionPaths.markets}/${id}/`),
  );
  return { target, market };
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
  const { target, market } = useAuditTarget(entry);
  return (
    <>
      <span className="block truncate pb-0.5 font-semibold">
        {target ? <TargetName path={entry.targetPath} target={target} /> : NO_VALUE}
      </span>
      <span className="text-caption text-secondary">{market && formatters.localize(market.name)}</span>
    </>
  );
}

function MarketAuditDetails({ entry, market }: { entry: AuditLogEntry; market: Market }): string {
  return describeAuditDetails(entry, useStaffTranslate(), useFormatters(market)) || NO_VALUE;
}

export function AuditDetails({ entry }: { entry: AuditLogEntry }): ReactNode {
  const { market } = useAuditTarget(entry);
  return market && <MarketAuditDetails entry={entry} market={market} />;
}
