import { findIssue, useDraftActions, type BookingPlan, type LabelledStop } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { EpochMs } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeSheet, FieldError, Icon, ListGroup, ListRow, StopBadge } from '@/components';

interface DeliveryTimeRowProps {
  plan: BookingPlan;
  stop: LabelledStop;
  /** The only drop-off needs no name. */
  isOnlyDropoff?: boolean;
}

function DeliveryTimeRow({ plan, stop, isOnlyDropoff = false }: DeliveryTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { market } = plan;
  const { formatDayAndTime, localize } = useFormatters(market);
  const { updateStop } = useDraftActions(market.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const range = plan.deliveryTimeRanges[stop.seq];
  const issue = findIssue(plan.issues, 'deliveryTime', stop.id);

  const time =
    stop.requestedDeliveryAt === null ? t('booking.options.earliest') : formatDayAndTime(stop.requestedDeliveryAt);
  const openPicker = range && (() => setIsPickerVisible(true));

  function selectTime(requestedDeliveryAt: EpochMs | null): void {
    updateStop(stop.id, { requestedDeliveryAt });
    setIsPickerVisible(false);
  }

  return (
    <View>
      {isOnlyDropoff ? (
        <ListRow icon="alarm-outline" title={t('booking.options.deliveryTime')} value={time} onPress={openPicker} />
      ) : (
        <ListRow
          leading={<StopBadge kind="dropoff" number={stop.seq} />}
          title={stop.title}
          subtitle={time}
          onPress={openPicker}
        />
      )}
      <FieldError message={issue} className="pb-3" />
      {range && (
        <DateTimeSheet
          isVisible={isPickerVisible}
          title={t('booking.options.deliveryTime')}
          hint={t('booking.options.deliveryTimeHint', {
            title: stop.title,
            time: formatDayAndTime(range.minimumAt),
            city: localize(market.name),
          })}
          value={stop.requestedDeliveryAt ?? range.suggestedAt}
          minimumAt={range.minimumAt}
          maximumAt={range.maximumAt}
          timeZone={market.timeZone}
          onConfirm={selectTime}
          clearLabel={t('booking.options.deliverEarliest')}
          onClear={() => selectTime(null)}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </View>
  );
}

export function DeliveryTimes({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const dropoffs = plan.stops.filter(({ kind }) => kind === 'dropoff');
  const requestedCount = dropoffs.filter(({ requestedDeliveryAt }) => requestedDeliveryAt !== null).length;
  const [isExpanded, setIsExpanded] = useState(requestedCount > 0);
  const isOnlyDropoff = dropoffs.length === 1;
  const areStopsVisible = isOnlyDropoff || isExpanded || plan.issues.some(({ field }) => field === 'deliveryTime');

  return (
    <ListGroup>
      {!isOnlyDropoff && (
        <ListRow
          icon="alarm-outline"
          title={t('booking.options.deliveryTime')}
          value={
            requestedCount === 0
              ? t('booking.options.earliest')
              : t('booking.options.requestedCount', { count: requestedCount })
          }
          trailing={<Icon name={areStopsVisible ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
          onPress={() => setIsExpanded(!areStopsVisible)}
        />
      )}
      {areStopsVisible &&
        dropoffs.map((stop) => <DeliveryTimeRow key={stop.id} plan={plan} stop={stop} isOnlyDropoff={isOnlyDropoff} />)}
    </ListGroup>
  );
}
