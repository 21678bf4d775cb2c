import { fireEvent, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from '@/components';
import { createOfflineServices, renderComponent } from '../test/phone/renderComponent';
import { CrashScreen } from './CrashScreen';

test('recovers from cached data that crashes a screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createOfflineServices();
  const { queryClient } = services.client;
  queryClient.setQueryData(['orders'], 'malformed');
  function OrdersScreen() {
    if (queryClient.getQueryData(['orders']) === 'malformed') {
      throw new Error('the cached orders are malformed');
    }
    return <Text>Orders</Text>;
  }
  renderComponent(
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <OrdersScreen />
    </ErrorBoundary>,
    services,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Orders')).toBeOnTheScreen();
});
