import type { FunctionArea } from '../core';
import { cancelOrder, cancelOrderAsStaff } from './cancelOrder';
import { createOrder } from './createOrder';
import { dismissOrderAlerts, refreshOrderAlerts } from './orderAlerts';
import { checkPromo } from './promoUses';
import { rateOrder } from './rateOrder';

export const ordersArea = {
  callables: { checkPromo, createOrder, cancelOrder, cancelOrderAsStaff, rateOrder, dismissOrderAlerts },
  schedules: [{ name: 'refreshOrderAlerts', intervalMinutes: 1, run: refreshOrderAlerts }],
} satisfies FunctionArea;
