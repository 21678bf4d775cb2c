import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getLogPath } from '../../dev/stack/BackgroundProcess';
import { getCallsPerMinute } from '../../functions/src/core/rateLimits';
import {
  createCustomer,
  createHttpClient,
  createStaff,
  createUser,
  generatePhone,
  getAdminContext,
  listData,
  readSignInCode,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  setUpEmulatorTests,
  waitUntil,
} from '../harness';
import { createInProcessClient, createTestServerContext } from '../harness/inProcess';

setUpEmulatorTests();

const { collections } = getAdminContext();
const marketId = SAMPLE_MARKET.id;

function createAddOnEdit(fee: number, actionId = randomUUID()) {
  return { actionId, marketId, addOn: { id: 'pet' as const, fee } };
}

describe('access', () => {
  test('admits a token that predates selectRole', async () => {
    const { api } = await createUser();
    await api.selectRole({ role: 'customer', name: 'Mei' });

    await expect(api.listTopUpMethods({ marketId })).resolves.toHaveProperty('methods');
  });

  test('refuses a staff document without the staff claim', async () => {
    const { id, api } = await createUser();
    await collections.users.doc(id).update({ role: 'staff' });

    await expect(api.saveAddOn(createAddOnEdit(900))).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a staff claim without the staff document', async () => {
    const { id, api } = await createStaff();
    await collections.users.doc(id).update({ role: null });

    await expect(api.saveAddOn(createAddOnEdit(900))).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('staff actions', () => {
  test('a replay changes nothing and adds no audit log entry', async () => {
    const { api } = await createStaff();
    const firstEdit = createAddOnEdit(900);
    await api.saveAddOn(firstEdit);
    await api.saveAddOn(createAddOnEdit(1000));

    await api.saveAddOn(firstEdit);

    expect((await collections.addOns(marketId).doc('pet').get()).data()?.fee).toBe(1000);
    expect(listData(await collections.auditLog.get())).toHaveLength(2);
  });

  test("refuses another staff member's action id", async () => {
    const [firstStaff, secondStaff] = await Promise.all([createStaff(), createStaff()]);
    const edit = createAddOnEdit(900);
    await firstStaff.api.saveAddOn(edit);

    await expect(secondStaff.api.saveAddOn(edit)).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

test('limits the calls of one user, and not those of another', async () => {
  const context = createTestServerContext({ clock: { now: () => 0 } });
  const api = createInProcessClient(await createCustomer(), context);
  const otherApi = createInProcessClient(await createCustomer(), context);
  await Promise.all(
    Array.from({ length: getCallsPerMinute('listTopUpMethods') }, () => api.listTopUpMethods({ marketId })),
  );

  await expect(api.listTopUpMethods({ marketId })).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(otherApi.listTopUpMethods({ marketId })).resolves.toHaveProperty('methods');
});

test("hides an unexpected error's message from the caller", async () => {
  const getDataset = () => {
    throw new Error('cannot open /srv/markets');
  };
  const api = createInProcessClient(
    await createCustomer(),
    createTestServerContext({ marketDatasets: { getDataset } }),
  );

  await expect(api.reverseGeocode({ marketId, point: SAMPLE_PLACES.pickup, language: 'en' })).rejects.toMatchObject({
    code: 'internal',
    message: 'internal: reverseGeocode failed',
  });
});

test('logs no phone number, code or token during a sign-in', async () => {
  const readLog = () => readFileSync(getLogPath('emulators'), 'utf8');
  const logOffset = readLog().length;
  const api = createHttpClient(null);
  const phone = generatePhone();
  await api.requestCode({ phone });
  const code = await readSignInCode(phone);
  const { token } = await api.verifyCode({ phone, code });
  await expect(api.verifyCode({ phone, code })).rejects.toMatchObject({ code: 'invalid_code' });

  await waitUntil(() => readLog().includes('invalid_code', logOffset));

  expect(readLog().slice(logOffset)).not.toMatch(new RegExp(`${phone.slice(3)}|\\b${code}\\b|${token.slice(0, 30)}`));
});
