import type { FunctionArea } from '../core';

export const supportArea = { callables: {} } satisfies FunctionArea;
