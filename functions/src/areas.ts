import { accountArea } from './account';
import { authArea } from './auth';
import type { CallableHandlers, FunctionArea } from './core';
import { driversArea } from './drivers';
import { geoArea } from './geo';
import { jobsArea } from './jobs';
import { matchingArea } from './matching';
import { notificationsArea } from './notifications';
import { ordersArea } from './orders';
import { staffArea } from './staff';
import { supportArea } from './support';
import { trackingArea } from './tracking';
import { walletArea } from './wallet';

/** A callable of the contract without a handler is a type error here. */
export const callableHandlers: CallableHandlers = {
  ...accountArea.callables,
  ...authArea.callables,
  ...driversArea.callables,
  ...geoArea.callables,
  ...jobsArea.callables,
  ...matchingArea.callables,
  ...notificationsArea.callables,
  ...ordersArea.callables,
  ...staffArea.callables,
  ...supportArea.callables,
  ...trackingArea.callables,
  ...walletArea.callables,
};

const areas: FunctionArea[] = [
  accountArea,
  authArea,
  driversArea,
  geoArea,
  jobsArea,
  matchingArea,
  notificationsArea,
  ordersArea,
  staffArea,
  supportArea,
  trackingArea,
  walletArea,
];

export const taskHandlers = areas.flatMap((area) => area.tasks ?? []);
export const scheduledFunctions = areas.flatMap((area) => area.schedules ?? []);
export const documentCreatedTriggers = areas.flatMap((area) => area.triggers ?? []);
