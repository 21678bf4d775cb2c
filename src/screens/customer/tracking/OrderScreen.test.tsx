import { collectionPaths, type Order } from '@oriole/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Button } from '@/components';
import { createJobFixture, sampleMarket } from '../../../../test/fixtures/orders';
import { fillField, press } from '../../../../test/phone/interactions';
import { createOfflineServices, renderComponent } from '../../../../test/phone/renderComponent';
import { OrderScreen } from './OrderScreen';

const Stack = createNativeStackNavigator();
const COMPLETED: Partial<Order> = { state: 'completed', pickedUpAt: Date.now(), endedAt: Date.now() };

/** Opens an order from another screen, with its documents in the cache. */
async function renderOrder(overrides: Partial<Order> = {}, dropoffCount = 1) {
  const services = createOfflineServices();
  const { queryClient } = services.client;
  const { order, stops } = createJobFixture(overrides, Array(dropoffCount).fill({}));
  const orderKey = ['document', `${collectionPaths.orders}/${order.id}`];
  const locationKey = ['document', `${collectionPaths.driverLocations}/${order.driverId}`];
  queryClient.setQueryData(['catalog', collectionPaths.markets], [sampleMarket]);
  queryClient.setQueryData(['stops', order.id], stops);
  queryClient.setQueryData(orderKey, order);

  renderComponent(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Start">
        {({ navigation }) => <Button label="Open" onPress={() => navigation.push('Tracking', { orderId: order.id })} />}
      </Stack.Screen>
      <Stack.Screen name="Tracking" component={OrderScreen} />
    </Stack.Navigator>,
    services,
  );
  await press('Open');

  return {
    ...services,
    updateOrder: (changes: Partial<Order>) => act(() => queryClient.setQueryData(orderKey, { ...order, ...changes })),
    async moveDriver(lastLng: number) {
      act(() => queryClient.setQueryData(locationKey, { lastLat: 1.9, lastLng, capturedAt: Date.now() }));
      await waitFor(() =>
        expect(screen.getByTestId('map-vehicle')).toHaveAccessibilityValue({ text: `1.9,${lastLng}` }),
      );
    },
  };
}

const readEastBound = () => screen.getByTestId('map').props.camera.bounds[2];

describe('tracking', () => {
  test('shows the order’s reference', async () => {
    await renderOrder();

    expect(await screen.findByText('OR-7K2M9QXD')).toBeOnTheScreen();
  });

  test('plays a haptic when a driver accepts', async () => {
    const { haptics, updateOrder } = await renderOrder({ state: 'matching' });

    updateOrder({ state: 'assigned' });

    await waitFor(() => expect(haptics.playedEffects).toContain('success'));
  });

  test('plays no haptic for the state that the order opens in', async () => {
    const { haptics } = await renderOrder({ state: 'assigned' });
    await screen.findByText('Test Driver');

    expect(haptics.playedEffects).not.toContain('success');
  });

  test('draws the current and the next leg of a long route', async () => {
    await renderOrder({ state: 'assigned' }, 9);

    const { lines } = (await screen.findByTestId('map')).props;

    expect(lines.filter(({ path }) => path.length > 0).map(({ kind }) => kind)).toEqual(['approach', 'remaining']);
  });

  test('keeps the camera still while the driver moves', async () => {
    const { moveDriver } = await renderOrder();
    await moveDriver(105.7);

    await moveDriver(105.8);

    expect(readEastBound()).toBeCloseTo(105.7, 2);
  });

  test('frames a driver who has left the route when the map is centred', async () => {
    const { moveDriver } = await renderOrder();
    await moveDriver(105.7);
    await moveDriver(105.8);

    await press('Centre the map');

    expect(readEastBound()).toBeCloseTo(105.8, 2);
  });
});

describe('rating', () => {
  test('thanks the customer as soon as the server accepts the rating', async () => {
    const { client } = await renderOrder(COMPLETED);
    jest.mocked(client.callFunction).mockResolvedValue(undefined);
    await press('4 stars', 'radio');

    await press(/rating/i);

    expect(await screen.findByText(/^Thanks/)).toBeOnTheScreen();
  });

  test('asks before a typed comment is discarded', async () => {
    await renderOrder(COMPLETED);
    await press('4 stars', 'radio');
    await fillField(/comment/i, 'Careful with the boxes');

    await press('Back');

    expect(await screen.findByRole('heading', { name: /^Discard/ })).toBeOnTheScreen();
  });
});
