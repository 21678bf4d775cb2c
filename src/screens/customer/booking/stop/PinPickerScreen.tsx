import { resolvePinnedPlace, usePlaceAt } from '@oriole/client/booking';
import { useErrorMessage } from '@oriole/client/formatting';
import { isTransientError, type Market } from '@oriole/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  MarketMap,
  Notice,
  Screen,
  Skeleton,
  SkeletonGroup,
  StopPin,
  Text,
  TextButton,
  useAnnouncement,
} from '@/components';
import type { BookingStackParamList } from '@/routes/bookingRouteTypes';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { CatalogGate } from '../CatalogGate';
import { openStopDetails } from '../bookingNavigation';
import { useStopTarget } from './useStopTarget';

type PinPickerProps = BookingStackParamList['PinPicker'] & { market: Market };

function PinPicker({ market, target, start, place: originalPlace }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const describeError = useErrorMessage(market);
  const { badge } = useStopTarget(market.id, target);
  const [point, setPoint] = useState(start);
  const lookup = usePlaceAt(market, point);
  const place = lookup.place && resolvePinnedPlace(lookup.place, originalPlace);
  useAnnouncement(place?.title);

  function renderAddress(): ReactElement {
    if (place) {
      return (
        <View accessible>
          <Text variant="heading" numberOfLines={1}>
            {place.title}
          </Text>
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            {place.subtitle}
          </Text>
        </View>
      );
    }
    if (lookup.error) {
      const retryButton = isTransientError(lookup.error) && (
        <TextButton label={t('common.retry')} tone="default" onPress={lookup.refetch} />
      );
      return <Notice tone="error" message={describeError(lookup.error)} accessory={retryButton} />;
    }
    return (
      <SkeletonGroup className="gap-2">
        <Skeleton className="h-5 w-48" />
        <Skeleton className="h-4 w-64" />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      title={t('booking.pin.title')}
      subtitle={t('booking.pin.hint')}
      onBack={navigation.goBack}
      isScrollable={false}
      isPadded={false}
      footer={
        <>
          {/* The height is the same in every state, so that the map does not move under the pin. */}
          <View className="min-h-16 justify-center">{renderAddress()}</View>
          <Button
            label={t('booking.pin.confirm')}
            isDisabled={!place}
            onPress={() => place && openStopDetails(navigation, target, place)}
          />
        </>
      }
    >
      <View className="flex-1">
        <MarketMap
          market={market}
          camera={{ kind: 'center', center: start }}
          onCenterChange={setPoint}
          accessibilityLabel={t('booking.pin.map')}
        />
        <View pointerEvents="none" className="absolute inset-x-0 top-0 h-1/2 items-center justify-end">
          <StopPin {...badge} />
        </View>
      </View>
    </Screen>
  );
}

export function PinPickerScreen({ route }: NativeStackScreenProps<BookingStackParamList, 'PinPicker'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CatalogGate title={t('booking.pin.title')}>
      {({ market }) => <PinPicker market={market} {...route.params} />}
    </CatalogGate>
  );
}
