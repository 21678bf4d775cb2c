import { zodResolver } from '@hookform/resolvers/zod';
import { formatAmountInput, type AddOn } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AmountField } from '../../components';
import { useStaffTranslate } from '../locales';
import { FormDialog } from '../shared/actionDialogs';
import { useScopedMarket } from '../shared/MarketScope';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useStaffAction } from '../shared/useStaffAction';

export function AddOnDialog({ addOn, onClose }: { addOn: AddOn; onClose: () => void }): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const { createAmountField } = useFieldSchemas();
  const action = useStaffAction('saveAddOn', t('staff:prices.saved'), onClose);
  const {
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({
    defaultValues: { fee: formatAmountInput(addOn.fee, market.roundingUnit) },
    resolver: zodResolver(z.object({ fee: createAmountField() })),
  });

  return (
    <FormDialog
      title={t(`catalog.addOns.${addOn.id}`)}
      description={t('staff:prices.appliesToNewOrders')}
      confirmLabel={t('common.save')}
      action={action}
      isDirty={isDirty}
      onConfirm={handleSubmit(({ fee }) => action.run({ marketId: market.id, addOn: { id: addOn.id, fee } }))}
      onClose={onClose}
    >
      <AmountField
        market={market}
        label={t('staff:prices.fee')}
        data-autofocus
        error={errors.fee?.message}
        {...register('fee')}
      />
    </FormDialog>
  );
}
