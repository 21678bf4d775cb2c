import { LANGUAGE_NAMES } from '@oriole/client/account';
import { useClient } from '@oriole/client/core';
import { ADD_ON_IDS, canVehicleClassOffer, LANGUAGES, VEHICLE_CLASSES, type VehicleType } from '@oriole/domain';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { AmountField, Select, Switch, TextField, ToggleChip } from '../../components';
import { useStaffTranslate } from '../locales';
import { FormDialog } from '../shared/actionDialogs';
import { useScopedMarket } from '../shared/MarketScope';
import { useStaffAction } from '../shared/useStaffAction';
import { FarePreview } from './FarePreview';
import { PRICE_FIELDS, useVehicleTypeForm } from './useVehicleTypeForm';

const CARGO_SIDES = ['length', 'width', 'height'] as const;

/** `vehicleType` is null for a new one. */
export function VehicleTypeDialog({
  vehicleType,
  onClose,
}: {
  vehicleType: VehicleType | null;
  onClose: () => void;
}): ReactElement {
  const t = useStaffTranslate();
  const { createId } = useClient();
  const { market, formatters } = useScopedMarket();
  const [id] = useState(() => vehicleType?.id ?? createId());
  const action = useStaffAction('saveVehicleType', t('staff:prices.saved'), onClose);
  const { form, vehicleClass, pricedVehicle } = useVehicleTypeForm(vehicleType);
  const {
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = form;

  return (
    <FormDialog
      title={
        vehicleType
          ? t('staff:prices.editItem', { name: formatters.localize(vehicleType.name) })
          : t('staff:prices.addVehicle')
      }
      description={t('staff:prices.appliesToNewOrders')}
      width="wide"
      confirmLabel={t('common.save')}
      action={action}
      isDirty={isDirty}
      onConfirm={handleSubmit((fields) => action.run({ marketId: market.id, vehicleType: { id, ...fields } }))}
      onClose={onClose}
    >
      <div className="flex flex-wrap gap-section">
        <div className="grid min-w-0 flex-1 basis-[36rem] grid-cols-4 content-start gap-x-3 gap-y-5">
          {LANGUAGES.map((language) => (
            <TextField
              key={language}
              lang={language}
              label={t('staff:prices.name', { language: LANGUAGE_NAMES[language] })}
              error={errors.name?.[language]?.message}
              {...register(`name.${language}`)}
            />
          ))}
          <Select
            label={t('staff:prices.vehicleClass')}
            options={VEHICLE_CLASSES.map((value) => ({ value, label: t(`staff:prices.classes.${value}`) }))}
            {...register('vehicleClass')}
          />
          {PRICE_FIELDS.map((field) => (
            <AmountField
              key={field}
              market={market}
              label={t(`staff:prices.${field}`)}
              error={errors[field]?.message}
              {...register(field)}
            />
          ))}
          <TextField
            label={t('staff:prices.maxKg')}
            inputMode="numeric"
            error={errors.maxKg?.message}
            {...register('maxKg')}
          />
          {CARGO_SIDES.map((side) => (
            <TextField
              key={side}
              label={t(`staff:prices.${side}`)}
              inputMode="numeric"
              error={errors.cargoSizeCm?.[side]?.message}
              {...register(`cargoSizeCm.${side}`)}
            />
          ))}
          <fieldset className="col-span-full flex flex-wrap gap-2">
            <legend className="mb-1.5 font-semibold">{t('staff:prices.addOnIds')}</legend>
            {ADD_ON_IDS.map((addOnId) => (
              <ToggleChip
                key={addOnId}
                label={t(`catalog.addOns.${addOnId}`)}
                value={addOnId}
                className={clsx(!canVehicleClassOffer(vehicleClass, addOnId) && '!hidden')}
                {...register('addOnIds')}
              />
            ))}
          </fieldset>
          <Switch label={t('staff:prices.active')} className="col-span-full w-fit" {...register('active')} />
        </div>
        <FarePreview vehicle={pricedVehicle} />
      </div>
    </FormDialog>
  );
}
