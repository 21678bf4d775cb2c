import type { Formatters } from '@oriole/client/formatting';
import { SECOND_MS, type SharedTracking, type SharedTrackingStatus } from '@oriole/domain';
import type { TFunction } from 'i18next';

export const DELIVERY_STAGES = ['booked', 'pickup', 'onTheWay', 'delivered'] as const;

/** How many of `DELIVERY_STAGES` each status has reached. A delivery that ended without success has no progress. */
export const REACHED_STAGE_COUNTS: Record<SharedTrackingStatus, number | null> = {
  scheduled: 1,
  finding_driver: 1,
  picking_up: 2,
  on_the_way: 3,
  arrived: 3,
  delivered: 4,
  failed: null,
  cancelled: null,
};

export function describeSharedTracking(
  { status, senderName, estimatedArrivalAt, doneAt, serverTime }: SharedTracking,
  t: TFunction<'web'>,
  formatters: Formatters,
): { title: string; subtitle: string } {
  const time = doneAt ?? estimatedArrivalAt ?? serverTime;
  const values = {
    sender: senderName,
    time: formatters.formatDayAndTime(time),
    duration: formatters.formatDuration((time - serverTime) / SECOND_MS),
  };
  return {
    title: t(`recipient.statuses.${status}.title`, values),
    subtitle: t(`recipient.statuses.${status}.subtitle`, values),
  };
}
