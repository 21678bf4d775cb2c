import { DomainError, findRoundingRefusal, getPromoId, type Market, type Promo } from '@oriole/domain';
import { readMarket, runStaffAction, type CallableRequest, type ServerContext } from '../core';

function assertRoundedPrices(parentField: string, prices: Record<string, number | null>, market: Market): void {
  for (const [field, price] of Object.entries(prices)) {
    const refusal = findRoundingRefusal(price ?? 0, market);
    if (refusal) {
      throw new DomainError(refusal.code, refusal.message, {
        ...refusal.details,
        fieldPath: `${parentField}.${field}`,
      });
    }
  }
}

export async function saveVehicleType(
  context: ServerContext,
  request: CallableRequest<'saveVehicleType'>,
): Promise<null> {
  const { marketId, vehicleType } = request.input;
  const { baseFare, perKm, perStop, hourlyRate, maxKg, active, addOnIds } = vehicleType;
  const prices = { baseFare, perKm, perStop, hourlyRate };
  assertRoundedPrices('vehicleType', prices, await readMarket(context, marketId));
  const reference = context.collections.vehicleTypes(marketId).doc(vehicleType.id);
  await runStaffAction(context, request, async (context) => {
    context.transaction.set(reference, vehicleType);
    return { targetPath: reference.path, details: { ...prices, maxKg, active, addOnIds: addOnIds.join(',') } };
  });
  return null;
}

export async function saveAddOn(context: ServerContext, request: CallableRequest<'saveAddOn'>): Promise<null> {
  const { marketId, addOn } = request.input;
  const prices = { fee: addOn.fee };
  assertRoundedPrices('addOn', prices, await readMarket(context, marketId));
  const reference = context.collections.addOns(marketId).doc(addOn.id);
  await runStaffAction(context, request, async (context) => {
    context.transaction.set(reference, addOn);
    return { targetPath: reference.path, details: prices };
  });
  return null;
}

export async function savePromo(context: ServerContext, request: CallableRequest<'savePromo'>): Promise<null> {
  const { promo: settings, expectedUseCount } = request.input;
  const { marketId, code, amountOff, maxDiscount } = settings;
  assertRoundedPrices('promo', { amountOff, maxDiscount }, await readMarket(context, marketId));
  const reference = context.collections.promos.doc(getPromoId(marketId, code));
  await runStaffAction(context, request, async (context) => {
    const storedPromo = (await context.transaction.get(reference)).data();
    if (storedPromo && expectedUseCount === null) {
      throw new DomainError('promo_code_taken', `market ${marketId} already has the code ${code}`);
    }
    if (!storedPromo && expectedUseCount !== null) {
      throw new DomainError('not_found', `market ${marketId} has no code ${code}`);
    }
    const useCount = storedPromo?.useCount ?? 0;
    const newUseCount = Math.max(0, useCount - (expectedUseCount ?? 0));
    const promo: Promo = { ...settings, useCount, usesLeft: Math.max(0, settings.usesLeft - newUseCount) };
    context.transaction.set(reference, promo);
    return { targetPath: reference.path, details: { ...promo } };
  });
  return null;
}
