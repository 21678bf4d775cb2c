import type { WalletTransaction } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { Button, type TableColumn } from '../../components';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { PagedTable } from '../shared/PagedTable';
import { UserSummary } from '../shared/users';
import { usePaymentQueue } from './usePaymentQueue';

interface Resolution {
  transaction: WalletTransaction;
  isAccepted: boolean;
}

/** The props of `ActionDialog` that describe a resolution. */
interface ResolutionWording {
  title: string;
  description: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive: boolean;
}

export interface ResolutionProps extends Resolution, ResolutionWording {
  onClose: () => void;
}

interface TransactionQueueProps {
  queue: 'topUps' | 'withdrawals';
  /** What staff need to find the money at the bank. */
  detailColumn: TableColumn<WalletTransaction>;
  ResolutionDialog: (props: ResolutionProps) => ReactElement;
}

/** Wallet transactions that staff accept or refuse. */
export function TransactionQueue({ queue, detailColumn, ResolutionDialog }: TransactionQueueProps): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const transactions = usePaymentQueue<WalletTransaction>(queue);
  const [resolution, setResolution] = useState<Resolution | null>(null);

  function describeResolution({ transaction, isAccepted }: Resolution): ResolutionWording {
    const amount = formatters.formatAmount(Math.abs(transaction.amount));
    const section = `staff:payments.${queue}.${isAccepted ? 'accept' : 'refuse'}` as const;
    return {
      title: t(`${section}.title`, { amount }),
      description: t(`${section}.description`),
      confirmLabel: t(`${section}.confirm`),
      successMessage: t(`${section}.done`, { amount }),
      isDestructive: !isAccepted,
    };
  }

  const columns: TableColumn<WalletTransaction>[] = [
    { header: t('staff:people.roles.customer'), renderCell: ({ userId }) => <UserSummary userId={userId} /> },
    detailColumn,
    { header: t('staff:payments.requestedAt'), renderCell: ({ createdAt }) => formatters.formatDayAndTime(createdAt) },
    {
      header: t('staff:columns.amount'),
      isNumeric: true,
      className: 'font-bold',
      renderCell: ({ amount }) => formatters.formatAmount(Math.abs(amount)),
    },
    {
      header: t('staff:columns.actions'),
      isHeaderHidden: true,
      renderCell: (transaction) => (
        <div className="flex justify-end gap-2">
          <Button variant="outline" size="small" onClick={() => setResolution({ transaction, isAccepted: false })}>
            {t(`staff:payments.${queue}.refuse.action`)}
          </Button>
          <Button size="small" onClick={() => setResolution({ transaction, isAccepted: true })}>
            {t(`staff:payments.${queue}.accept.action`)}
          </Button>
        </div>
      ),
    },
  ];

  return (
    <>
      <PagedTable
        label={t(`staff:payments.${queue}.tab`)}
        list={transactions}
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={{
          artwork: 'state-empty-wallet',
          title: t(`staff:payments.${queue}.emptyTitle`),
          message: t(`staff:payments.${queue}.emptyMessage`),
        }}
      />
      {resolution && (
        <ResolutionDialog {...resolution} {...describeResolution(resolution)} onClose={() => setResolution(null)} />
      )}
    </>
  );
}
