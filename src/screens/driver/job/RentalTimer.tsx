import { useServerTime } from '@oriole/client/core';
import { getRentalEndAt, SECOND_MS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, MapPill, Text } from '@/components';
import { useActiveJob, useDriverContext } from '../DriverContext';

const REFRESH_MS = 10 * SECOND_MS;

export function RentalTimer(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useDriverContext().formatters;
  const endAt = getRentalEndAt(useActiveJob().order);
  const now = useServerTime(REFRESH_MS);

  if (endAt === null) {
    return null;
  }
  const tone = now < endAt ? 'default' : 'error';
  return (
    <MapPill className="self-start">
      <Icon name="hourglass" size="sm" tone={tone} />
      <Text isTabular weight="bold" tone={tone}>
        {now < endAt
          ? t('jobs.active.rentalTimeLeft', { duration: formatDuration((endAt - now) / SECOND_MS) })
          : t('jobs.active.rentalEnded')}
      </Text>
    </MapPill>
  );
}
