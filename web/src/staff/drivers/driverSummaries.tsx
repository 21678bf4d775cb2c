import type { Driver } from '@oriole/domain';
import { checkmarkCircle, closeCircle, star } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Artwork, Icon, Plate, Tag } from '../../components';
import { useStaffTranslate } from '../locales';
import { NO_VALUE } from '../shared/figureFormats';
import { useScopedMarket } from '../shared/MarketScope';

export function DriverVehicle({ driver }: { driver: Driver }): ReactElement | string {
  const { vehicleTypes, formatters } = useScopedMarket();
  const vehicleType = vehicleTypes.find(({ id }) => id === driver.vehicleTypeId);
  if (!vehicleType) {
    return NO_VALUE;
  }
  return (
    <span className="flex w-max items-center gap-3">
      <Artwork name={`vehicle-${vehicleType.vehicleClass}`} className="w-11" />
      {formatters.localize(vehicleType.name)}
      {driver.plate && <Plate plate={driver.plate} />}
    </span>
  );
}

export function DriverRating({ driver: { rating, ratingCount } }: { driver: Driver }): ReactElement | string {
  if (rating === null) {
    return NO_VALUE;
  }
  return (
    <span className="inline-flex items-center gap-1 tabular-nums">
      <Icon icon={star} size="xs" className="text-star-small" />
      {rating.toFixed(1)}
      <span className="font-normal text-secondary">({ratingCount})</span>
    </span>
  );
}

export function TrainingTag({ driver: { training } }: { driver: Driver }): ReactElement {
  const t = useStaffTranslate();
  if (!training) {
    return <Tag>{t('staff:drivers.training.notTaken')}</Tag>;
  }
  const { hasPassed, correctCount, questionCount } = training;
  return (
    <Tag tone={hasPassed ? 'success' : 'error'} icon={hasPassed ? checkmarkCircle : closeCircle}>
      {t(hasPassed ? 'staff:drivers.training.passed' : 'staff:drivers.training.failed', {
        correctCount,
        questionCount,
      })}
    </Tag>
  );
}
