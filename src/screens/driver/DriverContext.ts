import type { Formatters } from '@oriole/client/formatting';
import type { Driver, Job, JobStep, Market, VehicleType } from '@oriole/domain';
import { createContext, useContext } from 'react';
import type { JobSession } from '@/features/action-queue/useJobSession';

export interface DriverContextValue {
  driver: Driver;
  market: Market;
  /** Null until the application is submitted. */
  vehicleType: VehicleType | null;
  formatters: Formatters;
  session: JobSession;
}

export const DriverContext = createContext<DriverContextValue | null>(null);

export function useDriverContext(): DriverContextValue {
  const value = useContext(DriverContext);
  if (!value) {
    throw new Error('useDriverContext requires a DriverProvider ancestor');
  }
  return value;
}

/** For the screens that DriverNavigator registers only during a job. */
export function useActiveJob(): Job & { step: JobStep } {
  const { phase } = useDriverContext().session;
  if (phase.kind !== 'active') {
    throw new Error(`useActiveJob requires the active phase, received ${phase.kind}`);
  }
  return { ...phase.job, step: phase.step };
}
