import { zodResolver } from '@hookform/resolvers/zod';
import { formatAmountInput, positiveAmountSchema, type Driver } from '@oriole/domain';
import { arrowDown, arrowUp } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AmountField, ChoiceGroup, OptionCard } from '../../components';
import { useStaffTranslate } from '../locales';
import { NO_VALUE } from '../shared/figureFormats';
import { FormDialog } from '../shared/actionDialogs';
import { FactCard } from '../shared/FactList';
import { useScopedMarket } from '../shared/MarketScope';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useStaffAction } from '../shared/useStaffAction';

export function SettlementDialog({
  driver,
  name,
  onClose,
}: {
  driver: Driver;
  name: string;
  onClose: () => void;
}): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const { createAmountField } = useFieldSchemas();
  const action = useStaffAction('recordDriverSettlement', t('staff:settlement.done'), onClose);
  // The live balance includes the settlement before the response arrives, which would count it twice below.
  const [balance] = useState(driver.balance);

  const schema = z
    .object({ direction: z.enum(['received', 'paid']), amount: createAmountField(positiveAmountSchema) })
    .transform(({ direction, amount }) => ({ signedAmount: direction === 'received' ? amount : -amount }));
  const {
    control,
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({
    defaultValues: {
      direction: balance > 0 ? ('paid' as const) : ('received' as const),
      amount: balance === 0 ? '' : formatAmountInput(Math.abs(balance), market.roundingUnit),
    },
    resolver: zodResolver(schema),
  });
  const settlement = schema.safeParse(useWatch({ control })).data;

  return (
    <FormDialog
      title={t('staff:settlement.title', { name })}
      description={t('staff:settlement.description')}
      confirmLabel={t('staff:settlement.action')}
      action={action}
      isDirty={isDirty}
      onConfirm={handleSubmit(({ signedAmount }) => action.run({ driverId: driver.userId, amount: signedAmount }))}
      onClose={onClose}
    >
      <ChoiceGroup label={t('staff:settlement.direction')} className="grid gap-2">
        <OptionCard
          icon={arrowDown}
          title={t('staff:settlement.received')}
          value="received"
          {...register('direction')}
        />
        <OptionCard icon={arrowUp} title={t('staff:settlement.paid')} value="paid" {...register('direction')} />
      </ChoiceGroup>
      <AmountField
        market={market}
        label={t('staff:columns.amount')}
        data-autofocus
        error={errors.amount?.message}
        {...register('amount')}
      />
      <FactCard
        facts={[
          { label: t('staff:settlement.balanceBefore'), value: formatters.formatAmount(balance) },
          {
            label: t('staff:settlement.balanceAfter'),
            value: settlement ? formatters.formatAmount(balance + settlement.signedAmount) : NO_VALUE,
          },
        ]}
      />
    </FormDialog>
  );
}
