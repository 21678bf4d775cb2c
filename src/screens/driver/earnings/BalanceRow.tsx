import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconBadge, Text } from '@/components';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useDriverContext } from '../DriverContext';
import { getBalanceLabel } from './balanceLabel';

export function BalanceRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { driver, formatters } = useDriverContext();
  const { balance } = driver;

  return (
    <Card
      isPadded={false}
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('DriverBalance')}
    >
      <IconBadge name={balance < 0 ? 'cash-outline' : 'wallet-outline'} tone={balance < 0 ? 'warning' : 'neutral'} />
      <View className="flex-1">
        <Text weight="semibold">{t('earnings.balance.title')}</Text>
        <Text variant="bodySmall" tone="muted">
          {getBalanceLabel(balance, t)}
        </Text>
      </View>
      <Text isTabular weight="bold">
        {formatters.formatAmount(Math.abs(balance))}
      </Text>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
