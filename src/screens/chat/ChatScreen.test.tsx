import { collectionPaths } from '@oriole/domain';
import { sessionSlice } from '@oriole/client/core';
import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createJobFixture, sampleMarket } from '../../../test/fixtures/orders';
import { createOfflineServices, renderComponent } from '../../../test/phone/renderComponent';
import { ChatScreen } from './ChatScreen';

test.each([
  [false, true],
  [true, false],
])('with the keyboard’s isVisible %s, showing the arrival notice is %s', async (isVisible, hasNotice) => {
  jest.mocked(useKeyboardState).mockReturnValue(isVisible);
  const services = createOfflineServices();
  const { queryClient, store } = services.client;
  const { order, stops } = createJobFixture();
  store.dispatch(sessionSlice.actions.signedIn(order.customerId));
  queryClient.setQueryData(['catalog', collectionPaths.markets], [sampleMarket]);
  queryClient.setQueryData(['document', `${collectionPaths.orders}/${order.id}`], order);
  queryClient.setQueryData(['stops', order.id], stops);

  renderComponent(<ChatScreen route={{ key: 'chat', name: 'Chat', params: { orderId: order.id } }} />, services);
  await screen.findByText('Test Driver');

  expect(screen.queryByText(/^Pickup in/) !== null).toBe(hasNotice);
});
