import { z } from 'zod';

const MAX_AMOUNT = 1_000_000_000;

/** A client-generated id that makes a mutation idempotent. */
export const uuidSchema = z.uuid();

/** An id that is safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Money in minor units. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = amountSchema.min(1);
export const signedAmountSchema = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);

export const epochMsSchema = z
  .int()
  .min(0)
  .max(Date.UTC(2200, 0, 1));
export const dayKeySchema = z.iso.date();

export const TEXT_LIMITS = { name: 80, unit: 40, address: 300, note: 500, message: 1000, searchQuery: 200 } as const;

export const personNameSchema = z.string().trim().min(1).max(TEXT_LIMITS.name);
export const optionalNoteSchema = z.string().trim().max(TEXT_LIMITS.note);
export const requiredNoteSchema = optionalNoteSchema.min(1);
export const messageTextSchema = z.string().trim().min(1).max(TEXT_LIMITS.message);
