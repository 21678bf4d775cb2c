import { z } from 'zod';
import { bookingSchema, MAX_DROPOFF_COUNT } from '../booking/booking';
import { amountSchema, documentIdSchema, epochMsSchema, optionalNoteSchema, uuidSchema } from '../common/schemas';
import { jobActionSchema, RELEASE_REASONS } from '../job/jobAction';
import { CANCEL_REASONS } from '../order/order';
import type { SharedTracking } from '../order/sharedTracking';
import { typedPromoCodeSchema, type PromoTerms } from '../pricing/promo';
import { declareOutput, emptyOutput, type CallableDefinition } from './callableDefinition';

const offerInputSchema = z.object({ offerId: documentIdSchema });

export const orderCallables = {
  checkPromo: {
    access: ['customer'],
    input: z.object({ marketId: documentIdSchema, code: typedPromoCodeSchema }),
    output: declareOutput<PromoTerms>(),
  },
  createOrder: {
    access: ['customer'],
    input: z.object({ orderId: uuidSchema, booking: bookingSchema, expectedTotal: amountSchema }),
    output: declareOutput<{ orderId: string; reference: string }>(),
  },
  cancelOrder: {
    access: ['customer'],
    input: z.object({ orderId: uuidSchema, reason: z.enum(CANCEL_REASONS) }),
    output: emptyOutput,
  },
  rateOrder: {
    access: ['customer'],
    input: z.object({ orderId: uuidSchema, stars: z.int().min(1).max(5), comment: optionalNoteSchema }),
    output: emptyOutput,
  },
  /** The web app shows the link at `/track/{token}`. */
  createTrackingLink: {
    access: ['customer'],
    input: z.object({ orderId: uuidSchema, stopSeq: z.int().min(1).max(MAX_DROPOFF_COUNT) }),
    output: declareOutput<{ token: string }>(),
  },
  getSharedTracking: {
    access: 'public',
    input: z.object({ token: documentIdSchema }),
    output: declareOutput<SharedTracking>(),
  },
  acceptOffer: { access: ['driver'], input: offerInputSchema, output: declareOutput<{ orderId: string }>() },
  declineOffer: { access: ['driver'], input: offerInputSchema, output: emptyOutput },
  releaseJob: {
    access: ['driver'],
    input: z.object({ actionId: uuidSchema, orderId: uuidSchema, reason: z.enum(RELEASE_REASONS) }),
    output: emptyOutput,
  },
  submitJobAction: {
    access: ['driver'],
    input: z.object({ actionId: uuidSchema, orderId: uuidSchema, occurredAt: epochMsSchema, action: jobActionSchema }),
    output: emptyOutput,
  },
} as const satisfies Record<string, CallableDefinition>;
