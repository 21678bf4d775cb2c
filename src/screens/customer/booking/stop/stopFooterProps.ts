import type { StopFormOutput, StopFormValues } from '@oriole/client/booking';
import type { Market, Place } from '@oriole/domain';
import type { UseFormHandleSubmit } from 'react-hook-form';
import type { StopTarget } from '@/routes/bookingRouteTypes';
import type { GuardedExit } from './useGuardedExit';

export interface StopFooterProps {
  market: Market;
  target: StopTarget;
  place: Place;
  handleSubmit: UseFormHandleSubmit<StopFormValues, StopFormOutput>;
  exit: GuardedExit['exit'];
}
