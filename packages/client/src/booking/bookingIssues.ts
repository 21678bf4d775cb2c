import {
  findCodRefusal,
  findDeliveryTimeRefusal,
  findPickupTimeRefusal,
  findPurchaseBudgetRefusal,
  findRoundingRefusal,
  sumCodAmounts,
  type AddOnId,
  type Booking,
  type EpochMs,
  type Market,
  type Refusal,
  type Route,
} from '@oriole/domain';
import type { TFunction } from 'i18next';
import type { BookingDraft } from './draft';
import { parseOptionalAmount } from './draftBooking';

export type BookingField =
  AddOnId | 'vehicle' | 'codAmount' | 'purchaseItems' | 'purchaseBudget' | 'scheduledAt' | 'deliveryTime' | 'promo';

export interface BookingIssue {
  field: BookingField;
  /** Set for `codAmount` and `deliveryTime`. */
  stopId?: string;
  message: string;
  /** The field is only empty, so the issue is shown once the user tries to continue. */
  isMissingInput?: boolean;
}

export interface AmountContext {
  market: Market;
  t: TFunction;
  describeError: (refusal: Refusal) => string;
}

export interface IssueContext extends AmountContext {
  draft: BookingDraft;
  booking: Booking;
  /** Null when the chosen vehicle is no longer active. */
  offeredAddOnIds: AddOnId[] | null;
  route: Route | undefined;
  promoError: Refusal | null;
  now: EpochMs;
}

export function findIssue(issues: readonly BookingIssue[], field: BookingField, stopId?: string): string | undefined {
  return issues.find((issue) => issue.field === field && issue.stopId === stopId)?.message;
}

/** Checks one drop-off's typed cash amount. An empty field is valid. */
export function findCodAmountError(text: string, { market, t, describeError }: AmountContext): string | null {
  const codAmount = parseOptionalAmount(text, market);
  if (codAmount === null) {
    return t('booking.issues.invalidAmount');
  }
  const refusal = findRoundingRefusal(codAmount, market) ?? findCodRefusal([{ codAmount }], market);
  return refusal && describeError(refusal);
}

function listRefusalIssues(field: BookingField, refusal: Refusal | null, context: IssueContext): BookingIssue[] {
  if (!refusal) {
    return [];
  }
  const stopIndex = refusal.details?.stopIndex;
  const stopId = stopIndex === undefined ? undefined : context.draft.dropoffs[stopIndex - 1]?.id;
  return [{ field, stopId, message: context.describeError(refusal) }];
}

function listVehicleIssues({ draft, offeredAddOnIds, t }: IssueContext): BookingIssue[] {
  if (offeredAddOnIds === null) {
    return [{ field: 'vehicle', message: t('errors.vehicle_unavailable') }];
  }
  return draft.addOnIds
    .filter((addOnId) => !offeredAddOnIds.includes(addOnId))
    .map((addOnId) => ({ field: addOnId, message: t('booking.issues.addOnUnavailable') }));
}

function listCodIssues(context: IssueContext): BookingIssue[] {
  const { draft, booking, market, t } = context;
  if (!draft.addOnIds.includes('cod')) {
    return [];
  }
  const amountIssues = draft.dropoffs.flatMap(({ id, codAmountText }): BookingIssue[] => {
    const message = findCodAmountError(codAmountText, context);
    return message ? [{ field: 'codAmount', stopId: id, message }] : [];
  });
  if (amountIssues.length > 0) {
    return amountIssues;
  }
  if (sumCodAmounts(booking.stops) === null) {
    return [{ field: 'cod', message: t('booking.issues.codAmountMissing'), isMissingInput: true }];
  }
  return listRefusalIssues('cod', findCodRefusal(booking.stops, market), context);
}

function listBudgetIssues(context: IssueContext): BookingIssue[] {
  const { draft, market, t } = context;
  const budget = parseOptionalAmount(draft.purchaseBudgetText, market);
  if (budget === null) {
    return [{ field: 'purchaseBudget', message: t('booking.issues.invalidAmount') }];
  }
  if (budget === 0) {
    return [{ field: 'purchaseBudget', message: t('booking.issues.budgetMissing'), isMissingInput: true }];
  }
  return listRefusalIssues('purchaseBudget', findPurchaseBudgetRefusal(budget, market), context);
}

function listPurchaseIssues(context: IssueContext): BookingIssue[] {
  const { purchaseRequest } = context.booking;
  if (!purchaseRequest) {
    return [];
  }
  const itemIssues: BookingIssue[] = purchaseRequest.items
    ? []
    : [{ field: 'purchaseItems', message: context.t('booking.issues.itemsMissing'), isMissingInput: true }];
  return [...itemIssues, ...listBudgetIssues(context)];
}

/** Everything that blocks placement, in the order of the Options form. */
export function listBookingIssues(context: IssueContext): BookingIssue[] {
  const { booking, route, now } = context;
  return [
    ...listVehicleIssues(context),
    ...listRefusalIssues('scheduledAt', findPickupTimeRefusal(booking.scheduledAt, now), context),
    ...listRefusalIssues('deliveryTime', route ? findDeliveryTimeRefusal(booking, route, now) : null, context),
    ...listCodIssues(context),
    ...listPurchaseIssues(context),
    ...listRefusalIssues('promo', context.promoError, context),
  ];
}
