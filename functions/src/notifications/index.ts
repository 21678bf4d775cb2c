import type { FunctionArea } from '../core';

export const notificationsArea = { callables: {} } satisfies FunctionArea;
