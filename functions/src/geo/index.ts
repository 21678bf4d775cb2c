import type { FunctionArea } from '../core';
import { optimiseStopOrder, planRoute, reverseGeocode, searchAddresses } from './geoHandlers';

export const geoArea = {
  callables: { searchAddresses, reverseGeocode, planRoute, optimiseStopOrder },
} satisfies FunctionArea;
