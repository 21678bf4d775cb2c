import { zodResolver } from '@hookform/resolvers/zod';
import { amountSchema, calculateWalletCharge, formatAmountInput, TEXT_LIMITS, type Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AmountField, Notice, TextArea } from '../../components';
import { useStaffTranslate } from '../locales';
import { FormDialog } from '../shared/actionDialogs';
import { useScopedMarket } from '../shared/MarketScope';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useStaffAction } from '../shared/useStaffAction';

export function CancelOrderDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const { createAmountField, reasonField } = useFieldSchemas();
  const action = useStaffAction('cancelOrderAsStaff', t('staff:cancel.done', { reference: order.reference }), onClose);
  const maxDriverPay = order.driverEarning ?? 0;
  const heldAmount = calculateWalletCharge(order, order.total);
  const isPickedUp = order.pickedUpAt !== null;

  const {
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({
    defaultValues: {
      reason: '',
      refundAmount: formatAmountInput(order.total, market.roundingUnit),
      driverPay: formatAmountInput(0, market.roundingUnit),
    },
    resolver: zodResolver(
      z.object({
        reason: reasonField,
        refundAmount: createAmountField(amountSchema.max(order.total)),
        driverPay: createAmountField(amountSchema.max(maxDriverPay)),
      }),
    ),
  });

  return (
    <FormDialog
      title={t('staff:cancel.title', { reference: order.reference })}
      description={t(isPickedUp ? 'staff:cancel.afterPickup' : 'staff:cancel.beforePickup')}
      confirmLabel={t('staff:cancel.action')}
      cancelLabel={t('staff:cancel.keep')}
      isDestructive
      action={action}
      isDirty={isDirty}
      onConfirm={handleSubmit((terms) => action.run({ orderId: order.id, ...terms }))}
      onClose={onClose}
    >
      {isPickedUp ? (
        <div className="grid grid-cols-2 gap-3">
          <AmountField
            market={market}
            label={t('staff:cancel.refund')}
            hint={t('staff:cancel.upTo', { amount: formatters.formatAmount(order.total) })}
            error={errors.refundAmount?.message}
            {...register('refundAmount')}
          />
          <AmountField
            market={market}
            label={t('staff:cancel.driverPay')}
            hint={t('staff:cancel.upTo', { amount: formatters.formatAmount(maxDriverPay) })}
            error={errors.driverPay?.message}
            {...register('driverPay')}
          />
        </div>
      ) : (
        <Notice tone="neutral">
          {heldAmount > 0
            ? t('staff:cancel.fullRefund', { amount: formatters.formatAmount(heldAmount) })
            : t('staff:cancel.notCharged')}
        </Notice>
      )}
      <TextArea
        label={t('staff:fields.reasonLabel')}
        data-autofocus
        maxLength={TEXT_LIMITS.note}
        error={errors.reason?.message}
        {...register('reason')}
      />
    </FormDialog>
  );
}
