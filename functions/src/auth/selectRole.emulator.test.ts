import { decodeTokenClaims, exchangeCustomToken } from '../../../dev/stack/callableClient';
import {
  createCustomer,
  createUser,
  getAdminContext,
  requireData,
  SAMPLE_MARKET,
  setUpEmulatorTests,
} from '../../../test/harness';
import { getRetainedAccounts } from '../account/retainedAccount';
import { hashPhone } from '../core';

setUpEmulatorTests();

const { collections } = getAdminContext();

test('returns a token with the selected role', async () => {
  const { api } = await createUser();

  const { token } = await api.selectRole({ role: 'customer', name: 'Mei' });

  expect(decodeTokenClaims((await exchangeCustomToken(token)).idToken).role).toBe('customer');
});

test('stores the role and the trimmed name', async () => {
  const { id, api } = await createUser();

  await api.selectRole({ role: 'customer', name: ' Mei ' });

  expect(requireData(await collections.users.doc(id).get())).toMatchObject({ role: 'customer', name: 'Mei' });
});

test('creates a pending application for a driver', async () => {
  const { id, api } = await createUser();

  await api.selectRole({ role: 'driver', name: 'Rahim' });

  expect(requireData(await collections.drivers.doc(id).get())).toMatchObject({
    status: 'pending',
    applicationState: 'draft',
    marketId: SAMPLE_MARKET.id,
  });
});

test('returns a token again on a replay', async () => {
  const { api } = await createUser();
  await api.selectRole({ role: 'driver', name: 'Rahim' });

  await expect(api.selectRole({ role: 'driver', name: 'Rahim' })).resolves.toHaveProperty('token');
});

test('refuses a second, different role', async () => {
  const { api } = await createCustomer();

  await expect(api.selectRole({ role: 'driver', name: 'Mei' })).rejects.toMatchObject({
    code: 'role_already_selected',
  });
});

test('refuses the staff role', async () => {
  const { api } = await createUser();

  await expect(api.selectRole({ role: 'staff' as 'driver', name: 'Mei' })).rejects.toMatchObject({
    code: 'invalid_input',
    details: { fieldPath: 'role' },
  });
});

test('passes the suspension of a deleted account to a new driver with the same number', async () => {
  const { id, phone, api } = await createUser();
  const phoneHash = hashPhone(getAdminContext(), phone);
  await getRetainedAccounts(getAdminContext()).doc(phoneHash).set({
    phoneHash,
    formerUserId: 'former-driver',
    marketId: SAMPLE_MARKET.id,
    isSuspended: true,
    debt: 0,
    settlementId: null,
  });

  await api.selectRole({ role: 'driver', name: 'Rahim' });

  expect(requireData(await collections.drivers.doc(id).get()).status).toBe('suspended');
});
