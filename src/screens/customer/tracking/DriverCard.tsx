import { colors } from '@oriole/client/design';
import { useFormatters } from '@oriole/client/formatting';
import { useUnreadMessageCount } from '@oriole/client/orders';
import type { Market, Order, OrderDriver } from '@oriole/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Text, useOpenUrl, VehicleArtwork } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';

interface DriverCardProps {
  order: Order;
  driver: OrderDriver;
  market: Market;
}

function DriverRating({ rating }: { rating: number | null }): ReactElement {
  const { t } = useTranslation();
  if (rating === null) {
    return (
      <Text variant="bodySmall" tone="muted">
        {t('tracking.driver.new')}
      </Text>
    );
  }
  return (
    <View
      accessible
      accessibilityLabel={t('tracking.driver.ratingLabel', { rating: rating.toFixed(1) })}
      className="flex-row items-center gap-1"
    >
      <Ionicons name="star" size={14} color={colors.light.starSmall} />
      <Text variant="bodySmall" weight="semibold" isTabular>
        {rating.toFixed(1)}
      </Text>
    </View>
  );
}

export function DriverCard({ order, driver, market }: DriverCardProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters(market);
  const navigation = useCustomerNavigation();
  const openUrl = useOpenUrl();
  const unreadCount = useUnreadMessageCount(order);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={driver.name} size={48} tone="soft" />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {driver.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <DriverRating rating={driver.rating} />
            <Text variant="bodySmall" tone="muted">{`· ${localize(order.vehicleName)}`}</Text>
          </View>
        </View>
        <View className="items-center">
          <VehicleArtwork vehicleClass={order.vehicleClass} width={56} />
          <View
            accessible
            aria-label={t('tracking.driver.plateLabel', { plate: driver.plate })}
            className="rounded-plate bg-foreground px-2 py-0.5"
          >
            <Text variant="bodySmall" tone="inverse" weight="bold" maxFontSizeMultiplier={1.4}>
              {driver.plate}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          size="compact"
          icon="chatbubble-ellipses"
          label={t('tracking.driver.chat')}
          badgeCount={unreadCount}
          accessibilityLabel={
            unreadCount > 0 ? t('tracking.driver.chatWithUnread', { number: unreadCount }) : undefined
          }
          onPress={() => navigation.navigate('Chat', { orderId: order.id })}
        />
        {driver.phone && (
          <Button
            className="flex-1"
            size="compact"
            variant="secondary"
            icon="call"
            label={t('tracking.driver.call')}
            onPress={() => openUrl(`tel:${driver.phone}`)}
          />
        )}
      </View>
    </View>
  );
}
