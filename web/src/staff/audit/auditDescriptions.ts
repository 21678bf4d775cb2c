import { joinDetails, type Formatters } from '@oriole/client/formatting';
import { ORDER_ALERTS, type AuditLogEntry } from '@oriole/domain';
import type { StaffTranslate } from '../locales';
import { formatCount } from '../shared/figureFormats';
import type { StaffActionName } from '../shared/useStaffAction';

export const STAFF_ACTION_NAMES = [
  'cancelOrderAsStaff',
  'rematchOrder',
  'dismissOrderAlerts',
  'postRefusedCash',
  'reviewDriver',
  'recordDriverSettlement',
  'answerSupportRequest',
  'resolveTopUp',
  'resolveWithdrawal',
  'closeAccountSettlement',
  'saveVehicleType',
  'saveAddOn',
  'savePromo',
] as const satisfies StaffActionName[];

const OUTCOMES = ['approve', 'return', 'suspend', 'reinstate', 'succeeded', 'failed', 'paid', 'rejected'] as const;

const AMOUNT_LABEL_KEYS = {
  amount: 'staff:columns.amount',
  balance: 'earnings.balance.title',
  refundAmount: 'staff:cancel.refund',
  driverPay: 'staff:cancel.driverPay',
  pendingWithdrawalAmount: 'staff:payments.settlements.pendingWithdrawalAmount',
  pendingTopUpAmount: 'staff:payments.settlements.pendingTopUpAmount',
  baseFare: 'staff:prices.baseFare',
  perKm: 'staff:prices.perKm',
  perStop: 'staff:prices.perStop',
  hourlyRate: 'staff:prices.hourlyRate',
  fee: 'staff:prices.fee',
  amountOff: 'staff:promos.amountOff',
  maxDiscount: 'staff:promos.maxDiscount',
} as const;

export function describeAuditAction({ callableName }: AuditLogEntry, t: StaffTranslate): string {
  const name = STAFF_ACTION_NAMES.find((actionName) => actionName === callableName);
  return name ? t(`staff:audit.actions.${name}`) : callableName;
}

/** The decisions and amounts of an entry. `formatters` must be those of the entry's own market. */
export function describeAuditDetails(
  { details }: AuditLogEntry,
  t: StaffTranslate,
  formatters: Pick<Formatters, 'formatAmount' | 'formatDate'>,
): string {
  const outcome = OUTCOMES.find((value) => value === (details.decision ?? details.outcome));
  const dismissedAlerts = ORDER_ALERTS.filter((alert) => String(details.alerts).split(',').includes(alert));
  const describeNumber = (field: string, label: string, format: (value: number) => string): string | false =>
    typeof details[field] === 'number' && t('staff:audit.detail', { label, value: format(details[field]) });

  return joinDetails(
    outcome && t(`staff:audit.outcomes.${outcome}`),
    details.hasReply === true && t('staff:support.sent'),
    details.shouldClose === true && t('staff:support.closed'),
    details.active === false && t('staff:prices.hidden'),
    ...dismissedAlerts.map((alert) => t(`staff:alerts.${alert}`)),
    describeNumber('percentOff', t('staff:promos.percentOff'), (percent) => `${percent}%`),
    ...Object.entries(AMOUNT_LABEL_KEYS).map(([field, labelKey]) =>
      describeNumber(field, t(labelKey), formatters.formatAmount),
    ),
    describeNumber('usesLeft', t('staff:promos.usesLeft'), formatCount),
    describeNumber('validTo', t('staff:promos.validTo'), formatters.formatDate),
  );
}
