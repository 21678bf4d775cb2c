import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createMarketCatalog } from '@oriole/domain';
import { DEV_PROJECT_ID } from '../../dev/stackAddresses';
import { publishMarket } from '../../functions/src/core/publishMarket';
import {
  createCustomer,
  createStaff,
  getAdminContext,
  listData,
  SAMPLE_MARKET,
  setUpEmulatorTests,
} from '../../test/harness';
import { addStaff, removeStaff } from './staffAccounts';

setUpEmulatorTests();

const context = getAdminContext();
const marketId = SAMPLE_MARKET.id;

// The harness has put the emulators' addresses in the environment.
function runStaffScript(...args: string[]) {
  return promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/manageStaff.ts', ...args], {
    env: process.env,
  });
}

describe('npm run staff', () => {
  test('adds a staff account for a typed number', async () => {
    await runStaffScript('add', '+65 9123 4567', 'Priya Nair', '--project', DEV_PROJECT_ID);

    expect(listData(await context.collections.users.get())).toMatchObject([
      { phone: '+6591234567', name: 'Priya Nair', role: 'staff', status: 'active' },
    ]);
  });

  test('prints the usage without --project', async () => {
    await expect(runStaffScript('add', '+6591234567', 'Priya Nair')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage'),
    });
  });

  test("refuses to give the role to a customer's number", async () => {
    const { phone } = await createCustomer();

    await expect(addStaff(context, phone, 'Mei')).rejects.toThrow('belongs to a customer');
  });

  test('ends the access of a removed staff member at once', async () => {
    const { phone, api } = await createStaff();

    await removeStaff(context, phone);

    await expect(
      api.saveAddOn({ actionId: randomUUID(), marketId, addOn: { id: 'pet', fee: 1 } }),
    ).rejects.toMatchObject({
      code: 'account_deleted',
    });
  });
});

test('publishing a market again keeps the prices that staff have edited', async () => {
  const van = context.collections.vehicleTypes(marketId).doc('van');
  await van.update({ baseFare: 700 });

  await publishMarket(context, createMarketCatalog(SAMPLE_MARKET, [0, 0, 1, 1]));

  expect((await van.get()).data()?.baseFare).toBe(700);
});
