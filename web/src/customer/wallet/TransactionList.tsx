import { useFormatters } from '@oriole/client/formatting';
import { getTransactionStatusLabel, getTransactionTitle, useWalletTransactions } from '@oriole/client/wallet';
import type { Market, WalletTransaction, WalletTransactionType } from '@oriole/domain';
import { clsx } from 'clsx';
import { addOutline, arrowUndoOutline, businessOutline, cashOutline, cubeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button, EmptyState, Icon, LoadMoreButton, QueryState, Tag, type IconSource } from '../../components';
import { paths } from '../paths';

const TYPE_ICONS: Record<WalletTransactionType, IconSource> = {
  topup: addOutline,
  charge: cubeOutline,
  refund: arrowUndoOutline,
  cod_payout: cashOutline,
  withdrawal: businessOutline,
};

interface TransactionListProps {
  market: Market;
  onShowTransfer: (transaction: WalletTransaction) => void;
}

function TransactionRow({
  market,
  transaction,
  onShowTransfer,
}: TransactionListProps & { transaction: WalletTransaction }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { formatDayAndTime, formatSignedAmount } = useFormatters(market);
  const { type, status, amount, orderId, bankAccount } = transaction;
  const statusLabel = getTransactionStatusLabel(transaction, t);

  return (
    <li className="flex flex-wrap items-center justify-end gap-x-3 py-3.5">
      <span className="flex size-10 shrink-0 items-center justify-center rounded-pill bg-surface-muted">
        <Icon icon={TYPE_ICONS[type]} />
      </span>
      <div className="min-w-0 flex-1 basis-36">
        <p className="font-semibold">{getTransactionTitle(transaction, t)}</p>
        <p className="text-caption text-muted">
          {formatDayAndTime(transaction.createdAt)}
          {orderId && (
            <Link to={paths.order(orderId)} className="ml-2 font-medium text-accent underline">
              {transaction.orderReference}
            </Link>
          )}
        </p>
      </div>
      {type === 'topup' && status === 'pending' && bankAccount && (
        <Button variant="ghost" size="small" onClick={() => onShowTransfer(transaction)}>
          {t('web:wallet.transferDetails')}
        </Button>
      )}
      {statusLabel && <Tag tone={status === 'failed' ? 'error' : 'warning'}>{statusLabel}</Tag>}
      <span
        className={clsx(
          'min-w-24 text-right text-body font-semibold tabular-nums',
          status === 'succeeded' && amount > 0 && 'text-success',
          status === 'failed' && 'text-muted line-through',
        )}
      >
        {formatSignedAmount(amount)}
      </span>
    </li>
  );
}

export function TransactionList(props: TransactionListProps): ReactElement {
  const { t } = useTranslation();
  const list = useWalletTransactions(props.market.currency);

  return (
    <QueryState query={list}>
      {(transactions) =>
        transactions.length === 0 ? (
          <EmptyState
            artwork="state-empty-wallet"
            title={t('wallet.empty.title')}
            message={t('wallet.empty.message')}
          />
        ) : (
          <>
            <ul className="divide-y">
              {transactions.map((transaction) => (
                <TransactionRow key={transaction.id} transaction={transaction} {...props} />
              ))}
            </ul>
            <LoadMoreButton list={list} />
          </>
        )
      }
    </QueryState>
  );
}
