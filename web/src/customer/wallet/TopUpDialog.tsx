import { useFormatters } from '@oriole/client/formatting';
import { useTopUpForm } from '@oriole/client/wallet';
import type { Market, WalletTransaction } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { TopUpFields } from './TopUpFields';
import { TopUpResultDialog } from './TopUpResultDialog';

interface TopUpDialogProps {
  market: Market;
  shortfall: number;
  onClose: () => void;
}

/** Tops up without leaving an order that the balance does not cover. */
export function TopUpDialog({ market, shortfall, onClose }: TopUpDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(market);
  const form = useTopUpForm(market, shortfall);
  const [transaction, setTransaction] = useState<WalletTransaction | null>(null);

  if (transaction) {
    return <TopUpResultDialog market={market} transaction={transaction} onClose={onClose} />;
  }
  return (
    <Dialog
      title={t('wallet.topUp')}
      description={t('wallet.shortfall', { amount: formatAmount(shortfall) })}
      onSubmit={() => form.submit(setTransaction)}
      onClose={onClose}
    >
      <TopUpFields market={market} form={form} />
    </Dialog>
  );
}
