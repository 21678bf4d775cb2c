import { findIssue, useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { MAX_FLOOR, MAX_RENTAL_HOURS, MIN_RENTAL_HOURS, PET_ANIMALS, PET_CARRIERS, TEXT_LIMITS } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, Card, Checkbox, Chip, NumberStepper, Text, TextField } from '@/components';
import { useColumnClass } from '../../useColumnClass';

interface AddOnInputsProps {
  plan: BookingPlan;
}

/** A field, not a stepper: floors above 20 are common in these cities. */
function parseFloor(text: string): number {
  return Math.min(Number(text.normalize('NFKC').replace(/\D/g, '')), MAX_FLOOR);
}

export function MovingInputs({ plan: { draft, market } }: AddOnInputsProps): ReactElement {
  const { t } = useTranslation();
  const columnClass = useColumnClass();
  const { setOptions } = useDraftActions(market.id);
  const { moving } = draft;
  return (
    <View className="flex-row flex-wrap gap-3">
      {(['pickup', 'dropoff'] as const).map((end) => (
        <View key={end} className={columnClass}>
          <TextField
            label={t(`booking.addOns.${end}Floor`)}
            inputMode="numeric"
            placeholder="0"
            selectTextOnFocus
            value={moving[end].floor === 0 ? '' : String(moving[end].floor)}
            onChangeText={(text) =>
              setOptions({ moving: { ...moving, [end]: { ...moving[end], floor: parseFloor(text) } } })
            }
          />
          <Checkbox
            label={t(`booking.addOns.${end}Lift`)}
            isChecked={moving[end].hasLift}
            onChange={(hasLift) => setOptions({ moving: { ...moving, [end]: { ...moving[end], hasLift } } })}
            className="-mb-2 px-1"
          />
        </View>
      ))}
    </View>
  );
}

export function PurchaseInputs({ plan: { draft, market, issues } }: AddOnInputsProps): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  return (
    <>
      <TextField
        label={t('booking.addOns.items')}
        multiline
        maxLength={TEXT_LIMITS.note}
        value={draft.purchaseItems}
        onChangeText={(purchaseItems) => setOptions({ purchaseItems })}
        error={findIssue(issues, 'purchaseItems')}
      />
      <AmountField
        label={t('booking.addOns.budget')}
        hint={t('booking.addOns.budgetHint')}
        currencySymbol={market.currencySymbol}
        roundingUnit={market.roundingUnit}
        value={draft.purchaseBudgetText}
        onChangeText={(purchaseBudgetText) => setOptions({ purchaseBudgetText })}
        error={findIssue(issues, 'purchaseBudget')}
      />
    </>
  );
}

function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="bodySmall" weight="semibold" className="px-1">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}

export function PetInputs({ plan: { draft, market } }: AddOnInputsProps): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  const { pet } = draft;
  return (
    <>
      <ChipGroup label={t('booking.addOns.animal')}>
        {PET_ANIMALS.map((animal) => (
          <Chip
            key={animal}
            label={t(`catalog.petAnimals.${animal}`)}
            isSelected={animal === pet.animal}
            onPress={() => setOptions({ pet: { ...pet, animal } })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label={t('booking.addOns.carrier')}>
        {PET_CARRIERS.map((carrier) => (
          <Chip
            key={carrier}
            label={t(`catalog.petCarriers.${carrier}`)}
            isSelected={carrier === pet.carrier}
            onPress={() => setOptions({ pet: { ...pet, carrier } })}
          />
        ))}
      </ChipGroup>
    </>
  );
}

export function HourlyInputs({ plan: { draft, market } }: AddOnInputsProps): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(market.id);
  return (
    <Card isPadded={false} className="px-4 py-1">
      <NumberStepper
        label={t('booking.addOns.hours')}
        value={draft.hours}
        min={MIN_RENTAL_HOURS}
        max={MAX_RENTAL_HOURS}
        onChange={(hours) => setOptions({ hours })}
      />
    </Card>
  );
}
