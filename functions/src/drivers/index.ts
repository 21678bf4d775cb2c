import type { FunctionArea } from '../core';

export const driversArea = { callables: {} } satisfies FunctionArea;
