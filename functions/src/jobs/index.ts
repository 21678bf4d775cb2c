import type { FunctionArea } from '../core';
import { submitJobAction } from './submitJobAction';

export const jobsArea = { callables: { submitJobAction } } satisfies FunctionArea;
