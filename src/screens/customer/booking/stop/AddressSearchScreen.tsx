import { useAddressSearch } from '@oriole/client/booking';
import { TEXT_LIMITS, type Market } from '@oriole/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Notice, Screen, SearchField, TextButton } from '@/components';
import type { BookingStackParamList, StopTarget } from '@/routes/bookingRouteTypes';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import { CatalogGate } from '../CatalogGate';
import { openStopDetails } from '../bookingNavigation';
import { SuggestionList } from './SuggestionList';
import { useCurrentPlace } from './useCurrentPlace';
import { useStopTarget } from './useStopTarget';

function AddressSearch({ market, target }: { market: Market; target: StopTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { links } = useServices();
  const { title, origin } = useStopTarget(market.id, target);
  const [text, setText] = useState('');
  const search = useAddressSearch({ market, text, near: origin });
  const currentPlace = useCurrentPlace(market, (place) => openStopDetails(navigation, target, place));
  const { failure } = currentPlace;

  function changeText(nextText: string): void {
    setText(nextText);
    currentPlace.clearFailure();
  }

  function chooseOnMap(): void {
    const { lat, lng } = origin ?? market.center;
    navigation.navigate('PinPicker', { target, start: { lat, lng } });
  }

  return (
    <Screen title={title} onBack={navigation.goBack} isScrollable={false} isPadded={false}>
      <View className="gap-3 px-gutter pb-1">
        <SearchField
          label={t('booking.search.label')}
          placeholder={t('booking.search.placeholder')}
          value={text}
          onChangeText={changeText}
          maxLength={TEXT_LIMITS.searchQuery}
          autoFocus
        />
        <View className="flex-row flex-wrap gap-2">
          <Chip icon="map-outline" label={t('booking.search.chooseOnMap')} onPress={chooseOnMap} />
          <Chip
            icon="locate"
            label={t(currentPlace.isLocating ? 'booking.search.locating' : 'booking.search.useLocation')}
            isDisabled={currentPlace.isLocating}
            onPress={currentPlace.locate}
          />
        </View>
        {failure && (
          <Notice
            icon="location-outline"
            message={failure.message}
            accessory={
              failure.needsSettings && (
                <TextButton label={t('common.openSettings')} onPress={() => void links.openSettings()} />
              )
            }
          />
        )}
      </View>
      <SuggestionList
        market={market}
        search={search}
        text={text}
        onSelect={({ place, details }) => openStopDetails(navigation, target, place, details)}
      />
    </Screen>
  );
}

export function AddressSearchScreen({
  route,
}: NativeStackScreenProps<BookingStackParamList, 'AddressSearch'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CatalogGate title={t('booking.search.label')}>
      {({ market }) => <AddressSearch market={market} target={route.params.target} />}
    </CatalogGate>
  );
}
