import { useStopOptimiser, type BookingPlan } from '@oriole/client/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconBadge, Notice, Text, TextButton, Touchable } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { RouteErrorNotice } from '../RouteErrorNotice';
import { editStop } from '../bookingNavigation';
import { RouteSummary } from './RouteSummary';

/** It stays in view however long the stop list is. */
export function RouteFooter({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const optimiser = useStopOptimiser(plan.market);
  const isOptimised = optimiser.message !== null && !optimiser.isError;
  const refusedStop = plan.stops.find(({ error }) => error !== null);

  return (
    <>
      <RouteErrorNotice bookingRoute={plan} onEdit={refusedStop && (() => editStop(navigation, refusedStop))} />
      {optimiser.message !== null && (
        <Notice
          tone={optimiser.isError ? 'error' : 'success'}
          message={optimiser.message}
          accessory={
            optimiser.undo && <TextButton label={t('booking.route.undo')} tone="default" onPress={optimiser.undo} />
          }
        />
      )}
      {(plan.canAddDropoff || !isOptimised) && (
        <View className="-mt-1 min-h-touch-target flex-row items-center gap-2">
          {plan.canAddDropoff ? (
            <Touchable
              onPress={() => navigation.navigate('AddressSearch', { target: { kind: 'dropoff', id: null } })}
              className="min-h-touch-target flex-1 flex-row items-center gap-3"
            >
              <IconBadge name="add" size={24} />
              <Text weight="semibold" className="shrink">
                {t('booking.route.addDropoff')}
              </Text>
            </Touchable>
          ) : (
            <Text variant="caption" tone="muted" className="flex-1 py-2">
              {t('booking.route.dropoffLimit')}
            </Text>
          )}
          {optimiser.isOffered && !isOptimised && (
            <Button
              label={t('booking.route.optimise')}
              icon="swap-vertical"
              variant="muted"
              size="small"
              isLoading={optimiser.isPending}
              onPress={optimiser.optimise}
              className="max-w-[60%]"
            />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <RouteSummary plan={plan} />
        <Button
          label={t('booking.route.next')}
          isDisabled={!plan.route}
          onPress={() => navigation.navigate('BookingOptions')}
          className="grow"
        />
      </View>
    </>
  );
}
