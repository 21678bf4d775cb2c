import type { z } from 'zod';
import { accountCallables } from './accountCallables';
import { driverCallables } from './driverCallables';
import { geoCallables } from './geoCallables';
import { orderCallables } from './orderCallables';
import { staffCallables } from './staffCallables';
import { walletCallables } from './walletCallables';

/**
 * Every callable function, with who may call it, its input and its output.
 * A refusal is an `HttpsError` whose `details` are `{ code: ErrorCode, ...ErrorDetails }`.
 */
export const callables = {
  ...accountCallables,
  ...geoCallables,
  ...orderCallables,
  ...walletCallables,
  ...driverCallables,
  ...staffCallables,
};

export type CallableName = keyof typeof callables;

/** The input as a client sends it. */
export type CallableInput<Name extends CallableName> = z.input<(typeof callables)[Name]['input']>;

/** The input after validation and normalisation, as a handler receives it. */
export type ParsedCallableInput<Name extends CallableName> = z.output<(typeof callables)[Name]['input']>;

export type CallableOutput<Name extends CallableName> = z.output<(typeof callables)[Name]['output']>;
