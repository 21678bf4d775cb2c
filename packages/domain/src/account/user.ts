import type { StopAddress } from '../booking/booking';
import type { Language } from '../common/language';
import { MINUTE_MS, SECOND_MS, type EpochMs } from '../common/time';

export type Role = 'customer' | 'driver' | 'staff';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const SIGN_IN_RESEND_DELAY_MS = 30 * SECOND_MS;
export const SIGN_IN_MAX_ATTEMPTS = 5;
export const SIGN_IN_LOCKOUT_MS = 15 * MINUTE_MS;

/** `users/{id}`. The owner writes `name`, `language` and `marketId`. */
export interface User {
  id: string;
  phone: string;
  name: string;
  /** Null until `selectRole`. */
  role: Role | null;
  language: Language;
  marketId: string;
  status: 'active' | 'deleted';
  createdAt: EpochMs;
}

export const SAVED_ADDRESS_LABEL_LIMIT = 40;

/** `users/{userId}/savedAddresses/{id}`, written by its owner. */
export interface SavedAddress extends StopAddress {
  id: string;
  marketId: string;
  label: string;
}

/** Money that is still open between the user and the platform in one currency. */
export interface OpenBalance {
  currency: string;
  /** Signed: positive when the platform owes the user. */
  balance: number;
  /** Bank transfers that staff have not confirmed yet. */
  pendingTopUpAmount: number;
  /** Withdrawals that staff have not paid yet. */
  pendingWithdrawalAmount: number;
}

/** `accountSettlements/{id}`: what a deleted account left open, for staff to settle. */
export interface AccountSettlement extends OpenBalance {
  id: string;
  /** The code that the user quotes to support, since the record holds no personal data. */
  reference: string;
  userId: string;
  role: Role;
  status: 'open' | 'settled';
  createdAt: EpochMs;
}
