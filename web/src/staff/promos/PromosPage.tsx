import { useServerTime } from '@oriole/client/core';
import { collectionPaths, findPromoRefusal, type ErrorCode, type Promo } from '@oriole/domain';
import { collection, query, where } from 'firebase/firestore';
import { add } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Button, ProgressBar, Tag, type TableColumn } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { formatCount } from '../shared/figureFormats';
import { createEditColumn } from '../shared/editColumn';
import { useScopedMarket } from '../shared/MarketScope';
import { PagedTable } from '../shared/PagedTable';
import { useStaffList } from '../shared/useStaffList';
import { PromoDialog } from './PromoDialog';

const STATUSES_BY_REFUSAL: Partial<Record<ErrorCode, 'scheduled' | 'expired' | 'exhausted'>> = {
  promo_not_started: 'scheduled',
  promo_expired: 'expired',
  promo_exhausted: 'exhausted',
};
const STATUS_TONES = { active: 'success', scheduled: 'warning', expired: 'neutral', exhausted: 'neutral' } as const;

function PromoStatusTag({ promo }: { promo: Promo }): ReactElement {
  const t = useStaffTranslate();
  const refusal = findPromoRefusal(promo, 0, useServerTime());
  const status = (refusal && STATUSES_BY_REFUSAL[refusal.code]) ?? 'active';
  return <Tag tone={STATUS_TONES[status]}>{t(`staff:promos.statuses.${status}`)}</Tag>;
}

function PromoUsage({ promo: { useCount, usesLeft } }: { promo: Promo }): ReactElement {
  const t = useStaffTranslate();
  const label = t('staff:promos.usedOf', { used: formatCount(useCount), total: formatCount(useCount + usesLeft) });
  return (
    <div className="w-fit min-w-44 space-y-1.5 whitespace-nowrap tabular-nums">
      <p>{label}</p>
      <ProgressBar label={label} progress={useCount / Math.max(1, useCount + usesLeft)} />
    </div>
  );
}

export function PromosPage(): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const [editedPromo, setEditedPromo] = useState<Promo | 'new' | null>(null);
  const promos = useStaffList<Promo>({
    queryKey: ['staffPromos', market.id],
    createQuery: (firestore) =>
      query(collection(firestore, collectionPaths.promos), where('marketId', '==', market.id)),
    orderField: 'validTo',
  });

  function describeDiscount({ percentOff, amountOff, maxDiscount }: Promo): string {
    if (percentOff === null) {
      return t('staff:promos.off', { discount: formatters.formatAmount(amountOff ?? 0) });
    }
    const discount = `${percentOff}%`;
    return maxDiscount === null
      ? t('staff:promos.off', { discount })
      : t('staff:promos.cappedOff', { discount, cap: formatters.formatAmount(maxDiscount) });
  }

  const columns: TableColumn<Promo>[] = [
    { header: t('staff:promos.code'), className: 'font-bold', renderCell: ({ code }) => code },
    { header: t('staff:promos.discount'), renderCell: describeDiscount },
    { header: t('staff:columns.status'), renderCell: (promo) => <PromoStatusTag promo={promo} /> },
    {
      header: t('staff:promos.period'),
      renderCell: ({ validFrom, validTo }) => `${formatters.formatDate(validFrom)} – ${formatters.formatDate(validTo)}`,
    },
    { header: t('staff:promos.usage'), renderCell: (promo) => <PromoUsage promo={promo} /> },
    {
      header: t('staff:promos.perUserLimit'),
      isNumeric: true,
      renderCell: ({ perUserLimit }) => formatCount(perUserLimit),
    },
    createEditColumn<Promo>(t, ({ code }) => code, setEditedPromo),
  ];

  return (
    <ConsolePage title={t('staff:pages.promos')}>
      <div className="mb-4 flex items-center justify-between gap-4">
        <p className="text-secondary">{t('staff:promos.intro')}</p>
        <Button icon={add} onClick={() => setEditedPromo('new')}>
          {t('staff:promos.add')}
        </Button>
      </div>
      <PagedTable
        label={t('staff:pages.promos')}
        list={promos}
        columns={columns}
        getRowKey={({ code }) => code}
        onRowClick={setEditedPromo}
        emptyState={{
          artwork: 'state-empty-wallet',
          title: t('staff:promos.emptyTitle'),
          message: t('staff:promos.emptyMessage'),
        }}
      />
      {editedPromo && (
        <PromoDialog promo={editedPromo === 'new' ? null : editedPromo} onClose={() => setEditedPromo(null)} />
      )}
    </ConsolePage>
  );
}
