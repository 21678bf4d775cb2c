import type { CallableName } from '@oriole/domain';

const DEFAULT_CALLS_PER_MINUTE = 120;

const RAISED_CALLS_PER_MINUTE: Partial<Record<CallableName, number>> = {
  // One call per keystroke or map drag.
  searchAddresses: 600,
  reverseGeocode: 300,
  // Counted per IP address, which a mobile carrier shares among many subscribers.
  getServerTime: 3000,
  getSharedTracking: 3000,
  requestCode: 300,
  verifyCode: 300,
};

/** The limit for one user, or for one IP address when the callable is public. */
export function getCallsPerMinute(name: CallableName): number {
  return RAISED_CALLS_PER_MINUTE[name] ?? DEFAULT_CALLS_PER_MINUTE;
}
