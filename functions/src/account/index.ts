import type { FunctionArea } from '../core';

export const accountArea = { callables: {} } satisfies FunctionArea;
