import type { EpochMs } from '../common/time';

export const NOTIFICATION_TYPES = [
  'driver_assigned',
  'driver_at_pickup',
  'picked_up',
  'stop_completed',
  'stop_failed',
  'order_completed',
  'order_unmatched',
  'order_cancelled',
  'order_rematching',
  'new_offer',
  'job_removed',
  'new_message',
  'support_reply',
  'top_up_succeeded',
  'top_up_failed',
  'withdrawal_paid',
  'withdrawal_rejected',
  'application_approved',
  'application_returned',
  'driver_suspended',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** `users/{userId}/notifications/{id}`. It holds no text: the client translates `type`. */
export interface UserNotification {
  id: string;
  type: NotificationType;
  orderId: string | null;
  orderReference: string | null;
  stopSeq: number | null;
  supportRequestId: string | null;
  createdAt: EpochMs;
}
