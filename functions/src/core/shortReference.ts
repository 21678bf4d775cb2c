import { createHash } from 'node:crypto';

// Crockford's base 32 omits I, L, O and U, which people misread when they copy a reference.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHARACTER_COUNT = 10;

/** A reference that a person can quote, such as `TU7K2M9QXD4B`. The same `id` always gives the same reference. */
export function deriveShortReference(prefix: string, id: string): string {
  const digest = createHash('sha256').update(id).digest().subarray(0, CHARACTER_COUNT);
  return prefix + Array.from(digest, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}
