import { useFormatters } from '@oriole/client/formatting';
import { getTransactionStatusLabel, getTransactionTitle } from '@oriole/client/wallet';
import type { Market, WalletTransaction, WalletTransactionType } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, Text, Touchable, type IconName } from '@/components';

const TYPE_ICONS: Record<WalletTransactionType, IconName> = {
  topup: 'add',
  charge: 'cube-outline',
  refund: 'arrow-undo-outline',
  cod_payout: 'cash-outline',
  withdrawal: 'business-outline',
};

const ROW_CLASS = 'mx-gutter min-h-list-row flex-row items-center gap-3 border-b border-hairline py-3';

interface TransactionRowProps {
  transaction: WalletTransaction;
  market: Market;
  onPress: (() => void) | undefined;
}

export function TransactionRow({ transaction, market, onPress }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatSignedAmount } = useFormatters(market);
  const { amount, status } = transaction;
  const statusLabel = getTransactionStatusLabel(transaction, t);
  const settledTone = amount > 0 ? 'success' : 'default';

  const content = (
    <>
      <IconBadge name={TYPE_ICONS[transaction.type]} tone="neutral" />
      <View className="flex-1">
        <Text variant="bodySmall" weight="semibold">
          {getTransactionTitle(transaction, t)}
        </Text>
        {/* As one text, the line would break at the reference's hyphen. */}
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" tone="muted">
            {formatDayAndTime(transaction.createdAt)}
          </Text>
          {Boolean(transaction.orderReference) && (
            <Text variant="caption" tone="muted">
              {transaction.orderReference}
            </Text>
          )}
        </View>
      </View>
      <View className="items-end">
        <Text
          weight="semibold"
          tone={status === 'succeeded' ? settledTone : 'muted'}
          isTabular
          className={clsx(status === 'failed' && 'line-through')}
        >
          {formatSignedAmount(amount)}
        </Text>
        {statusLabel && (
          <Text variant="caption" weight="semibold" tone={status === 'failed' ? 'error' : 'accent'}>
            {statusLabel}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={ROW_CLASS}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={ROW_CLASS}>
      {content}
    </View>
  );
}
