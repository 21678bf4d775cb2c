import type { OrderDriver } from '@oriole/domain';
import { clsx } from 'clsx';
import { star } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Icon } from '../controls/Icon';
import { Avatar } from './Avatar';

export function Plate({ plate }: { plate: string }): ReactElement {
  return (
    <span className="shrink-0 whitespace-nowrap rounded-plate bg-foreground px-2 py-1 text-caption font-bold tracking-wide text-inverse">
      {plate}
    </span>
  );
}

interface DriverCardProps {
  driver: Omit<OrderDriver, 'phone'>;
  /** Follows the rating, such as the vehicle's name. */
  detail: string;
  className?: string;
}

export function DriverCard({ driver, detail, className }: DriverCardProps): ReactElement {
  return (
    <div className={clsx('flex items-center gap-3 rounded-card bg-surface p-3', className)}>
      <Avatar name={driver.name} />
      <div className="min-w-0 flex-1">
        <p className="truncate font-semibold">{driver.name}</p>
        <p className="flex items-center gap-1 text-caption text-secondary">
          {driver.rating !== null && (
            <>
              <Icon icon={star} size="xs" className="text-star-small" />
              {driver.rating.toFixed(1)} ·{' '}
            </>
          )}
          {detail}
        </p>
      </div>
      <Plate plate={driver.plate} />
    </div>
  );
}
