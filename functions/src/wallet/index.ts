import type { FunctionArea } from '../core';

export const walletArea = { callables: {} } satisfies FunctionArea;
