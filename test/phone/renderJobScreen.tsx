import { createFormatters } from '@oriole/client/formatting';
import { applyJobAction, getNextJobStep, type Driver, type Job } from '@oriole/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { createJobAction } from '../../dev/simulators/jobActions';
import { sampleMarket, sampleVan } from '../fixtures/orders';
import { createOfflineServices, renderComponent } from './renderComponent';
import { DriverContext, type DriverContextValue } from '@/screens/driver/DriverContext';

const Stack = createNativeStackNavigator();

/** Returns `job` after its next `stepCount` steps. */
export function advanceJob(job: Job, stepCount: number): Job {
  if (stepCount === 0) {
    return job;
  }
  const action = createJobAction(getNextJobStep(job)!, job.order, sampleMarket);
  return advanceJob(applyJobAction(job, action as never, Date.now()), stepCount - 1);
}

/** Renders one screen of an active job, without the emulators. `submitAction` records what the screen submits. */
export function renderJobScreen(Screen: ComponentType<never>, job: Job) {
  const services = createOfflineServices();
  const submitAction = jest.fn().mockResolvedValue(undefined);
  const { t } = services.client.translator;
  const value: DriverContextValue = {
    driver: { userId: 'driver', status: 'approved', online: true } as Driver,
    market: sampleMarket,
    vehicleType: sampleVan,
    formatters: createFormatters({ market: sampleMarket, language: 'en', t, getNow: Date.now }),
    session: {
      phase: { kind: 'active', job, step: getNextJobStep(job)! },
      jobQuery: { error: null, refetch: jest.fn() },
      unsentActionCount: 0,
      refusedActions: [],
      submitAction,
      closeJob: jest.fn(),
      dismissRefusals: jest.fn(),
    },
  };
  renderComponent(
    <DriverContext value={value}>
      <Stack.Navigator>
        <Stack.Screen name="Screen" component={Screen as ComponentType} />
      </Stack.Navigator>
    </DriverContext>,
    services,
  );
  return { services, submitAction };
}
