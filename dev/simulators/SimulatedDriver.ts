import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  decodePolyline,
  getNextJobStep,
  SECOND_MS,
  type Coordinate,
  type Job,
  type Market,
  type Offer,
  type RouteLeg,
  type User,
} from '@oriole/domain';
import CheapRuler from 'cheap-ruler';
import { listData, requireData } from '../../functions/src/core/collections';
import { setDriverPosition } from '../seed/drivers';
import { signInUser } from '../seed/users';
import { getAdminContext } from '../stack/adminContext';
import { createJobAction } from './jobActions';

const POSITION_INTERVAL_MS = 2.5 * SECOND_MS;
const STOP_DURATION_MS = 4 * SECOND_MS;

// Faster than traffic, so that a whole delivery takes a few minutes.
const SPEED_FACTOR = 10;
const MIN_LEG_DURATION_MS = 15 * SECOND_MS;
const MAX_LEG_DURATION_MS = 60 * SECOND_MS;

/** An approved driver who accepts offers and drives jobs through the same callables as the phone. */
export class SimulatedDriver {
  /** True from accepting an offer until its job ends. */
  isBusy = false;

  constructor(
    readonly user: User,
    readonly market: Market,
    readonly vehicleTypeId: string,
    public position: Coordinate,
  ) {}

  moveTo(position: Coordinate, heading: number | null = null): Promise<void> {
    this.position = position;
    return setDriverPosition(this.user, position, heading);
  }

  async declineOffer({ id }: Offer): Promise<void> {
    const { api } = await signInUser(this.user);
    await api.declineOffer({ offerId: id });
  }

  /** Resolves when the job has ended, however it ended. */
  async acceptAndDrive({ id, orderId }: Offer, signal: AbortSignal): Promise<void> {
    const { api } = await signInUser(this.user);
    await api.acceptOffer({ offerId: id });
    this.isBusy = true;
    try {
      for (let job = await this.readJob(orderId); job; job = await this.readJob(orderId)) {
        const step = getNextJobStep(job);
        if (!step) {
          return;
        }
        if (step.type === 'arrive' && step.stop.leg) {
          await this.driveLeg(step.stop.leg, signal);
        } else {
          await sleep(STOP_DURATION_MS, null, { signal });
        }
        // The customer may have cancelled meanwhile, and a refused action would open a support request.
        if (await this.readJob(orderId)) {
          const action = createJobAction(step, job.order, this.market);
          const occurredAt = getAdminContext().clock.now();
          await api.submitJobAction({ actionId: randomUUID(), orderId, occurredAt, action });
        }
      }
    } finally {
      this.isBusy = false;
    }
  }

  /** Null once the order is no longer this driver's active job. */
  private async readJob(orderId: string): Promise<Job | null> {
    const { collections } = getAdminContext();
    if (requireData(await collections.drivers.doc(this.user.id).get()).activeOrderId !== orderId) {
      return null;
    }
    return {
      order: requireData(await collections.orders.doc(orderId).get()),
      stops: listData(await collections.stops(orderId).orderBy('seq').get()),
    };
  }

  private async driveLeg({ polyline, durationS }: RouteLeg, signal: AbortSignal): Promise<void> {
    const path = decodePolyline(polyline);
    const ruler = new CheapRuler(this.position.lat, 'meters');
    const lengthM = ruler.lineDistance(path);
    const scaledDurationMs = (durationS * SECOND_MS) / SPEED_FACTOR;
    const durationMs = Math.min(Math.max(scaledDurationMs, MIN_LEG_DURATION_MS), MAX_LEG_DURATION_MS);
    const stepCount = Math.ceil(durationMs / POSITION_INTERVAL_MS);

    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      await sleep(POSITION_INTERVAL_MS, null, { signal });
      const [lng, lat] = ruler.along(path, (lengthM * stepNumber) / stepCount);
      const bearing = ruler.bearing([this.position.lng, this.position.lat], [lng, lat]);
      await this.moveTo({ lat, lng }, (bearing + 360) % 360);
    }
  }
}
