import { useErrorMessage } from '@oriole/client/formatting';
import {
  findPurchaseRefusal,
  findRoundingRefusal,
  getCashDue,
  parseAmount,
  type ImageUpload,
  type JobAction,
} from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components';
import { useActiveJob, useDriverContext } from '../DriverContext';
import { Instruction, JobInstructions } from '../job/JobInstructions';
import { CashCard } from './CashCard';
import { HandoverForm } from './HandoverForm';
import { PhotoField } from './PhotoField';

interface PickupForm {
  costText: string;
  receipt: ImageUpload | null;
  isCashCollected: boolean;
}

/** For a pickup with a cash fare or a purchase. Any other pickup is one tap on the job screen. */
export function PickupConfirmationScreen(): ReactElement {
  const { t } = useTranslation();
  const { market, formatters } = useDriverContext();
  const getErrorMessage = useErrorMessage(market);
  const { order, step } = useActiveJob();
  const form = useForm<PickupForm>({
    defaultValues: { costText: '', receipt: null, isCashCollected: false },
  });
  const { control, setValue } = form;
  const isCashCollected = useWatch({ control, name: 'isCashCollected' });
  const { purchaseRequest } = order;
  const cashDue = getCashDue(order, step.stop);

  function validateCost(costText: string): string | true {
    const cost = parseAmount(costText, market);
    if (cost === null) {
      return t('jobs.pickup.costInvalid');
    }
    const refusal = findPurchaseRefusal(order, { cost }) ?? findRoundingRefusal(cost, market);
    return refusal ? getErrorMessage(refusal) : true;
  }

  function createAction({ costText, receipt }: PickupForm): JobAction {
    const cost = parseAmount(costText, market);
    return { type: 'pick_up', isCashCollected, purchase: cost !== null && receipt ? { cost, receipt } : null };
  }

  return (
    <HandoverForm
      title={t('jobs.pickup.title')}
      submitLabel={t('jobs.steps.pickUp')}
      form={form}
      createAction={createAction}
      isSubmitDisabled={cashDue > 0 && !isCashCollected}
    >
      {cashDue > 0 && (
        <CashCard
          label={t('jobs.cash.fare')}
          amount={cashDue}
          isCollected={isCashCollected}
          onChange={(value) => setValue('isCashCollected', value)}
        />
      )}
      {purchaseRequest && (
        <>
          <Instruction icon="bag-handle-outline" title={t('catalog.addOns.help_buy')} text={purchaseRequest.items} />
          <Controller
            control={control}
            name="costText"
            rules={{ validate: validateCost }}
            render={({ field, fieldState }) => (
              <AmountField
                ref={field.ref}
                label={t('jobs.pickup.cost')}
                hint={t('jobs.pickup.costHint', { amount: formatters.formatAmount(purchaseRequest.budget) })}
                currencySymbol={market.currencySymbol}
                roundingUnit={market.roundingUnit}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <PhotoField
            control={control}
            name="receipt"
            label={t('jobs.pickup.receipt')}
            requiredMessage={t('jobs.pickup.receiptRequired')}
          />
        </>
      )}
      {!purchaseRequest && <JobInstructions order={order} />}
    </HandoverForm>
  );
}
