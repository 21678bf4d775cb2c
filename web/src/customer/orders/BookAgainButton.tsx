import { useBookAgain } from '@oriole/client/booking';
import type { Job } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Button, ConfirmDialog, type ButtonProps } from '../../components';

interface BookAgainButtonProps extends ButtonProps {
  job: Job;
  /** The path of the booking step to open. */
  to: string;
}

export function BookAgainButton({ job, to, ...buttonProps }: BookAgainButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { bookAgain, wouldReplaceDraft } = useBookAgain();
  const [isConfirming, setIsConfirming] = useState(false);

  function openBooking(): void {
    bookAgain(job);
    void navigate(to);
  }

  return (
    <>
      <Button {...buttonProps} onClick={() => (wouldReplaceDraft(job) ? setIsConfirming(true) : openBooking())} />
      {isConfirming && (
        <ConfirmDialog
          title={t('orders.replaceDraft.title')}
          description={t('orders.replaceDraft.message')}
          confirmLabel={t('orders.replaceDraft.confirm')}
          onConfirm={openBooking}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
