import { randomUUID } from 'node:crypto';
import { getPromoId, type Promo, type VehicleType } from '@oriole/domain';
import {
  createCustomer,
  createStaff,
  getAdminContext,
  listData,
  placeOrder,
  requireData,
  SAMPLE_MARKET,
  seedPromo,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { roundToWholeUnits } from '../../../test/server/accountScenarios';
import { getOrder } from '../../../test/server/storedData';

setUpEmulatorTests();

const { collections } = getAdminContext();
const marketId = SAMPLE_MARKET.id;
let customer: SignedInUser;
let staff: SignedInUser;
beforeEach(async () => {
  [customer, staff] = await Promise.all([createCustomer({ balance: 10_000 }), createStaff()]);
});

async function saveVan(changes: Partial<VehicleType>, actionId = randomUUID()) {
  const van = requireData(await collections.vehicleTypes(marketId).doc('van').get());
  await staff.api.saveVehicleType({ actionId, marketId, vehicleType: { ...van, ...changes } });
}

describe('saveVehicleType', () => {
  test('changes the next order and no earlier one', async () => {
    const earlierOrderId = await placeOrder(customer);

    await saveVan({ baseFare: 900 });

    const [earlierOrder, nextOrder] = await Promise.all([earlierOrderId, await placeOrder(customer)].map(getOrder));
    expect(nextOrder.total - earlierOrder.total).toBe(400);
  });

  test('names the price that is not a multiple of the rounding unit', async () => {
    await roundToWholeUnits();

    await expect(saveVan({ perKm: 150 })).rejects.toMatchObject({
      code: 'amount_not_rounded',
      details: { fieldPath: 'vehicleType.perKm', limit: 100 },
    });
  });

  test('writes who set which prices to the audit log', async () => {
    await saveVan({ baseFare: 900 });

    expect(listData(await collections.auditLog.get())).toMatchObject([
      {
        staffId: staff.id,
        callableName: 'saveVehicleType',
        targetPath: `markets/${marketId}/vehicleTypes/van`,
        details: { baseFare: 900 },
      },
    ]);
  });

  test('a late replay does not undo a newer edit', async () => {
    const actionId = randomUUID();
    await saveVan({ baseFare: 900 }, actionId);
    await saveVan({ baseFare: 1100 });

    await saveVan({ baseFare: 900 }, actionId);

    expect((await collections.vehicleTypes(marketId).doc('van').get()).get('baseFare')).toBe(1100);
  });
});

describe('saveAddOn', () => {
  test('stores the fee', async () => {
    await staff.api.saveAddOn({ actionId: randomUUID(), marketId, addOn: { id: 'pet', fee: 750 } });

    expect((await collections.addOns(marketId).doc('pet').get()).data()).toEqual({ id: 'pet', fee: 750 });
  });

  test('refuses an unpublished market', async () => {
    await expect(
      staff.api.saveAddOn({ actionId: randomUUID(), marketId: 'paris', addOn: { id: 'pet', fee: 750 } }),
    ).rejects.toMatchObject({ code: 'market_unavailable' });
  });
});

describe('savePromo', () => {
  let promo: Promo;
  beforeEach(async () => {
    promo = await seedPromo({ usesLeft: 10 });
  });

  const savePromo = (changes: Partial<Promo>, expectedUseCount: number | null) =>
    staff.api.savePromo({ actionId: randomUUID(), promo: { ...promo, ...changes }, expectedUseCount });

  test('a new code works for a customer', async () => {
    await savePromo({ code: ' half ', percentOff: 50 }, null);

    expect(await customer.api.checkPromo({ marketId, code: 'HALF' })).toMatchObject({ percentOff: 50 });
  });

  test('refuses a new code that exists', async () => {
    await expect(savePromo({}, null)).rejects.toMatchObject({ code: 'promo_code_taken' });
  });

  test('an edit does not grant again the uses since the editor loaded the promo', async () => {
    await placeOrder(customer, { promoCode: promo.code });

    await savePromo({ usesLeft: 10 }, 0);

    const storedPromo = await collections.promos.doc(getPromoId(marketId, promo.code)).get();
    expect(storedPromo.data()).toMatchObject({ usesLeft: 9, useCount: 1 });
  });

  test('refuses a cap that is not a multiple of the rounding unit', async () => {
    await roundToWholeUnits();

    await expect(savePromo({ maxDiscount: 250 }, 0)).rejects.toMatchObject({ code: 'amount_not_rounded' });
  });
});
