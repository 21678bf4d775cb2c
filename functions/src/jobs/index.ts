import type { FunctionArea } from '../core';
import { postRefusedCash } from './postRefusedCash';
import { submitJobAction } from './submitJobAction';

export const jobsArea = { callables: { submitJobAction, postRefusedCash } } satisfies FunctionArea;
