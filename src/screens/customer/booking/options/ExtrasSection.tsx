import {
  describeAddOnPrice,
  findIssue,
  useDraftActions,
  type AddOnOption,
  type BookingPlan,
} from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { AddOnId } from '@oriole/domain';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, FieldError, IconBadge, ListRow, SectionHeader, Switch } from '@/components';
import { ADD_ON_ICONS } from '../icons';
import { HourlyInputs, MovingInputs, PetInputs, PurchaseInputs } from './AddOnInputs';
import { CodInputs } from './CodInputs';

const ADD_ON_INPUTS: Record<AddOnId, ComponentType<{ plan: BookingPlan }>> = {
  cod: CodInputs,
  moving: MovingInputs,
  help_buy: PurchaseInputs,
  pet: PetInputs,
  hourly: HourlyInputs,
};

function AddOnRow({ plan, addOn }: { plan: BookingPlan; addOn: AddOnOption }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(plan.market);
  const { setAddOn } = useDraftActions(plan.market.id);
  const { id, isSelected, isOffered } = addOn;
  const name = t(`catalog.addOns.${id}`);
  const Inputs = ADD_ON_INPUTS[id];

  return (
    <View>
      <ListRow
        leading={<IconBadge name={ADD_ON_ICONS[id]} />}
        title={name}
        subtitle={describeAddOnPrice(addOn, plan, t, formatters)}
        trailing={
          <Switch
            label={name}
            value={isSelected}
            isDisabled={!isOffered && !isSelected}
            onValueChange={(value) => setAddOn(id, value)}
          />
        }
        className="min-h-16"
      />
      {isSelected && (
        <View className="gap-3 pb-4">
          {isOffered && <Inputs plan={plan} />}
          <FieldError message={findIssue(plan.issues, id)} />
        </View>
      )}
      <Divider />
    </View>
  );
}

export function ExtrasSection({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { setOptions } = useDraftActions(plan.market.id);
  const proofName = t('booking.options.proof');
  return (
    <View className="-mb-2">
      <SectionHeader title={t('booking.options.extras')} className="mb-1" />
      {plan.addOns.map((addOn) => (
        <AddOnRow key={addOn.id} plan={plan} addOn={addOn} />
      ))}
      <ListRow
        leading={<IconBadge name="create-outline" />}
        title={proofName}
        subtitle={t('booking.options.proofHint')}
        trailing={
          <Switch
            label={proofName}
            value={plan.draft.podRequired}
            onValueChange={(podRequired) => setOptions({ podRequired })}
          />
        }
        className="min-h-16"
      />
    </View>
  );
}
