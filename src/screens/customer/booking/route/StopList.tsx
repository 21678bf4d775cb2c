import { useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Dialog, Icon, Notice, StopRow, Text, TextButton } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import { PromiseTag } from '../PromiseTag';
import { SortableStopRow } from './SortableStopRow';

interface StopPromptProps {
  kind: 'pickup' | 'dropoff';
}

/** Stands in for the pickup or the first drop-off until it has an address. */
function StopPrompt({ kind }: StopPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const isPickup = kind === 'pickup';
  return (
    <StopRow
      stop={{ kind, number: 1 }}
      title={t(isPickup ? 'booking.route.addPickup' : 'booking.route.addFirstDropoff')}
      isPlaceholder
      isFirst={isPickup}
      isLast={!isPickup}
      trailing={<Icon name="search" tone="muted" />}
      onPress={() => navigation.navigate('AddressSearch', { target: { kind, id: null } })}
    />
  );
}

export function StopList({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { draft, market, stops } = plan;
  const { reorderStops, clearDraft } = useDraftActions(market.id);
  const [isEditRequested, setIsEditRequested] = useState(false);
  const [isClearRequested, setIsClearRequested] = useState(false);
  const hasDropoffs = draft.dropoffs.length > 0;
  const isEditing = isEditRequested && hasDropoffs;

  if (isEditRequested && !hasDropoffs) {
    setIsEditRequested(false);
  }

  function renderStatus(): ReactElement {
    if (isEditing) {
      return <TextButton label={t('booking.route.clear')} tone="error" onPress={() => setIsClearRequested(true)} />;
    }
    return plan.fitsPromise ? (
      <PromiseTag />
    ) : (
      <Text variant="bodySmall" tone="muted">
        {t('catalog.dropoffCount', { count: draft.dropoffs.length })}
      </Text>
    );
  }

  return (
    <View className="pt-3">
      {hasDropoffs && (
        <View className="min-h-tag flex-row items-center justify-between gap-3">
          {renderStatus()}
          <TextButton
            label={t(isEditing ? 'common.done' : 'booking.route.editStops')}
            onPress={() => setIsEditRequested(!isEditing)}
          />
        </View>
      )}
      {!draft.pickup && <StopPrompt kind="pickup" />}
      {stops.length > 0 && (
        <Sortable.Grid
          data={stops}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SortableStopRow stop={item} plan={plan} isEditing={isEditing} />}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          onDragStart={() => haptics.play('impact')}
          onOrderChange={() => haptics.play('selection')}
          onDragEnd={({ data }) => reorderStops(data.map(({ id }) => id))}
        />
      )}
      {!hasDropoffs && (
        <>
          <StopPrompt kind="dropoff" />
          <Notice
            icon="flash"
            title={t('booking.promise.headline')}
            message={t('booking.promise.tagline')}
            className="mt-2"
          />
        </>
      )}
      <Dialog
        isVisible={isClearRequested}
        title={t('booking.route.clearTitle')}
        message={t('booking.route.clearMessage')}
        confirmLabel={t('booking.route.clearConfirm')}
        isDestructive
        onConfirm={() => {
          setIsClearRequested(false);
          clearDraft();
        }}
        onCancel={() => setIsClearRequested(false)}
      />
    </View>
  );
}
