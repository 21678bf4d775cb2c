/**
 * Google's front end appends the caller's address to `X-Forwarded-For`.
 * Earlier entries come from the caller, so a rate limit that used them could be evaded.
 */
export function getClientAddress(forwardedFor: string | undefined, socketAddress: string | undefined): string {
  return forwardedFor?.split(',').at(-1)?.trim() || socketAddress || 'unknown';
}
