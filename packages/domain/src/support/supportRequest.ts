import type { Role } from '../account/user';
import type { EpochMs } from '../common/time';

export const MAX_SUPPORT_MESSAGE_COUNT = 100;

export interface SupportMessage {
  id: string;
  author: 'user' | 'staff';
  text: string;
  sentAt: EpochMs;
}

/** `supportRequests/{id}` */
export interface SupportRequest {
  id: string;
  userId: string;
  userRole: Role;
  marketId: string;
  /** The server opens a `refused_action` request; its payloads are the order's `RefusedAction` documents. */
  kind: 'question' | 'refused_action';
  orderId: string | null;
  orderReference: string | null;
  /** `open` waits for staff. A new message from the user reopens the request. */
  status: 'open' | 'answered' | 'closed';
  messages: SupportMessage[];
  createdAt: EpochMs;
  updatedAt: EpochMs;
}
