import { useFormatters } from '@oriole/client/formatting';
import { useWalletBalance } from '@oriole/client/wallet';
import type { Market } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, LogoMark, MapPill, Text } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { CitySheet } from '@/screens/common/account/CitySheet';

export function RouteTopBar({ market }: { market: Market }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { formatAmount, localize } = useFormatters(market);
  const balance = useWalletBalance(market.currency).data;
  const [isCitySheetVisible, setIsCitySheetVisible] = useState(false);
  const city = localize(market.name);

  return (
    <>
      <MapPill
        accessibilityLabel={t('booking.route.city', { city })}
        onPress={() => setIsCitySheetVisible(true)}
        className="shrink"
      >
        <View className="-ml-2">
          <LogoMark size={34} />
        </View>
        <Text variant="bodySmall" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {city}
        </Text>
        <Icon name="chevron-down" size="sm" />
      </MapPill>
      {balance !== undefined && (
        <MapPill
          accessibilityLabel={t('booking.route.balance', { balance: formatAmount(balance) })}
          onPress={() => navigation.navigate('CustomerTabs', { screen: 'Wallet' })}
        >
          <Icon name="wallet-outline" size={18} />
          <Text variant="bodySmall" weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
            {formatAmount(balance)}
          </Text>
        </MapPill>
      )}
      <CitySheet isVisible={isCitySheetVisible} onClose={() => setIsCitySheetVisible(false)} />
    </>
  );
}
