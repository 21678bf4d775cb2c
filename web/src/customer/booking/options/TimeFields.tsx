import { findIssue, useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { calendarOutline, flash, timeOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, Select } from '../../../components';

/** When to pick up and when to deliver, as cells of a two-column grid. */
export function TimeFields({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { draft, market, issues, pickupTimeRange, deliveryTimeRanges } = plan;
  const { formatDayAndTime } = useFormatters(market);
  const { setOptions, updateStop } = useDraftActions(market.id);
  const [hasDeliveryTimes, setHasDeliveryTimes] = useState(
    draft.dropoffs.some(({ requestedDeliveryAt }) => requestedDeliveryAt !== null),
  );

  function selectDeliveryMode(mode: 'earliest' | 'requested'): void {
    setHasDeliveryTimes(mode === 'requested');
    draft.dropoffs.forEach(({ id }) => updateStop(id, { requestedDeliveryAt: null }));
  }

  return (
    <>
      <Select
        label={t('booking.options.when')}
        isLabelHidden
        icon={draft.scheduledAt === null ? flash : calendarOutline}
        options={[
          { value: 'now', label: t('booking.confirm.pickupNow') },
          { value: 'later', label: t('booking.options.schedule') },
        ]}
        value={draft.scheduledAt === null ? 'now' : 'later'}
        onValueChange={(value) => setOptions({ scheduledAt: value === 'now' ? null : pickupTimeRange.suggestedAt })}
      />
      <Select
        label={t('booking.options.deliveryTime')}
        isLabelHidden
        icon={timeOutline}
        options={[
          { value: 'earliest', label: t('web:booking.deliverEarliest') },
          { value: 'requested', label: t('web:booking.deliverAtSetTime') },
        ]}
        value={hasDeliveryTimes ? 'requested' : 'earliest'}
        onValueChange={selectDeliveryMode}
      />
      {draft.scheduledAt !== null && (
        <DateTimeField
          label={t('booking.options.pickupTime')}
          hint={t('booking.options.scheduleHint')}
          className="col-span-full my-1"
          timeZone={market.timeZone}
          value={draft.scheduledAt}
          minimumAt={pickupTimeRange.minimumAt}
          maximumAt={pickupTimeRange.maximumAt}
          error={findIssue(issues, 'scheduledAt')}
          onChange={(scheduledAt) => scheduledAt !== null && setOptions({ scheduledAt })}
        />
      )}
      {hasDeliveryTimes &&
        draft.dropoffs.map(({ id, title, requestedDeliveryAt }, index) => {
          const range = deliveryTimeRanges[index + 1];
          return (
            <DateTimeField
              key={id}
              label={t('web:booking.deliveryTimeAt', { number: index + 1, title })}
              hint={range && t('booking.options.earliestAt', { time: formatDayAndTime(range.minimumAt) })}
              isOptional
              className="col-span-full my-1"
              timeZone={market.timeZone}
              value={requestedDeliveryAt}
              minimumAt={range?.minimumAt}
              maximumAt={range?.maximumAt}
              error={findIssue(issues, 'deliveryTime', id)}
              onChange={(time) => updateStop(id, { requestedDeliveryAt: time })}
            />
          );
        })}
    </>
  );
}
