import { useErrorMessage } from '@oriole/client/formatting';
import { findPurchaseRefusal, findRoundingRefusal, getCashDue, parseAmount, type ImageUpload } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, Button, Screen, useDiscardGuard } from '@/components';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useActiveJob, useDriverContext } from '../DriverContext';
import { Instruction, JobInstructions } from '../job/JobInstructions';
import { useActionSubmission } from '../shared/useActionSubmission';
import { CashCard } from './CashCard';
import { PhotoField } from './PhotoField';
import { StopHeading } from './StopHeading';

interface PickupForm {
  costText: string;
  receipt: ImageUpload | null;
  isCashCollected: boolean;
}

/** For a pickup with a cash fare or a purchase. Any other pickup is one tap on the job screen. */
export function PickupConfirmationScreen({ navigation }: DriverScreenProps<'PickupConfirmation'>): ReactElement {
  const { t } = useTranslation();
  const { market, formatters } = useDriverContext();
  const getErrorMessage = useErrorMessage(market);
  const { order, step } = useActiveJob();
  const { submitAction, isSaving } = useActionSubmission();
  const { control, handleSubmit, setValue, formState } = useForm<PickupForm>({
    defaultValues: { costText: '', receipt: null, isCashCollected: false },
  });
  const isCashCollected = useWatch({ control, name: 'isCashCollected' });
  const discardDialog = useDiscardGuard(formState.isDirty);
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

  const confirmPickup = handleSubmit(({ costText, receipt }) => {
    const cost = parseAmount(costText, market);
    submitAction({ type: 'pick_up', isCashCollected, purchase: cost !== null && receipt ? { cost, receipt } : null });
  });

  return (
    <Screen
      title={t('jobs.pickup.title')}
      onBack={navigation.goBack}
      hasOfflineBanner={false}
      contentClassName="gap-4"
      footer={
        <Button
          variant="inverse"
          label={t('jobs.steps.pickUp')}
          isDisabled={cashDue > 0 && !isCashCollected}
          isLoading={isSaving}
          onPress={() => void confirmPickup()}
        />
      }
    >
      <StopHeading />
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
          <Controller
            control={control}
            name="receipt"
            rules={{ required: t('jobs.pickup.receiptRequired') }}
            render={({ field, fieldState }) => (
              <PhotoField
                label={t('jobs.pickup.receipt')}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </>
      )}
      {!purchaseRequest && <JobInstructions order={order} />}
      {discardDialog}
    </Screen>
  );
}
