import { joinLoadables } from '@oriole/client/core';
import { tokens } from '@oriole/client/design';
import { useCurrentMarket } from '@oriole/client/markets';
import { useTopUpForm, useWalletBalance } from '@oriole/client/wallet';
import { formatMoney, type Market, type WalletTransaction } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Button, QueryState, Section, Skeleton, SkeletonList } from '../../components';
import { Page, TWO_COLUMN_CLASSES } from '../Page';
import { TopUpFields } from './TopUpFields';
import { TopUpResultDialog } from './TopUpResultDialog';
import { TransactionList } from './TransactionList';
import { WithdrawalDialog } from './WithdrawalDialog';

const { angle, colors } = tokens.gradient.balanceCard;
const BALANCE_CARD_STYLE = { backgroundImage: `linear-gradient(${angle}deg, ${colors.join(', ')})` };

interface WalletProps {
  market: Market;
  balance: number;
}

function BalanceCard({ market, balance }: WalletProps): ReactElement {
  const { t } = useTranslation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  return (
    <div
      className="dark flex items-center gap-4 rounded-balance-card bg-foreground p-6 text-inverse"
      style={BALANCE_CARD_STYLE}
    >
      <div className="min-w-0 flex-1">
        <p className="text-dark-muted">{t('wallet.balance')}</p>
        <p role="status" className="text-display tabular-nums">
          {formatMoney(balance, market)}
        </p>
        <Button
          variant="secondary"
          size="small"
          className="mt-4"
          disabled={balance === 0}
          onClick={() => setIsWithdrawing(true)}
        >
          {t('wallet.withdrawal.action')}
        </Button>
      </div>
      <span className="flex size-28 items-center justify-center rounded-pill bg-dark-background ring-[14px] ring-dark-surface">
        <Artwork name="logo-bird" className="w-20" />
      </span>
      {isWithdrawing && <WithdrawalDialog market={market} balance={balance} onClose={() => setIsWithdrawing(false)} />}
    </div>
  );
}

function Wallet({ market, balance }: WalletProps): ReactElement {
  const { t } = useTranslation();
  const form = useTopUpForm(market);
  const [openedTopUp, setOpenedTopUp] = useState<WalletTransaction | null>(null);

  return (
    <div className={TWO_COLUMN_CLASSES}>
      <div className="space-y-6">
        <BalanceCard market={market} balance={balance} />
        <Section title={t('wallet.topUp')}>
          <form
            onSubmit={(event) => {
              event.preventDefault();
              form.submit(setOpenedTopUp);
            }}
          >
            <TopUpFields market={market} form={form} />
          </form>
        </Section>
      </div>
      <Section title={t('wallet.transactions')}>
        <TransactionList market={market} onShowTransfer={setOpenedTopUp} />
      </Section>
      {openedTopUp && (
        <TopUpResultDialog market={market} transaction={openedTopUp} onClose={() => setOpenedTopUp(null)} />
      )}
    </div>
  );
}

function WalletSkeleton(): ReactElement {
  return (
    <div className={TWO_COLUMN_CLASSES}>
      <div className="space-y-6">
        <Skeleton className="h-40 !rounded-balance-card" />
        <Skeleton className="h-52" />
      </div>
      <SkeletonList rowCount={5} />
    </div>
  );
}

export function WalletPage(): ReactElement {
  const { t } = useTranslation();
  const marketQuery = useCurrentMarket();
  const query = joinLoadables(marketQuery, useWalletBalance(marketQuery.data?.currency), (market, balance) => ({
    market,
    balance,
  }));

  return (
    <Page title={t('wallet.title')}>
      <QueryState query={query} skeleton={<WalletSkeleton />}>
        {(props) => <Wallet key={props.market.id} {...props} />}
      </QueryState>
    </Page>
  );
}
