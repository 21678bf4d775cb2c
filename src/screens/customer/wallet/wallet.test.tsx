import type { WalletTransaction } from '@oriole/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { FIXTURE_TIME, sampleMarket } from '../../../../test/fixtures/orders';
import { press } from '../../../../test/phone/interactions';
import { renderBooking } from '../../../../test/phone/renderBooking';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { TopUpPanel } from './TopUpPanel';
import { TopUpResultSheet } from './TopUpResultSheet';
import { TransactionRow } from './TransactionRow';

const topUp = {
  id: 'top-up',
  type: 'topup',
  amount: 2000,
  status: 'succeeded',
  payoutStatus: null,
  createdAt: FIXTURE_TIME,
} as WalletTransaction;

test.each([
  ['succeeded', 'success'],
  ['failed', 'error'],
] as const)('a top-up that %s plays the %s haptic', async (status, expectedEffect) => {
  const { haptics } = renderComponent(
    <TopUpResultSheet transaction={{ ...topUp, status }} market={sampleMarket} onClose={jest.fn()} />,
  );
  await screen.findByText('Done');

  expect(haptics.playedEffects).toEqual([expectedEffect]);
});

test('a transaction that opens nothing is not presented as a disabled control', () => {
  renderComponent(<TransactionRow transaction={topUp} market={sampleMarket} onPress={undefined} />);

  expect(screen.getByText('+S$20.00')).toBeEnabled();
});

test('choosing another amount focuses its field', async () => {
  renderComponent(<TopUpPanel market={sampleMarket} onCreated={jest.fn()} />);

  await press('Other', 'radio');

  expect(await screen.findByLabelText('Amount')).toHaveProp('autoFocus', true);
});

test('scrolls the balance out of the way when the amount field is focused', async () => {
  await renderBooking({ callables: { listTopUpMethods: () => ({ methods: ['card'] }) } });
  await press('Wallet', 'tab');
  fireEvent(await screen.findByText('Available balance'), 'layout', { nativeEvent: { layout: { height: 104 } } });
  await press('Other', 'radio');

  fireEvent(screen.getByLabelText('Amount'), 'focus');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 104 }));
});
