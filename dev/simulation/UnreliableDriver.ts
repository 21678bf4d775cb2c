import { randomUUID } from 'node:crypto';
import {
  applyJobAction,
  convertActionImages,
  getErrorCode,
  getNextJobStep,
  MINUTE_MS,
  SECOND_MS,
  type CallableInput,
  type Coordinate,
  type EpochMs,
  type Job,
  type JobAction,
  type JobStep,
  type Market,
  type Offer,
  type User,
} from '@oriole/domain';
import { listData, requireData } from '../../functions/src/core';
import { SAMPLE_IMAGES } from '../seed/sampleImages';
import { createJobAction } from '../simulators/jobActions';
import type { CallableClient } from '../stack/callableClient';
import type { Random } from './Random';
import { isAccepted, type Call, type SimulationWorld } from './SimulationWorld';

const OFFER_RESPONSES = ['accept', 'accept', 'accept', 'decline', 'ignore'] as const;

/** Longer than an offer lasts, so that some responses are too late. */
const MAX_RESPONSE_DELAY_MS = 17 * SECOND_MS;
const MAX_STEP_DURATION_MS = 20 * SECOND_MS;
const MAX_SIGNAL_LOSS_MS = 3 * MINUTE_MS;
const SIGNAL_LOSS_PERCENT_PER_TICK = 1;
const RELEASE_PERCENT = 4;
const FAILED_STOP_PERCENT = 6;
const INCOMPLETE_PROOF_PERCENT = 4;

interface OfferResponse {
  offer: Offer;
  type: (typeof OFFER_RESPONSES)[number];
  at: EpochMs;
}

/** A driver who accepts, declines, ignores and releases, and who keeps working from a queue without a signal. */
export class UnreliableDriver {
  private readonly api: CallableClient;
  private readonly queue: CallableInput<'submitJobAction'>[] = [];
  private response: OfferResponse | null = null;
  /** The phone's copy, which can be ahead of the server or unaware of a cancellation. */
  private job: Job | null = null;
  private nextStepAt: EpochMs = 0;
  private signalReturnsAt: EpochMs = 0;

  constructor(
    private readonly world: SimulationWorld,
    private readonly random: Random,
    private readonly market: Market,
    readonly user: User,
    public position: Coordinate,
  ) {
    this.api = world.connectUser(user, random);
  }

  get hasSignal(): boolean {
    return this.world.now >= this.signalReturnsAt;
  }

  get isIdle(): boolean {
    return this.job === null && this.queue.length === 0;
  }

  receiveOffer(offer: Offer): void {
    if (this.response?.offer.id !== offer.id) {
      const at = this.world.now + this.random.getInteger(-5 * SECOND_MS, MAX_RESPONSE_DELAY_MS);
      this.response = { offer, type: this.random.pickItem(OFFER_RESPONSES), at };
      this.world.countEvent(`offer to ${this.response.type}`);
    }
  }

  updateSignal(): void {
    if (this.hasSignal && this.random.rollPercent(SIGNAL_LOSS_PERCENT_PER_TICK)) {
      this.world.countEvent('signal lost');
      this.signalReturnsAt = this.world.now + this.random.getInteger(0, MAX_SIGNAL_LOSS_MS);
    }
  }

  /** What the driver does in this tick: at most one thing, as on a phone. */
  listDueCalls(): Call[] {
    const { job, response, hasSignal } = this;
    const { now } = this.world;
    const [queuedAction] = this.queue;
    if (hasSignal && queuedAction) {
      return [{ orderId: queuedAction.orderId, run: () => this.flushQueue() }];
    }
    if (hasSignal && response && response.type !== 'ignore' && response.at <= now) {
      return [{ orderId: response.offer.orderId, run: () => this.answerOffer(response) }];
    }
    const step = job && now >= this.nextStepAt ? getNextJobStep(job) : null;
    return job && step ? [{ orderId: job.order.id, run: () => this.takeStep(job, step) }] : [];
  }

  /** Answers even when the offer has meanwhile expired or been withdrawn. */
  private async answerOffer({ offer, type, at }: OfferResponse): Promise<void> {
    this.response = { offer, type: 'ignore', at };
    if (type === 'decline') {
      await isAccepted(this.api.declineOffer({ offerId: offer.id }));
    } else if (await isAccepted(this.api.acceptOffer({ offerId: offer.id }))) {
      await this.loadJob(offer.orderId);
    }
  }

  private async loadJob(orderId: string): Promise<void> {
    const { collections } = this.world.context;
    const [order, stops] = await Promise.all([
      collections.orders.doc(orderId).get(),
      collections.stops(orderId).orderBy('seq').get(),
    ]);
    this.job = { order: requireData(order), stops: listData(stops) };
    this.discardEndedJob();
  }

  private discardEndedJob(): void {
    if (this.job && !getNextJobStep(this.job)) {
      this.job = null;
    }
  }

  private async takeStep(job: Job, step: JobStep): Promise<void> {
    const { random, world } = this;
    const orderId = job.order.id;
    this.nextStepAt = world.now + random.getInteger(0, MAX_STEP_DURATION_MS);
    if (step.stop.kind === 'pickup' && this.hasSignal && random.rollPercent(RELEASE_PERCENT)) {
      await isAccepted(this.api.releaseJob({ actionId: randomUUID(), orderId, reason: 'vehicle_problem' }));
      this.job = null;
      return;
    }
    const action = this.chooseAction(job, step);
    const enqueue = (queuedAction: JobAction): number =>
      this.queue.push({ actionId: randomUUID(), orderId, occurredAt: world.now, action: queuedAction });
    if (action.type === 'complete_stop' && action.signature && random.rollPercent(INCOMPLETE_PROOF_PERCENT)) {
      enqueue({ ...action, signature: null });
    }
    enqueue(action);
    this.position = step.stop;
    this.job = applyJobAction(job, await convertActionImages(action, (_, role) => role), world.now);
    this.discardEndedJob();
    if (this.hasSignal) {
      await this.flushQueue();
    }
  }

  private chooseAction({ order }: Job, step: JobStep): JobAction {
    if (step.type === 'complete_stop' && step.stop.kind === 'dropoff' && this.random.rollPercent(FAILED_STOP_PERCENT)) {
      const { photo } = SAMPLE_IMAGES;
      return { type: 'fail_stop', stopSeq: step.stop.seq, reason: 'recipient_absent', note: '', photo };
    }
    return createJobAction(step, order, this.market);
  }

  /** Like the phone, it drops a refused action and goes on with the next. */
  private async flushQueue(): Promise<void> {
    for (const input of this.queue.splice(0)) {
      await this.api.submitJobAction(input).catch((error: unknown) => {
        const code = getErrorCode(error);
        if (this.job?.order.id === input.orderId && (code === 'order_ended' || code === 'job_not_assigned')) {
          this.job = null;
        }
      });
    }
  }
}
