import { z } from 'zod';
import type { EpochMs } from './time';

/** One image is one Firestore document, whose limit is 1 MiB. */
export const MAX_IMAGE_BYTES = 700 * 1024;
export const MAX_IMAGE_BASE64_LENGTH = Math.floor(MAX_IMAGE_BYTES / 3) * 4;

export const imageUploadSchema = z.object({
  contentType: z.enum(['image/jpeg', 'image/png']),
  base64: z.string().min(1).max(MAX_IMAGE_BASE64_LENGTH),
});
export type ImageUpload = z.infer<typeof imageUploadSchema>;

export type ImageKind = 'licence' | 'identity' | 'signature' | 'proof_photo' | 'purchase_receipt' | 'failure_photo';

/** The document path `images/{id}`. The `signatureUrl`, `photoUrl` and `docs` fields hold it. */
export type ImagePath = string;

/** `images/{id}`. The document also has a `bytes` field, whose type depends on the Firestore SDK. */
export interface ImageMetadata {
  id: string;
  ownerId: string;
  /** The order's customer, who may read the image too. Null for a driver's documents. */
  customerId: string | null;
  orderId: string | null;
  kind: ImageKind;
  contentType: ImageUpload['contentType'];
  createdAt: EpochMs;
}
