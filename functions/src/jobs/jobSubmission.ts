import {
  convertActionImages,
  type EpochMs,
  type ImagePath,
  type JobAction,
  type Order,
  type Refusal,
} from '@oriole/domain';
import type { CallableRequest, TransactionContext } from '../core';
import { inspectImage, type CheckedImage, type ImageInspection } from '../images/inspectImage';
import { storeImage } from '../images/storeImage';

/** A `submitJobAction` request with its images decoded. */
export interface JobSubmission {
  actionId: string;
  orderId: string;
  driverId: string;
  action: JobAction<ImageInspection>;
  /** Why the first unusable image cannot be accepted. */
  imageRefusal: Refusal | null;
  occurredAt: EpochMs;
  receivedAt: EpochMs;
}

export async function inspectSubmission(
  { input, user }: CallableRequest<'submitJobAction'>,
  receivedAt: EpochMs,
): Promise<JobSubmission> {
  let imageRefusal: Refusal | null = null;
  const action = await convertActionImages(input.action, async (upload, role) => {
    const inspection = await inspectImage(upload, role);
    imageRefusal ??= inspection.refusal;
    return inspection;
  });
  return { ...input, driverId: user.id, action, imageRefusal, receivedAt };
}

export function storeActionImage(
  context: TransactionContext,
  { actionId, driverId, receivedAt }: JobSubmission,
  order: Order,
  image: CheckedImage,
): ImagePath {
  return storeImage(context, image, {
    id: `${order.id}-${actionId}-${image.kind}`,
    ownerId: driverId,
    customerId: order.customerId,
    orderId: order.id,
    createdAt: receivedAt,
  });
}
