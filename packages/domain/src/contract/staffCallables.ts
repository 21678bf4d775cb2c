import { z } from 'zod';
import type { Coordinate } from '../common/geometry';
import {
  amountSchema,
  dayKeySchema,
  documentIdSchema,
  messageTextSchema,
  optionalNoteSchema,
  requiredNoteSchema,
  signedAmountSchema,
  uuidSchema,
} from '../common/schemas';
import { REVIEW_DECISIONS } from '../driver/review';
import { addOnSchema, vehicleTypeSchema } from '../market/market';
import { promoSettingsSchema } from '../pricing/promo';
import type { DailyOverview } from '../staff/staff';
import { declareOutput, emptyOutput, type CallableDefinition } from './callableDefinition';

export const MAX_OVERVIEW_DAY_COUNT = 31;

/** What the live board shows of a `DriverLocation`. */
export interface OnlineDriver {
  userId: string;
  vehicleTypeId: string;
  isAvailable: boolean;
  /** Null until the driver's first report. */
  position: Coordinate | null;
  heading: number | null;
}

const staffActionSchema = z.object({ actionId: uuidSchema });
const staffOrderActionSchema = staffActionSchema.extend({ orderId: uuidSchema });

export const staffCallables = {
  reviewDriver: {
    access: ['staff'],
    input: staffActionSchema
      .extend({
        driverId: documentIdSchema,
        decision: z.enum(REVIEW_DECISIONS),
        reason: optionalNoteSchema,
      })
      .refine(({ decision, reason }) => reason !== '' || decision === 'approve' || decision === 'reinstate', {
        path: ['reason'],
        error: 'reason is required when decision is return or suspend',
      }),
    output: emptyOutput,
  },
  /** `amount` is added to the driver's balance: positive for cash handed in, negative for a payout. */
  recordDriverSettlement: {
    access: ['staff'],
    input: staffActionSchema.extend({
      driverId: documentIdSchema,
      amount: signedAmountSchema.refine((amount) => amount !== 0, { error: 'amount must not be 0' }),
    }),
    output: emptyOutput,
  },
  saveVehicleType: {
    access: ['staff'],
    input: staffActionSchema.extend({ marketId: documentIdSchema, vehicleType: vehicleTypeSchema }),
    output: emptyOutput,
  },
  saveAddOn: {
    access: ['staff'],
    input: staffActionSchema.extend({ marketId: documentIdSchema, addOn: addOnSchema }),
    output: emptyOutput,
  },
  /**
   * `expectedUseCount` is the `useCount` that the editor saw, or null for a new code.
   * Uses since then are subtracted from `usesLeft`, so that an edit cannot grant them again.
   */
  savePromo: {
    access: ['staff'],
    input: staffActionSchema.extend({ promo: promoSettingsSchema, expectedUseCount: z.int().min(0).nullable() }),
    output: emptyOutput,
  },
  /** `refundAmount` and `driverPay` apply after pickup. Before it, the refund is always complete. */
  cancelOrderAsStaff: {
    access: ['staff'],
    input: staffOrderActionSchema.extend({
      reason: requiredNoteSchema,
      refundAmount: amountSchema,
      driverPay: amountSchema,
    }),
    output: emptyOutput,
  },
  rematchOrder: { access: ['staff'], input: staffOrderActionSchema, output: emptyOutput },
  /** Posts the cash on delivery of a refused action to the customer's wallet and the driver's ledger. */
  postRefusedCash: {
    access: ['staff'],
    input: staffActionSchema.extend({ refusedActionId: uuidSchema }),
    output: emptyOutput,
  },
  dismissOrderAlerts: { access: ['staff'], input: staffOrderActionSchema, output: emptyOutput },
  /** An empty `text` with `shouldClose` closes the request without a reply. */
  answerSupportRequest: {
    access: ['staff'],
    input: staffActionSchema
      .extend({ requestId: documentIdSchema, text: messageTextSchema.or(z.literal('')), shouldClose: z.boolean() })
      .refine(({ text, shouldClose }) => text !== '' || shouldClose, {
        path: ['text'],
        error: 'text is required unless shouldClose is true',
      }),
    output: emptyOutput,
  },
  resolveTopUp: {
    access: ['staff'],
    input: staffActionSchema.extend({ transactionId: documentIdSchema, outcome: z.enum(['succeeded', 'failed']) }),
    output: emptyOutput,
  },
  /** The cash on delivery behind a customer's balance that drivers have not handed in yet. */
  getUnsettledDriverCash: {
    access: ['staff'],
    input: z.object({ transactionId: documentIdSchema }),
    output: declareOutput<{ drivers: { driverId: string; name: string; amount: number }[] }>(),
  },
  resolveWithdrawal: {
    access: ['staff'],
    input: staffActionSchema.extend({ transactionId: documentIdSchema, outcome: z.enum(['paid', 'rejected']) }),
    output: emptyOutput,
  },
  closeAccountSettlement: {
    access: ['staff'],
    input: staffActionSchema.extend({ settlementId: documentIdSchema }),
    output: emptyOutput,
  },
  /** Staff may query these documents themselves, but the Firestore SDK blocks the page while it processes thousands. */
  listOnlineDrivers: {
    access: ['staff'],
    input: z.object({ marketId: documentIdSchema }),
    output: declareOutput<{ drivers: OnlineDriver[] }>(),
  },
  /** Returns `dayCount` days that end with `lastDayKey`, oldest first. */
  getDailyOverview: {
    access: ['staff'],
    input: z.object({
      marketId: documentIdSchema,
      lastDayKey: dayKeySchema,
      dayCount: z.int().min(1).max(MAX_OVERVIEW_DAY_COUNT),
    }),
    output: declareOutput<{ days: DailyOverview[] }>(),
  },
} as const satisfies Record<string, CallableDefinition>;
