import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { setFakeTopUpOutcome } from '../../dev/functions/FakeTopUpProvider';
import { createCustomer, createStaff, getAdminContext, listData, setUpEmulatorTests } from '../harness';
import { fillField, press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';

setUpEmulatorTests();

async function launchAtWallet(balance = 1000) {
  const customer = await createCustomer({ balance });
  const phone = await launchApp(customer);
  await press('Wallet', 'tab');
  await screen.findByText('Available balance');
  return { customer, phone };
}

async function listTransactions(field: string, value: unknown) {
  return listData(await getAdminContext().collections.walletTransactions.where(field, '==', value).get());
}

test('acceptance 6: a card top-up of 2,000 appears as a succeeded transaction and raises the balance by 2,000', async () => {
  await launchAtWallet(1000);

  await press('S$20', 'radio');
  await press('Card', 'radio');
  await press('Top up S$20.00');
  await screen.findByText('S$20.00 added to your wallet');
  await press('Done');

  expect(await screen.findByText('+S$20.00')).toBeOnTheScreen();
  expect(await screen.findByText('S$30.00')).toBeOnTheScreen();
  expect(await listTransactions('amount', 2000)).toMatchObject([{ type: 'topup', status: 'succeeded' }]);
});

test('a failed top-up leaves the balance unchanged', async () => {
  const { customer } = await launchAtWallet(1000);
  await setFakeTopUpOutcome(customer.id, 'failed');

  await press('Top up S$50.00');
  await screen.findByText('Top-up failed');
  await press('Done');

  expect(screen.getByText('S$10.00')).toBeOnTheScreen();
});

test('a top-up that is repeated after a lost response is credited once', async () => {
  const { phone } = await launchAtWallet(1000);
  await screen.findByRole('radio', { name: 'Card' });
  await phone.setNetwork('losing_responses');
  await press('Top up S$50.00');
  await screen.findByText('No connection. Check your internet and try again.');
  await phone.setNetwork('connected');

  await press('Top up S$50.00');

  await screen.findByText('S$50.00 added to your wallet');
  expect(await listTransactions('amount', 5000)).toHaveLength(1);
});

test('a bank transfer shows its reference, then its confirmation by staff', async () => {
  await launchAtWallet();
  await press('Bank transfer', 'radio');
  await press('Top up S$50.00');
  await screen.findByText('Transfer S$50.00');
  const [transfer] = await listTransactions('status', 'pending');
  expect(screen.getByText(transfer.providerRef)).toBeOnTheScreen();

  const staff = await createStaff();
  await staff.api.resolveTopUp({ actionId: randomUUID(), transactionId: transfer.id, outcome: 'succeeded' });

  expect(await screen.findByText('S$50.00 added to your wallet')).toBeOnTheScreen();
});

test('a custom amount below the minimum names the allowed range', async () => {
  await launchAtWallet();

  await press('Other', 'radio');
  await fillField('Amount', '1');
  await press('Top up S$1.00');

  expect(await screen.findByText('Enter an amount from S$5.00 to S$2,000.00.')).toBeOnTheScreen();
});

async function submitWithdrawal(amountText: string) {
  await press('Withdraw');
  await fillField('Amount', amountText);
  await fillField('Bank', 'Harbour Bank');
  await fillField('Account name', 'Test Customer');
  await fillField('Account number', '072-041 8836');
  await press('Request withdrawal');
}

test('a withdrawal is debited with the account number as digits', async () => {
  await launchAtWallet(1000);

  await submitWithdrawal('7.50');

  await screen.findByText('Withdrawal requested');
  expect(await listTransactions('type', 'withdrawal')).toMatchObject([
    { amount: -750, bankAccount: { accountNumber: '0720418836' } },
  ]);
});

test('a withdrawal above the balance shows an error and keeps the input', async () => {
  await launchAtWallet(1000);

  await submitWithdrawal('10.01');

  expect(await screen.findByText('There isn’t enough in your wallet.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Harbour Bank')).toBeOnTheScreen();
});
