import { screen } from '@testing-library/react-native';
import { createJobFixture, sampleMarket } from '../../../../test/fixtures/orders';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { OrderCard } from './OrderCard';

test('ends a long route with its last drop-off, not with the return stop', () => {
  const stops = [{}, {}, { title: 'Last drop-off' }, { kind: 'return' as const, title: 'Return stop' }];
  const { order } = createJobFixture({ state: 'completed' }, stops);

  renderComponent(<OrderCard order={order} market={sampleMarket} />);

  expect(screen.getByText('Last drop-off')).toBeOnTheScreen();
  expect(screen.queryByText('Return stop')).toBeNull();
});
