import { z } from 'zod';
import { MAX_DROPOFF_COUNT } from '../booking/booking';
import type { ErrorCode } from '../common/errors';
import { coordinateSchema } from '../common/geometry';
import { imageUploadSchema, type ImagePath, type ImageUpload } from '../common/image';
import { amountSchema, optionalNoteSchema, TEXT_LIMITS } from '../common/schemas';
import type { EpochMs } from '../common/time';
import { STOP_FAILURE_REASONS, type StopFailureReason } from '../order/order';

export const RELEASE_REASONS = ['vehicle_problem', 'goods_do_not_fit', 'cannot_reach_sender', 'other'] as const;
export type ReleaseReason = (typeof RELEASE_REASONS)[number];

/**
 * One step of a job. `Image` is the image's form at that stage: a file on the phone,
 * an `ImageUpload` in the request, an `ImagePath` once stored.
 */
export type JobAction<Image = ImageUpload> =
  | { type: 'arrive'; stopSeq: number }
  | { type: 'pick_up'; isCashCollected: boolean; purchase: { cost: number; receipt: Image } | null }
  | {
      type: 'complete_stop';
      stopSeq: number;
      isCashCollected: boolean;
      signerName: string;
      signature: Image | null;
      photo: Image | null;
      position: { lat: number; lng: number } | null;
    }
  | { type: 'fail_stop'; stopSeq: number; reason: StopFailureReason; note: string; photo: Image };

// The return stop follows the last drop-off.
const stopSeqSchema = z
  .int()
  .min(0)
  .max(MAX_DROPOFF_COUNT + 1);

export const jobActionSchema: z.ZodType<JobAction, JobAction> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('arrive'), stopSeq: stopSeqSchema }),
  z.object({
    type: z.literal('pick_up'),
    isCashCollected: z.boolean(),
    purchase: z.object({ cost: amountSchema, receipt: imageUploadSchema }).nullable(),
  }),
  z.object({
    type: z.literal('complete_stop'),
    stopSeq: stopSeqSchema,
    isCashCollected: z.boolean(),
    signerName: z.string().trim().max(TEXT_LIMITS.name),
    signature: imageUploadSchema.nullable(),
    photo: imageUploadSchema.nullable(),
    position: coordinateSchema.nullable(),
  }),
  z.object({
    type: z.literal('fail_stop'),
    stopSeq: stopSeqSchema,
    reason: z.enum(STOP_FAILURE_REASONS),
    note: optionalNoteSchema,
    photo: imageUploadSchema,
  }),
]);

export type JobImageRole = 'signature' | 'proof_photo' | 'purchase_receipt' | 'failure_photo';

/** Returns the action with each image converted to another form. */
export async function convertActionImages<From, To>(
  action: JobAction<From>,
  convertImage: (image: From, role: JobImageRole) => To | Promise<To>,
): Promise<JobAction<To>> {
  switch (action.type) {
    case 'arrive':
      return action;
    case 'pick_up': {
      const { purchase } = action;
      const converted = purchase && { ...purchase, receipt: await convertImage(purchase.receipt, 'purchase_receipt') };
      return { ...action, purchase: converted };
    }
    case 'complete_stop':
      return {
        ...action,
        signature: action.signature === null ? null : await convertImage(action.signature, 'signature'),
        photo: action.photo === null ? null : await convertImage(action.photo, 'proof_photo'),
      };
    case 'fail_stop':
      return { ...action, photo: await convertImage(action.photo, 'failure_photo') };
  }
}

/** Only these codes remove an action from the phone's queue. Every other failure is retried. */
export const JOB_ACTION_REFUSAL_CODES: readonly ErrorCode[] = [
  'order_ended',
  'job_not_assigned',
  'action_out_of_sequence',
  'signature_required',
  'signature_blank',
  'cash_confirmation_required',
  'purchase_required',
  'purchase_exceeds_budget',
  'amount_not_rounded',
  'invalid_image',
  'invalid_input',
  'not_found',
];

/** `refusedActions/{id}`, where `id` is the action id. Kept for staff with its proof and cash. */
export interface RefusedAction {
  id: string;
  orderId: string;
  driverId: string;
  errorCode: ErrorCode;
  /** An image is null when its bytes were not an image. */
  action: JobAction<ImagePath | null>;
  /** The cash that the action reports as collected. */
  cashAmount: number;
  /** True once staff have posted that cash with `postRefusedCash`. */
  isCashPosted: boolean;
  occurredAt: EpochMs;
  receivedAt: EpochMs;
}
