import { findIssue, useDraftActions, type BookingIssue, type BookingPlan } from '@oriole/client/booking';
import {
  MAX_FLOOR,
  MAX_RENTAL_HOURS,
  MIN_RENTAL_HOURS,
  PET_ANIMALS,
  PET_CARRIERS,
  TEXT_LIMITS,
  type AddOnId,
} from '@oriole/domain';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, Checkbox, Select, TextArea } from '../../../components';

interface AddOnFieldsProps {
  plan: BookingPlan;
  issues: BookingIssue[];
}

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function CodFields({ plan: { draft, market }, issues }: AddOnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { updateStop } = useDraftActions(market.id);
  return draft.dropoffs.map(({ id, codAmountText }, index) => (
    <AmountField
      key={id}
      label={t('booking.addOns.collectAt', { number: index + 1 })}
      market={market}
      value={codAmountText}
      error={findIssue(issues, 'codAmount', id)}
      onChange={({ target }) => updateStop(id, { codAmountText: target.value })}
    />
  ));
}

function MovingFields({ plan: { draft, market } }: AddOnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  const { moving } = draft;
  return (['pickup', 'dropoff'] as const).map((kind) => (
    <div key={kind}>
      <Select
        label={t(`booking.addOns.${kind}Floor`)}
        options={listIntegers(0, MAX_FLOOR).map((floor) => ({ value: String(floor), label: String(floor) }))}
        value={moving[kind].floor}
        onValueChange={(floor) =>
          setOptions({ moving: { ...moving, [kind]: { ...moving[kind], floor: Number(floor) } } })
        }
      />
      <Checkbox
        label={t(`booking.addOns.${kind}Lift`)}
        className="mt-1"
        checked={moving[kind].hasLift}
        onChange={({ target }) =>
          setOptions({ moving: { ...moving, [kind]: { ...moving[kind], hasLift: target.checked } } })
        }
      />
    </div>
  ));
}

function PurchaseFields({ plan: { draft, market }, issues }: AddOnFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  return (
    <>
      <TextArea
        label={t('booking.addOns.items')}
        className="col-span-2"
        rows={2}
        maxLength={TEXT_LIMITS.note}
        value={draft.purchaseItems}
        error={findIssue(issues, 'purchaseItems')}
        onChange={({ target }) => setOptions({ purchaseItems: target.value })}
      />
      <AmountField
        label={t('booking.addOns.budget')}
        hint={t('booking.addOns.budgetHint')}
        className="col-span-2"
        market={market}
        value={draft.purchaseBudgetText}
        error={findIssue(issues, 'purchaseBudget')}
        onChange={({ target }) => setOptions({ purchaseBudgetText: target.value })}
      />
    </>
  );
}

function PetFields({ plan: { draft, market } }: AddOnFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  return (
    <>
      <Select
        label={t('booking.addOns.animal')}
        options={PET_ANIMALS.map((value) => ({ value, label: t(`catalog.petAnimals.${value}`) }))}
        value={draft.pet.animal}
        onValueChange={(animal) => setOptions({ pet: { ...draft.pet, animal } })}
      />
      <Select
        label={t('booking.addOns.carrier')}
        options={PET_CARRIERS.map((value) => ({ value, label: t(`catalog.petCarriers.${value}`) }))}
        value={draft.pet.carrier}
        onValueChange={(carrier) => setOptions({ pet: { ...draft.pet, carrier } })}
      />
    </>
  );
}

function RentalFields({ plan: { draft, market } }: AddOnFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  return (
    <Select
      label={t('booking.addOns.hours')}
      options={listIntegers(MIN_RENTAL_HOURS, MAX_RENTAL_HOURS).map((count) => ({
        value: String(count),
        label: t('booking.addOns.hourCount', { count }),
      }))}
      value={draft.hours}
      onValueChange={(hours) => setOptions({ hours: Number(hours) })}
    />
  );
}

/** The inputs of each add-on, as cells of a two-column grid. */
export const ADD_ON_FIELDS: Record<AddOnId, ComponentType<AddOnFieldsProps>> = {
  cod: CodFields,
  moving: MovingFields,
  help_buy: PurchaseFields,
  pet: PetFields,
  hourly: RentalFields,
};
