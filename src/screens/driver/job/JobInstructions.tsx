import { joinDetails } from '@oriole/client/formatting';
import type { MovingDetails, Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, Text, type IconName } from '@/components';
import { useDriverContext } from '../DriverContext';

interface InstructionProps {
  icon: IconName;
  title: string;
  text: string;
}

/** Unlike ListRow, it never shortens `text`: a shopping list must be complete. */
export function Instruction({ icon, title, text }: InstructionProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <IconBadge name={icon} />
      <View className="flex-1">
        <Text variant="bodySmall" tone="muted">
          {title}
        </Text>
        <Text weight="medium">{text}</Text>
      </View>
    </View>
  );
}

/** What each add-on asks of the driver. */
export function JobInstructions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useDriverContext().formatters;
  const { category, purchaseRequest, pet, moving, hours, pickedUpAt } = order;
  const isBeforePickup = pickedUpAt === null;

  function describeFloor({ floor, hasLift }: MovingDetails['pickup']): string {
    return t(hasLift ? 'jobs.active.floorWithLift' : 'jobs.active.floorWithoutLift', { floor });
  }

  return (
    <>
      {purchaseRequest && isBeforePickup && (
        <Instruction
          icon="bag-handle-outline"
          title={t('jobs.offer.purchase', { amount: formatAmount(purchaseRequest.budget) })}
          text={purchaseRequest.items}
        />
      )}
      {pet && (
        <Instruction
          icon="paw-outline"
          title={t('catalog.addOns.pet')}
          text={joinDetails(t(`catalog.petAnimals.${pet.animal}`), t(`catalog.petCarriers.${pet.carrier}`))}
        />
      )}
      {moving && (
        <Instruction
          icon="barbell-outline"
          title={t('catalog.addOns.moving')}
          text={t('jobs.active.floors', {
            pickup: describeFloor(moving.pickup),
            dropoff: describeFloor(moving.dropoff),
          })}
        />
      )}
      {hours !== null && isBeforePickup && (
        <Instruction
          icon="hourglass-outline"
          title={t('jobs.offer.rental', { hours })}
          text={t('jobs.active.rentalNotStarted')}
        />
      )}
      {isBeforePickup && (
        <Instruction icon="cube-outline" title={t('jobs.active.goods')} text={t(`catalog.categories.${category}`)} />
      )}
    </>
  );
}
