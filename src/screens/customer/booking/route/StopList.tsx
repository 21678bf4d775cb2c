import { BOOKING_STEP_COUNT, useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon, Notice, ProgressBar, StepHeading, StopRow, TextButton } from '@/components';
import { useMapSheet } from '@/components/map/mapSheetContext';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import { ClearDraftButton } from './ClearDraftButton';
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

/** The content of the Route step's sheet. */
export function StopList({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { draft, market, stops } = plan;
  const { reorderStops } = useDraftActions(market.id);
  const sheet = useMapSheet();
  const [isEditRequested, setIsEditRequested] = useState(false);
  const hasDropoffs = draft.dropoffs.length > 0;
  const isEditing = isEditRequested && hasDropoffs;

  if (isEditRequested && !hasDropoffs) {
    setIsEditRequested(false);
  }

  function startEditing(): void {
    setIsEditRequested(true);
    sheet.expand();
  }

  const editButton = isEditing ? (
    <TextButton label={t('common.done')} onPress={() => setIsEditRequested(false)} />
  ) : (
    <TextButton label={t('booking.route.editStops')} onPress={startEditing} />
  );

  return (
    <View>
      <View className="gap-3 pb-2">
        <StepHeading step={1} title={t('booking.steps.route')} accessory={hasDropoffs && editButton} />
        <ProgressBar
          progress={1 / BOOKING_STEP_COUNT}
          label={t('common.stepOf', { step: 1, stepCount: BOOKING_STEP_COUNT })}
        />
      </View>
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
          scrollableRef={sheet.scrollableRef}
          autoScrollEnabled={sheet.isExpanded}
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
      {isEditing && <ClearDraftButton marketId={market.id} />}
    </View>
  );
}
