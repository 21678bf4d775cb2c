import { listDraftStops, useDraft, useSavedAddresses, type StopFormValues } from '@oriole/client/booking';
import { getStopLabel } from '@oriole/client/formatting';
import type { Coordinate } from '@oriole/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopBadgeProps } from '@/components';
import type { StopTarget } from '@/routes/bookingRouteTypes';

export interface ResolvedStopTarget {
  title: string;
  badge: StopBadgeProps;
  /** The stop or saved address that is being edited. */
  existing: (Coordinate & Partial<StopFormValues>) | undefined;
  /** Where the search and the map start: this stop, or else the pickup. */
  origin: Coordinate | null;
}

/** Resolved once, so that the screen keeps its title and values while it closes after a save. */
export function useStopTarget(marketId: string, target: StopTarget): ResolvedStopTarget {
  const { t } = useTranslation();
  const draft = useDraft(marketId);
  const savedAddresses = useSavedAddresses(marketId).data;

  const [resolvedTarget] = useState((): ResolvedStopTarget => {
    const { kind, id } = target;
    if (kind === 'saved') {
      const existing = savedAddresses?.find((address) => address.id === id);
      return { title: t('booking.saved.address'), badge: { kind: 'pickup' }, existing, origin: existing ?? null };
    }
    const stops = listDraftStops(draft);
    const existing = stops.find((stop) => stop.id === id);
    const dropoffIndex = existing ? draft.dropoffs.indexOf(existing) : draft.dropoffs.length;
    const seq = kind === 'pickup' ? 0 : dropoffIndex + 1;
    const isCodSelected = draft.addOnIds.includes('cod');
    return {
      title: getStopLabel({ kind, seq }, t),
      badge: { kind, number: seq },
      // An amount from before cash on delivery was switched off must not switch it on again.
      existing: existing && { ...existing, codAmountText: isCodSelected ? existing.codAmountText : '' },
      origin: existing ?? draft.pickup ?? stops[0] ?? null,
    };
  });
  return resolvedTarget;
}
