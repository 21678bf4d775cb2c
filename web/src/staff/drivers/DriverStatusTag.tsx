import type { Driver } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Tag } from '../../components';
import { useStaffTranslate } from '../locales';

const STATUS_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  returned: 'neutral',
  offline: 'neutral',
  online: 'success',
  onJob: 'warning',
  suspended: 'error',
} as const;

function getDisplayedStatus({ status, applicationState, online, activeOrderId }: Driver): keyof typeof STATUS_TONES {
  if (status === 'suspended') {
    return 'suspended';
  }
  if (applicationState !== 'accepted') {
    return applicationState;
  }
  if (activeOrderId !== null) {
    return 'onJob';
  }
  return online ? 'online' : 'offline';
}

export function DriverStatusTag({ driver }: { driver: Driver }): ReactElement {
  const t = useStaffTranslate();
  const status = getDisplayedStatus(driver);
  return <Tag tone={STATUS_TONES[status]}>{t(`staff:drivers.statuses.${status}`)}</Tag>;
}
