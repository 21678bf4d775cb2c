import { createFunctionCaller, type CallFunction } from '@oriole/client/core';
import { DomainError, type Job } from '@oriole/domain';
import fc from 'fast-check';
import { createJobAction } from '../../../dev/simulators/jobActions';
import { createStops, startJob } from '../../../test/server/orderScenarios';
import { getOrder, listEvents, listProofs, listStops } from '../../../test/server/storedData';
import { sampleMarket } from '../../../test/fixtures/orders';
import { connectClientApp, getServerTime, resetStack, setUpEmulatorTests, waitUntil } from '../../../test/harness';
import { FakePhone } from '../../../test/phone/FakePhone';

const DROPOFF_COUNT = 9;
const STEP_COUNT = 2 * (DROPOFF_COUNT + 1);
const PROPERTY_TIMEOUT_MS = 240_000;

type NetworkMode = 'connected' | 'disconnected' | 'losing_responses' | 'hanging';

const stepConditions = fc.record({
  networkMode: fc.constantFrom<NetworkMode>('connected', 'disconnected', 'losing_responses', 'hanging'),
  /** What the listener delivers before the step. The first job is what a stale cache would hold. */
  delivery: fc.constantFrom('nothing', 'current_job', 'first_job'),
  pauseMs: fc.integer({ min: 0, max: 40 }),
  isRestarted: fc.boolean(),
});

class UnreliableNetwork {
  private mode: NetworkMode = 'connected';
  private releaseHangingRequests: (() => void)[] = [];

  constructor(private readonly callServer: CallFunction) {}

  setMode(mode: NetworkMode) {
    this.mode = mode;
    this.releaseHangingRequests.splice(0).forEach((release) => release());
  }

  readonly callFunction: CallFunction = async (name, input) => {
    const { mode } = this;
    if (mode === 'disconnected') {
      throw new DomainError('network_unavailable', 'disconnected');
    }
    if (mode === 'hanging') {
      // The request reaches the server late, possibly after a restart has sent it again.
      await new Promise<void>((resolve) => this.releaseHangingRequests.push(resolve));
    }
    const response = await this.callServer(name, input);
    if (mode !== 'connected') {
      throw new DomainError('timeout', 'response lost');
    }
    return response;
  };
}

async function readJob(orderId: string): Promise<Job> {
  return { order: await getOrder(orderId), stops: await listStops(orderId) };
}

setUpEmulatorTests();

test(
  'every action of a nine-stop job arrives once, in order, with its original timestamp',
  async () => {
    const conditionsPerStep = fc.array(stepConditions, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
    const property = fc.asyncProperty(conditionsPerStep, async (conditions) => {
      await resetStack();
      const stops = createStops(...Array.from({ length: DROPOFF_COUNT }, () => ({ codAmount: 100 })));
      const { driver, orderId } = await startJob({ stops, podRequired: true });
      const network = new UnreliableNetwork(createFunctionCaller((await connectClientApp(driver)).functions));
      let tapTime = 0;
      const phone = new FakePhone(network.callFunction, () => tapTime);
      const firstJob = await readJob(orderId);
      await phone.restart();
      await phone.receiveJob(firstJob);

      function reconnect(networkMode: NetworkMode) {
        network.setMode(networkMode);
        phone.reportConnection(false);
        phone.reportConnection(true);
      }

      const tapTimes: number[] = [];
      for (const [stepIndex, { networkMode, delivery, pauseMs, isRestarted }] of conditions.entries()) {
        reconnect(networkMode);
        if (delivery !== 'nothing') {
          await phone.receiveJob(delivery === 'first_job' ? firstJob : await readJob(orderId));
        }
        const step = phone.getStep()!;
        expect([step.stop.seq, step.type === 'arrive']).toEqual([Math.floor(stepIndex / 2), stepIndex % 2 === 0]);

        tapTime = Math.max(getServerTime(), tapTime + 1);
        tapTimes.push(tapTime);
        await phone.queue.enqueue(createJobAction(step, firstJob.order, sampleMarket));
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
        if (isRestarted) {
          await phone.restart();
        }
      }
      await waitUntil(
        () => {
          reconnect('connected');
          return phone.countUnsentActions() === 0;
        },
        { timeoutMs: 60_000 },
      );
      phone.stop();

      const stepEvents = (await listEvents(orderId)).filter(({ type }) =>
        ['arrived', 'picked_up', 'stop_completed'].includes(type),
      );
      expect(stepEvents.map(({ occurredAt }) => occurredAt)).toEqual(tapTimes);
      expect(phone.store.getState().refusedActions).toEqual([]);
      expect(await listProofs(orderId)).toHaveLength(DROPOFF_COUNT);
    });

    await fc.assert(property, { seed: 20270111, numRuns: 5, endOnFailure: true });
  },
  PROPERTY_TIMEOUT_MS,
);
