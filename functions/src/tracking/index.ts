import type { FunctionArea } from '../core';
import { getSharedTracking } from './getSharedTracking';
import { createTrackingLink } from './trackingLinks';

export const trackingArea = { callables: { createTrackingLink, getSharedTracking } } satisfies FunctionArea;
