import type { ReactElement } from 'react';
import { Tabs } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { useTabParam } from '../shared/useUrlParam';
import { appendQueueCount, useWorkQueueCount } from '../shared/workQueues';
import { SettlementQueue } from './SettlementQueue';
import { TopUpQueue } from './TopUpQueue';
import { PAYMENT_QUEUES } from './usePaymentQueue';
import { WithdrawalQueue } from './WithdrawalQueue';

export function PaymentsPage(): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const [queue, selectQueue] = useTabParam(PAYMENT_QUEUES);
  const counts = {
    topUps: useWorkQueueCount('topUps', market),
    withdrawals: useWorkQueueCount('withdrawals', market),
    settlements: useWorkQueueCount('settlements', market),
  };
  const options = PAYMENT_QUEUES.map((value) => ({
    value,
    label: appendQueueCount(t(`staff:payments.${value}.tab`), counts[value]),
  }));

  return (
    <ConsolePage title={t('staff:pages.payments')}>
      <Tabs
        label={t('staff:pages.payments')}
        options={options}
        value={queue}
        onChange={selectQueue}
        panelClassName="mt-4"
      >
        {queue === 'topUps' && <TopUpQueue />}
        {queue === 'withdrawals' && <WithdrawalQueue />}
        {queue === 'settlements' && <SettlementQueue />}
      </Tabs>
    </ConsolePage>
  );
}
