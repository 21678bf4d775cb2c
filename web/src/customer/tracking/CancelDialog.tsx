import { useCallableMutation } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { CANCEL_REASONS, type CancelReason } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, ConfirmDialog, OptionCard } from '../../components';

export function CancelDialog({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cancelOrder = useCallableMutation('cancelOrder');
  const [reason, setReason] = useState<CancelReason>(CANCEL_REASONS[0]);

  return (
    <ConfirmDialog
      title={t('tracking.cancel.title')}
      description={t('tracking.cancel.free')}
      confirmLabel={t('tracking.cancel.confirm')}
      cancelLabel={t('tracking.cancel.keep')}
      isDestructive
      isLoading={cancelOrder.isPending}
      error={cancelOrder.error && getErrorMessage(cancelOrder.error)}
      onConfirm={() => cancelOrder.mutate({ orderId, reason }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ChoiceGroup label={t('tracking.cancel.title')} className="space-y-2">
        {CANCEL_REASONS.map((value) => (
          <OptionCard
            key={value}
            name="reason"
            title={t(`catalog.cancelReasons.${value}`)}
            checked={value === reason}
            onChange={() => setReason(value)}
          />
        ))}
      </ChoiceGroup>
    </ConfirmDialog>
  );
}
