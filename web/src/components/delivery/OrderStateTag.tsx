import type { OrderState } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type Tone } from '../feedback/Tag';

const STATE_TONES: Record<OrderState, Tone> = {
  draft: 'neutral',
  matching: 'neutral',
  assigned: 'warning',
  at_pickup: 'warning',
  in_transit: 'warning',
  completed: 'success',
  cancelled: 'neutral',
  unmatched: 'error',
};

export function OrderStateTag({ state }: { state: OrderState }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[state]}>{t(`catalog.orderStates.${state}`)}</Tag>;
}
