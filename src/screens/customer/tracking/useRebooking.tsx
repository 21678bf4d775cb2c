import { useBookAgain } from '@oriole/client/booking';
import type { Job } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';

type BookingStep = 'route' | 'options' | 'confirm';

interface Rebooking {
  /** Copies the order into the booking draft and opens that step. */
  startRebooking: (step: BookingStep) => void;
  /** Asks before an unfinished draft is replaced. */
  dialog: ReactElement;
}

export function useRebooking(job: Job): Rebooking {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { bookAgain, wouldReplaceDraft } = useBookAgain();
  const [pendingStep, setPendingStep] = useState<BookingStep | null>(null);

  function openStep(step: BookingStep): void {
    setPendingStep(null);
    bookAgain(job);
    navigation.popTo('CustomerTabs', { screen: 'Book' });
    if (step !== 'route') {
      navigation.navigate('BookingOptions');
    }
    if (step === 'confirm') {
      navigation.navigate('BookingConfirm');
    }
  }

  return {
    startRebooking: (step) => (wouldReplaceDraft(job) ? setPendingStep(step) : openStep(step)),
    dialog: (
      <Dialog
        isVisible={pendingStep !== null}
        title={t('orders.replaceDraft.title')}
        message={t('orders.replaceDraft.message')}
        confirmLabel={t('orders.replaceDraft.confirm')}
        onConfirm={() => openStep(pendingStep ?? 'route')}
        onCancel={() => setPendingStep(null)}
      />
    ),
  };
}
