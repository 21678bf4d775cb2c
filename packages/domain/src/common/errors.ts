export const ERROR_CODES = [
  // Transport and access
  'network_unavailable',
  'timeout',
  'internal',
  'rate_limited',
  'unauthenticated',
  'permission_denied',
  'account_deleted',
  'invalid_input',
  'not_found',
  'invalid_image',
  // Sign-in and account
  'invalid_phone',
  'unsupported_phone',
  'resend_too_soon',
  'invalid_code',
  'sign_in_locked',
  'sms_unavailable',
  'role_already_selected',
  'account_has_active_order',
  'support_request_full',
  // Addresses and routes
  'market_unavailable',
  'outside_service_area',
  'no_road_nearby',
  'no_route',
  // Booking
  'vehicle_unavailable',
  'add_on_unavailable',
  'pickup_too_soon',
  'pickup_too_late',
  'delivery_time_unreachable',
  'delivery_time_too_late',
  'amount_not_rounded',
  'cod_limit_exceeded',
  'purchase_limit_exceeded',
  'wallet_payment_required',
  'price_changed',
  'insufficient_balance',
  // Promos
  'promo_not_found',
  'promo_not_started',
  'promo_expired',
  'promo_exhausted',
  'promo_user_limit_reached',
  // Orders
  'order_not_cancellable',
  'order_not_completed',
  'order_already_rated',
  'order_ended',
  'tracking_link_expired',
  // Wallet
  'top_up_method_unavailable',
  'top_up_amount_out_of_range',
  'transaction_already_resolved',
  // Drivers and offers
  'driver_not_approved',
  'driver_has_active_job',
  'driver_cash_limit_reached',
  'documents_missing',
  'training_not_passed',
  'application_not_editable',
  'offer_expired',
  'offer_taken',
  // Job actions
  'job_not_assigned',
  'job_already_picked_up',
  'action_out_of_sequence',
  'signature_required',
  'signature_blank',
  'cash_confirmation_required',
  'purchase_required',
  'purchase_exceeds_budget',
  // Staff
  'amount_out_of_range',
  'invalid_driver_transition',
  'promo_code_taken',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values that a client needs to explain the error or to recover from it. */
export interface ErrorDetails {
  stopIndex?: number;
  /** The earliest time that would be accepted, in epoch milliseconds. */
  earliestAt?: number;
  retryAfterS?: number;
  attemptsLeft?: number;
  /** The recomputed total, in minor units. */
  total?: number;
  /** The limit that the amount broke, in minor units. */
  limit?: number;
  /** Dot-separated path of the invalid input field. */
  fieldPath?: string;
}

/** The result of a rule that rejects its input. `message` is for logs; clients translate `code`. */
export interface Refusal {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

export class DomainError extends Error implements Refusal {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

export function throwIfRefused(refusal: Refusal | null): void {
  if (refusal) {
    throw new DomainError(refusal.code, refusal.message, refusal.details);
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some((code) => code === value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof DomainError ? error.code : 'internal';
}

const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ['network_unavailable', 'timeout', 'internal'];

/** True when the outcome of the request is unknown and the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
