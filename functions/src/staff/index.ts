import type { FunctionArea } from '../core';
import { getDailyOverview } from './getDailyOverview';
import { listOnlineDrivers } from './listOnlineDrivers';
import { saveAddOn, savePromo, saveVehicleType } from './prices';

export const staffArea = {
  callables: { saveVehicleType, saveAddOn, savePromo, getDailyOverview, listOnlineDrivers },
} satisfies FunctionArea;
