import { describeStop, useDraftActions, type BookingPlan, type LabelledStop } from '@oriole/client/booking';
import { getStopLabel, joinDetails, useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon, IconButton, StopRow } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { editStop } from '../bookingNavigation';

interface SortableStopRowProps {
  stop: LabelledStop;
  plan: BookingPlan;
  /** Replaces the drag handle with buttons, for users who cannot drag. */
  isEditing: boolean;
}

function StopEditButtons({ stop, plan }: Omit<SortableStopRowProps, 'isEditing'>): ReactElement {
  const { t } = useTranslation();
  const { moveStop, removeStop } = useDraftActions(plan.market.id);
  const { id, title } = stop;
  return (
    <View className="min-h-list-row flex-row items-center gap-2">
      <IconButton
        icon="arrow-up"
        label={t('booking.route.moveUp', { title })}
        isDisabled={id === plan.stops[0]?.id}
        onPress={() => moveStop(id, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('booking.route.moveDown', { title })}
        isDisabled={id === plan.stops.at(-1)?.id}
        onPress={() => moveStop(id, 1)}
      />
      <IconButton
        icon="trash-outline"
        variant="destructive"
        label={t('booking.route.removeStop', { title })}
        onPress={() => removeStop(id)}
      />
    </View>
  );
}

function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" className="h-touch-target w-touch-target items-end justify-center">
        <Icon name="reorder-two" size="lg" tone="muted" />
      </View>
    </Sortable.Handle>
  );
}

export function SortableStopRow({ stop, plan, isEditing }: SortableStopRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { formatAmount } = useFormatters(plan.market);
  const { id, kind, seq, title, codAmount, error } = stop;
  const subtitle = joinDetails(describeStop(stop), codAmount !== null && formatAmount(codAmount));

  return (
    // The background hides the rows that a dragged row passes over.
    <View className="rounded-inset bg-background">
      <StopRow
        stop={{ kind, number: seq, status: error ? 'failed' : 'pending' }}
        title={title}
        subtitle={isEditing ? stop.contactName : subtitle}
        isCompact={isEditing}
        titleLineCount={2}
        accessibilityLabel={joinDetails(getStopLabel(stop, t), title, subtitle, error)}
        isFirst={kind === 'pickup'}
        isLast={id === plan.draft.dropoffs.at(-1)?.id}
        onPress={() => editStop(navigation, stop)}
        trailing={isEditing ? <StopEditButtons stop={stop} plan={plan} /> : plan.stops.length > 1 && <DragHandle />}
      />
    </View>
  );
}
