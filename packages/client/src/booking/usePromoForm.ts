import { normalizePromoCode, promoCodeSchema } from '@oriole/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallableMutation, useClient } from '../core';
import { useErrorMessage, useFormatters } from '../formatting';
import { findIssue } from './bookingIssues';
import { describePromo } from './descriptions';
import type { BookingPlan } from './useBookingPlan';
import { useDraftActions } from './useDraft';

export interface PromoForm {
  text: string;
  setText: (text: string) => void;
  apply: () => void;
  remove: () => void;
  /** True while the draft holds a code. `error` is set too when that code has stopped being valid. */
  isApplied: boolean;
  isPending: boolean;
  error: string | undefined;
  /** The terms and the saving. */
  summary: string | null;
}

export function usePromoForm({ draft, market, promo, fare, issues }: BookingPlan): PromoForm {
  const { t } = useTranslation();
  const { queryClient } = useClient();
  const formatters = useFormatters(market);
  const describeError = useErrorMessage(market);
  const { setOptions } = useDraftActions(market.id);
  const checkPromo = useCallableMutation('checkPromo');
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState<string>();

  function setText(text: string): void {
    setTypedText(text);
    setError(undefined);
  }

  function apply(): void {
    const code = normalizePromoCode(typedText);
    if (!promoCodeSchema.safeParse(code).success) {
      setError(code === '' ? t('booking.promo.missing') : t('errors.promo_not_found'));
      return;
    }
    const input = { marketId: market.id, code };
    checkPromo.mutate(input, {
      onSuccess: (terms) => {
        queryClient.setQueryData(['checkPromo', input], terms);
        setOptions({ promoCode: code });
        setText('');
      },
      onError: (refusal) => setError(describeError(refusal)),
    });
  }

  return {
    text: draft.promoCode ?? typedText,
    setText,
    apply,
    remove: () => setOptions({ promoCode: null }),
    isApplied: draft.promoCode !== null,
    isPending: checkPromo.isPending,
    error: error ?? findIssue(issues, 'promo'),
    summary: promo && fare && describePromo(promo, fare.discount, t, formatters),
  };
}
