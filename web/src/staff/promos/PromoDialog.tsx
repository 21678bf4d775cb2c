import type { Promo } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { AmountField, ChoiceGroup, DateTimeField, OptionCard, TextField } from '../../components';
import { useStaffTranslate } from '../locales';
import { FormDialog } from '../shared/actionDialogs';
import { useScopedMarket } from '../shared/MarketScope';
import { useStaffAction } from '../shared/useStaffAction';
import { usePromoSettingsForm } from './usePromoSettingsForm';

/** `promo` is the code as it was when the dialog opened, or null for a new one. */
export function PromoDialog({ promo, onClose }: { promo: Promo | null; onClose: () => void }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const action = useStaffAction('savePromo', t('staff:promos.saved'), onClose);
  const {
    control,
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = usePromoSettingsForm(promo);
  const discountKind = useWatch({ control, name: 'discount.kind' });

  return (
    <FormDialog
      title={promo ? t('staff:prices.editItem', { name: promo.code }) : t('staff:promos.add')}
      description={t('staff:promos.description', { city: formatters.localize(market.name) })}
      width="medium"
      confirmLabel={t('common.save')}
      action={action}
      isDirty={isDirty}
      onConfirm={handleSubmit((settings) =>
        action.run({ promo: { ...settings, marketId: market.id }, expectedUseCount: promo?.useCount ?? null }),
      )}
      onClose={onClose}
    >
      {!promo && (
        <TextField
          label={t('staff:promos.code')}
          hint={t('staff:promos.codeHint')}
          className="[&_input]:uppercase"
          autoComplete="off"
          data-autofocus
          error={errors.code?.message}
          {...register('code')}
        />
      )}
      <ChoiceGroup label={t('staff:promos.discount')} className="grid grid-cols-2 gap-3">
        <OptionCard title={t('staff:promos.percentKind')} value="percent" {...register('discount.kind')} />
        <OptionCard title={t('staff:promos.amountKind')} value="amount" {...register('discount.kind')} />
      </ChoiceGroup>
      <div className="grid grid-cols-2 gap-x-3 gap-y-4">
        {discountKind === 'percent' ? (
          <>
            <TextField
              label={t('staff:promos.percentOff')}
              inputMode="numeric"
              trailing={<span className="font-semibold text-secondary">%</span>}
              error={errors.discount?.percentOff?.message}
              {...register('discount.percentOff')}
            />
            <AmountField
              market={market}
              label={t('staff:promos.maxDiscount')}
              isOptional
              error={errors.discount?.maxDiscount?.message}
              {...register('discount.maxDiscount')}
            />
          </>
        ) : (
          <AmountField
            market={market}
            label={t('staff:promos.amountOff')}
            className="col-span-full"
            error={errors.discount?.amountOff?.message}
            {...register('discount.amountOff')}
          />
        )}
        {(['validFrom', 'validTo'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateTimeField
                label={t(`staff:promos.${name}`)}
                timeZone={market.timeZone}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
        <TextField
          label={t('staff:promos.usesLeft')}
          hint={promo ? t('staff:promos.stopHint') : undefined}
          inputMode="numeric"
          error={errors.usesLeft?.message}
          {...register('usesLeft')}
        />
        <TextField
          label={t('staff:promos.perUserLimit')}
          inputMode="numeric"
          error={errors.perUserLimit?.message}
          {...register('perUserLimit')}
        />
      </div>
    </FormDialog>
  );
}
