import type { DayKey, EpochMs } from '../common/time';

/** `auditLog/{id}`, where `id` is the action id of the staff callable. */
export interface AuditLogEntry {
  id: string;
  staffId: string;
  callableName: string;
  /** The path of the document that changed. */
  targetPath: string;
  /** Amounts, decisions and prices. It holds no free text, so account deletion need not edit it. */
  details: Record<string, string | number | boolean | null>;
  createdAt: EpochMs;
}

/** Figures for the orders placed on one day, in the market's time zone. */
export interface DailyOverview {
  dayKey: DayKey;
  orderCount: number;
  matchedCount: number;
  unmatchedCount: number;
  cancelledCount: number;
  completedCount: number;
  meanMatchDurationS: number | null;
  /** Completed orders that were not scheduled. */
  immediateCompletedCount: number;
  /** Of those, the ones that ended within 55 minutes of placement. */
  withinPromiseCount: number;
  /** The sum of `total` over completed orders. */
  grossRevenue: number;
  /** `grossRevenue` less the drivers' earnings. */
  netRevenue: number;
}
