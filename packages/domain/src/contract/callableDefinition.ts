import { z } from 'zod';
import type { Role } from '../account/user';

/** `public` needs no token, `signed_in` admits a user with any role or none, and a list admits those roles. */
export type CallableAccess = 'public' | 'signed_in' | readonly Role[];

export interface CallableDefinition {
  access: CallableAccess;
  input: z.ZodType;
  output: z.ZodType;
}

/** Declares a response type. The server is trusted, so responses are not validated at run time. */
export function declareOutput<Output>(): z.ZodType<Output> {
  return z.custom<Output>();
}

export const emptyInput = z.object({});
export const emptyOutput = z.null();
