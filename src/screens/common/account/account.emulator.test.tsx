import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  createCustomer,
  getAdminContext,
  listData,
  placeOrder,
  requireData,
  SAMPLE_MARKET,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../../test/harness';
import { fillField, press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';

setUpEmulatorTests();

async function openProfile(customer: SignedInUser) {
  const phone = await launchApp(customer);
  await press('Profile', 'tab');
  return phone;
}

async function readUser({ id }: SignedInUser) {
  return requireData(await getAdminContext().collections.users.doc(id).get());
}

async function confirmDeletion() {
  await press(/I understand/, 'checkbox');
  await press('Delete my account');
}

describe('profile', () => {
  test('shows the new name after saving it', async () => {
    const customer = await createCustomer();
    await openProfile(customer);

    await press('Edit name');
    await fillField('Full name', '  Daniel Koh ');
    await press('Save');

    expect(await screen.findByText('Daniel Koh')).toBeOnTheScreen();
    expect(await readUser(customer)).toMatchObject({ name: 'Daniel Koh' });
  });

  test('keeps the typed name when saving fails offline', async () => {
    const phone = await openProfile(await createCustomer());
    await press('Edit name');
    await fillField('Full name', 'Daniel Koh');
    await phone.setNetwork('disconnected');

    await press('Save');

    expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Daniel Koh');
  });

  test('asks before discarding a typed name', async () => {
    await openProfile(await createCustomer());
    await press('Edit name');
    await fillField('Full name', 'Daniel Koh');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('translates the app when the language changes', async () => {
    await openProfile(await createCustomer());

    await press(/Language/);
    await press('繁體中文', 'radio');

    expect(await screen.findByText('偏好設定')).toBeOnTheScreen();
  });

  test('stores the chosen city', async () => {
    const name = { ...SAMPLE_MARKET.name, en: 'Second City' };
    const markets = getAdminContext().collections.markets;
    await markets.doc('second').set({ ...requireData(await markets.doc(SAMPLE_MARKET.id).get()), id: 'second', name });
    const customer = await createCustomer();
    await openProfile(customer);

    await press(/^City/);
    await press('Second City', 'radio');

    await waitFor(async () => expect(await readUser(customer)).toMatchObject({ marketId: 'second' }));
  });

  test('opens offline after a restart', async () => {
    const phone = await openProfile(await createCustomer({ name: 'Mei Ling Tan' }));
    await phone.setNetwork('disconnected');

    await phone.restart();
    await press('Profile', 'tab');

    expect(await screen.findByText('Mei Ling Tan')).toBeOnTheScreen();
  });

  test('leaves nothing of the user on the device after signing out', async () => {
    const customer = await createCustomer();
    const phone = await openProfile(customer);
    const readStorage = () => [...phone.storage.items.values()].join();
    await waitFor(() => expect(readStorage()).toContain(customer.phone));

    await press('Sign out');
    fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name: 'Sign out' }));
    await screen.findByText('Enter your mobile number');
    await phone.restart();

    expect(readStorage()).not.toContain(customer.id);
  });
});

describe('account deletion', () => {
  test('shows the remaining balance first', async () => {
    await openProfile(await createCustomer({ balance: 8450 }));

    await press('Delete account');

    await screen.findByText('Money still open');
    expect(screen.getByText('S$84.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('is blocked while an order is active', async () => {
    const customer = await createCustomer({ balance: 5000 });
    await placeOrder(customer);
    await openProfile(customer);

    await press('Delete account');

    expect(await screen.findByText('Finish or cancel your active orders first.')).toBeOnTheScreen();
  });

  test('shows the settlement reference even when the response was lost', async () => {
    const phone = await openProfile(await createCustomer({ balance: 8450 }));
    await press('Delete account');
    await screen.findByText('Money still open');
    await phone.setNetwork('losing_responses');

    await confirmDeletion();
    await screen.findByText(/Check your internet/);
    await phone.setNetwork('connected');
    await press('Delete my account');

    const [settlement] = listData(await getAdminContext().collections.accountSettlements.get());
    expect(await screen.findByText(settlement.reference)).toBeOnTheScreen();
  });

  test('is noticed when it happens on another device', async () => {
    const customer = await createCustomer();
    await openProfile(customer);

    await customer.api.deleteAccount({});

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('ends at the sign-in screen', async () => {
    await openProfile(await createCustomer());
    await press('Delete account');

    await confirmDeletion();
    await press('Done');

    expect(await screen.findByText('Enter your mobile number')).toBeOnTheScreen();
  });
});
