import { tokens } from '@oriole/client/design';
import { useDriverLedger } from '@oriole/client/driver';
import { joinDetails } from '@oriole/client/formatting';
import type { DriverLedgerEntry, DriverLedgerEntryType } from '@oriole/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Divider,
  EmptyState,
  IconBadge,
  ListRow,
  PagedListFooter,
  ProgressBar,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
  TextButton,
  type IconName,
} from '@/components';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';
import { getBalanceLabel } from './balanceLabel';

const STATE_ARTWORK_WIDTH = 112;

const ENTRY_ICONS: Record<DriverLedgerEntryType, IconName> = {
  earning: 'checkmark',
  cash_fare: 'cash-outline',
  cod_collected: 'cash-outline',
  purchase: 'bag-handle-outline',
  cancellation_pay: 'close',
  settlement: 'swap-horizontal',
};

function BalanceSummary(): ReactElement {
  const { t } = useTranslation();
  const { driver, market, formatters } = useDriverContext();
  const { formatAmount } = formatters;
  const cashHeld = Math.max(0, -driver.balance);
  const cashLabel = t('earnings.balance.cashHeld', {
    amount: formatAmount(cashHeld),
    limit: formatAmount(market.maxDriverCashBalance),
  });

  return (
    <View className="gap-3 pb-1">
      <Card variant="tinted" className="gap-1">
        <Text variant="bodySmall" weight="medium" tone="secondary">
          {getBalanceLabel(driver.balance, t)}
        </Text>
        <Text isTabular variant="display" weight="heavy">
          {formatAmount(Math.abs(driver.balance))}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {t('earnings.balance.explanation')}
        </Text>
      </Card>
      <Card className="gap-2">
        <Text weight="semibold">{cashLabel}</Text>
        <ProgressBar progress={cashHeld / market.maxDriverCashBalance} label={cashLabel} />
        <Text variant="bodySmall" tone="muted">
          {t('earnings.balance.cashLimit')}
        </Text>
      </Card>
      <SectionHeader title={t('earnings.balance.history')} />
    </View>
  );
}

function EntryRow({ entry: { type, amount, orderReference, createdAt } }: { entry: DriverLedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSignedAmount } = useDriverContext().formatters;
  return (
    <ListRow
      leading={<IconBadge name={ENTRY_ICONS[type]} tone={amount > 0 ? 'success' : 'neutral'} />}
      title={t(`earnings.entries.${type}`)}
      subtitle={joinDetails(formatDay(createdAt), orderReference)}
      trailing={
        <Text isTabular weight="semibold" tone={amount > 0 ? 'success' : 'default'}>
          {formatSignedAmount(amount)}
        </Text>
      }
    />
  );
}

export function BalanceScreen({ navigation }: DriverScreenProps<'DriverBalance'>): ReactElement {
  const { t } = useTranslation();
  const ledgerQuery = useDriverLedger(useDriverContext().driver.userId);

  return (
    <Screen
      title={t('earnings.balance.title')}
      onBack={navigation.goBack}
      headerRight={<TextButton label={t('common.help')} onPress={() => navigation.navigate('Help')} />}
      isScrollable={false}
      isPadded={false}
    >
      <FlashList
        data={ledgerQuery.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} />}
        contentContainerStyle={{ paddingHorizontal: tokens.spacing.gutter }}
        ListHeaderComponent={BalanceSummary}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <QueryState query={ledgerQuery} artworkWidth={STATE_ARTWORK_WIDTH} skeleton={<SkeletonList rowCount={4} />}>
            {() => (
              <EmptyState
                artwork="emptyWallet"
                artworkWidth={STATE_ARTWORK_WIDTH}
                title={t('earnings.balance.emptyTitle')}
                message={t('earnings.balance.emptyMessage')}
              />
            )}
          </QueryState>
        }
        ListFooterComponent={<PagedListFooter list={ledgerQuery} />}
        onEndReached={ledgerQuery.loadMore}
      />
    </Screen>
  );
}
