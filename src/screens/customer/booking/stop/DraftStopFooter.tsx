import {
  toStopAddress,
  useDraft,
  useDraftActions,
  useSavedAddressActions,
  type StopFormOutput,
} from '@oriole/client/booking';
import { tokens } from '@oriole/client/design';
import { MAX_DROPOFF_COUNT } from '@oriole/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, showToast } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import { returnToRoute } from '../bookingNavigation';
import type { StopFooterProps } from './stopFooterProps';

export function DraftStopFooter({ market, target, place, handleSubmit, exit }: StopFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { haptics } = useServices();
  const { dropoffs } = useDraft(market.id);
  const { setPickup, addDropoff, updateStop, removeStop } = useDraftActions(market.id);
  const savedAddresses = useSavedAddressActions(market.id);
  const hasSaved = useRef(false);
  const { kind, id: stopId } = target;
  const [canAddNext] = useState(
    stopId === null && (kind === 'pickup' ? dropoffs.length === 0 : dropoffs.length + 1 < MAX_DROPOFF_COUNT),
  );

  function saveStop(output: StopFormOutput, nextScreen: 'route' | 'search'): void {
    // Validation is asynchronous, so a double tap submits twice.
    if (hasSaved.current) {
      return;
    }
    hasSaved.current = true;
    const address = toStopAddress(place, output);
    const stop = { ...address, codAmountText: output.codAmountText };
    if (stopId === null) {
      (kind === 'pickup' ? setPickup : addDropoff)({ ...stop, requestedDeliveryAt: null });
    } else {
      updateStop(stopId, stop);
    }
    if (output.isSaved) {
      savedAddresses.save
        .mutateAsync({ address, label: output.label })
        .catch(() => showToast({ tone: 'error', message: t('booking.saved.saveFailed') }));
    }
    haptics.play('success');
    exit(() => {
      returnToRoute(navigation);
      if (nextScreen === 'search') {
        navigation.navigate('AddressSearch', { target: { kind: 'dropoff', id: null } });
      }
    });
  }

  function submitForm(nextScreen: 'route' | 'search'): void {
    void handleSubmit(
      (output) => saveStop(output, nextScreen),
      () => haptics.play('error'),
    )();
  }

  return (
    <View className="flex-row items-center gap-2">
      {stopId !== null && (
        <IconButton
          icon="trash-outline"
          variant="destructive"
          size={tokens.size.button}
          label={t('booking.stop.remove')}
          onPress={() => {
            removeStop(stopId);
            exit(() => returnToRoute(navigation));
          }}
        />
      )}
      {canAddNext && (
        <Button
          label={t(kind === 'pickup' ? 'booking.route.addDropoff' : 'booking.stop.saveAndAdd')}
          variant="secondary"
          onPress={() => submitForm('search')}
          className="flex-1"
        />
      )}
      <Button label={t('booking.stop.save')} onPress={() => submitForm('route')} className="flex-1" />
    </View>
  );
}
