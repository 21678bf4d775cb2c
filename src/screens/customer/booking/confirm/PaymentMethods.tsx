import { useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard } from '@/components';
import { useColumnClass } from '../../useColumnClass';

export function PaymentMethods({ plan, balance }: { plan: BookingPlan; balance: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const columnClass = useColumnClass();
  const { market, paymentMethod, isCashAllowed } = plan;
  const { formatAmount } = useFormatters(market);
  const { setOptions } = useDraftActions(market.id);
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      <OptionCard
        icon="wallet"
        title={t('catalog.paymentMethods.wallet')}
        subtitle={
          balance === undefined
            ? t('common.loading')
            : t('booking.confirm.available', { balance: formatAmount(balance) })
        }
        isSelected={paymentMethod === 'wallet'}
        onPress={() => setOptions({ paymentMethod: 'wallet' })}
        className={columnClass}
      />
      <OptionCard
        icon="cash-outline"
        title={t('catalog.paymentMethods.cash')}
        subtitle={t(isCashAllowed ? 'booking.confirm.payAtPickup' : 'booking.confirm.cashNotAllowed')}
        isSelected={paymentMethod === 'cash'}
        isDisabled={!isCashAllowed}
        onPress={() => setOptions({ paymentMethod: 'cash' })}
        className={columnClass}
      />
    </View>
  );
}
