import { useCallableMutation, useServerTime } from '@oriole/client/core';
import type { DomainError, Offer } from '@oriole/domain';
import { useServices } from '@/services';

/** `answering` lasts from the driver's tap until the job opens or the server refuses. */
export type OfferStatus = 'open' | 'answering' | 'declined' | 'expired' | 'taken';

export interface OfferResponse {
  status: OfferStatus;
  remainingMs: number;
  /** Why accepting failed, while the offer is still open. */
  error: DomainError | null;
  accept: () => void;
  decline: () => void;
}

export function useOfferResponse(offer: Offer): OfferResponse {
  const { haptics } = useServices();
  const now = useServerTime();
  const acceptance = useCallableMutation('acceptOffer');
  const declination = useCallableMutation('declineOffer');
  const remainingMs = Math.max(0, Math.min(offer.expiresAt - now, offer.expiresAt - offer.sentAt));

  function getStatus(): OfferStatus {
    // A decline that fails to send needs no retry: the offer expires within seconds.
    if (!declination.isIdle || offer.result === 'declined') {
      return 'declined';
    }
    if (offer.result === 'withdrawn' || acceptance.error?.code === 'offer_taken') {
      return 'taken';
    }
    if (acceptance.isPending || acceptance.isSuccess || offer.result === 'accepted') {
      return 'answering';
    }
    const isExpired = remainingMs === 0 || offer.result === 'expired' || acceptance.error?.code === 'offer_expired';
    return isExpired ? 'expired' : 'open';
  }

  function accept(): void {
    haptics.play('impact');
    acceptance.mutate({ offerId: offer.id });
  }

  return {
    status: getStatus(),
    remainingMs,
    error: acceptance.error,
    accept,
    decline: () => declination.mutate({ offerId: offer.id }),
  };
}
