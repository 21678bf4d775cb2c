import { createStopFormValues, type StopFormOutput, type StopFormValues } from '@oriole/client/booking';
import { useCurrentUser } from '@oriole/client/core';
import type { Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { AmountField, Checkbox, FormTextField, IconButton, PhoneField } from '@/components';
import type { StopTarget } from '@/routes/bookingRouteTypes';
import { useColumnClass } from '../../useColumnClass';

interface StopFieldsProps {
  form: UseFormReturn<StopFormValues, unknown, StopFormOutput>;
  market: Market;
  kind: StopTarget['kind'];
  /** Opens the keyboard on the contact name. */
  isNewRecipient: boolean;
}

export function StopFields({ form, market, kind, isNewRecipient }: StopFieldsProps): ReactElement {
  const { t } = useTranslation();
  const columnClass = useColumnClass();
  const user = useCurrentUser().data;
  const { control, setFocus, setValue } = form;
  const [countryCode, isSaved] = useWatch({ control, name: ['countryCode', 'isSaved'] });

  /** The return key moves to the field `name` and keeps the keyboard open. */
  function getNextFieldProps(name: keyof StopFormValues): TextInputProps {
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(name) };
  }

  function fillOwnContact(): void {
    const ownValues = createStopFormValues(market, { contactName: user?.name, contactPhone: user?.phone });
    for (const name of ['countryCode', 'contactName', 'contactPhone'] as const) {
      setValue(name, ownValues[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  const labelField = (
    <FormTextField
      control={control}
      name="label"
      label={t('booking.stop.label')}
      placeholder={t('booking.stop.labelPlaceholder')}
      isOptional
    />
  );

  return (
    <View className="gap-3">
      {kind === 'saved' && labelField}
      <FormTextField
        control={control}
        name="contactName"
        label={t('booking.stop.contactName')}
        autoFocus={isNewRecipient}
        autoCapitalize="words"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="person-circle-outline"
            variant="plain"
            label={t('booking.stop.useOwnContact')}
            onPress={fillOwnContact}
            className="-mr-3"
          />
        }
        {...getNextFieldProps('contactPhone')}
      />
      <Controller
        control={control}
        name="contactPhone"
        render={({ field, fieldState }) => (
          <PhoneField
            ref={field.ref}
            label={t('booking.stop.contactPhone')}
            value={field.value}
            onChangeText={field.onChange}
            countryCode={countryCode}
            onCountryChange={(nextCode) => setValue('countryCode', nextCode, { shouldDirty: true })}
            error={fieldState.error?.message}
            {...getNextFieldProps('unit')}
          />
        )}
      />
      <View className="flex-row flex-wrap gap-3">
        <FormTextField
          control={control}
          name="unit"
          label={t('booking.stop.unit')}
          placeholder={t('booking.stop.unitPlaceholder')}
          autoCorrect={false}
          className={columnClass}
          {...getNextFieldProps(kind === 'dropoff' ? 'codAmountText' : 'note')}
        />
        {kind === 'dropoff' && (
          <Controller
            control={control}
            name="codAmountText"
            render={({ field, fieldState }) => (
              <AmountField
                ref={field.ref}
                label={t('booking.stop.codAmount')}
                currencySymbol={market.currencySymbol}
                roundingUnit={market.roundingUnit}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                className={columnClass}
              />
            )}
          />
        )}
      </View>
      <FormTextField control={control} name="note" label={t('booking.stop.note')} isOptional multiline />
      {kind !== 'saved' && (
        <>
          <Checkbox
            label={t('booking.stop.saveAddress')}
            isChecked={isSaved}
            onChange={(isChecked) => setValue('isSaved', isChecked, { shouldDirty: true })}
          />
          {isSaved && labelField}
        </>
      )}
    </View>
  );
}
