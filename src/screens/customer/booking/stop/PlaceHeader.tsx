import type { Market, Place } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, MapButton, MarketMap, StopPin, Text, useIsTextLarge, type StopBadgeProps } from '@/components';
import type { StopTarget } from '@/routes/bookingRouteTypes';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';

interface PlaceHeaderProps {
  market: Market;
  target: StopTarget;
  place: Place;
  badge: StopBadgeProps;
}

/** The address on a map, with the ways to correct it. */
export function PlaceHeader({ market, target, place, badge }: PlaceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const isTextLarge = useIsTextLarge();
  const coordinate = { lat: place.lat, lng: place.lng };

  return (
    <View className="gap-3">
      <View className="h-32 overflow-hidden rounded-card">
        <MarketMap
          market={market}
          camera={{ kind: 'center', center: coordinate }}
          markers={[{ id: 'stop', coordinate, anchor: 'bottom', element: <StopPin {...badge} /> }]}
          isInteractive={false}
          accessibilityLabel={t('booking.stop.map', { title: place.title })}
        />
        <MapButton
          icon="move"
          label={t('booking.stop.movePin')}
          isLabelVisible={!isTextLarge}
          onPress={() => navigation.push('PinPicker', { target, start: coordinate, place })}
          className="absolute right-2 top-2"
        />
      </View>
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="titleSmall">{place.title}</Text>
          {place.subtitle !== '' && (
            <Text variant="bodySmall" tone="muted">
              {place.subtitle}
            </Text>
          )}
        </View>
        <Button
          label={t('common.change')}
          variant="muted"
          size="small"
          onPress={() => navigation.push('AddressSearch', { target })}
        />
      </View>
    </View>
  );
}
