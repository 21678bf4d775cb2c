import type { UserNotification } from '@oriole/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderComponent } from '../../../test/phone/renderComponent';
import { NotificationProvider } from './NotificationProvider';
import { useMutedNotifications } from './useMutedNotifications';
import { useNotificationTaps } from './useNotificationTaps';

const PICKED_UP: UserNotification = {
  id: 'first',
  type: 'picked_up',
  orderId: 'order',
  orderReference: 'OR-7K2M9QXD',
  stopSeq: null,
  supportRequestId: null,
  createdAt: 0,
};

function renderListener({ isMuted = false } = {}) {
  const onTap = jest.fn();
  function Listener() {
    useNotificationTaps(onTap);
    useMutedNotifications(() => isMuted);
    return null;
  }
  const { pushGateway } = renderComponent(
    <NotificationProvider isEnabled>
      <Listener />
    </NotificationProvider>,
  );
  return { pushGateway, onTap };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('registers for notifications', () => {
  expect(renderListener().pushGateway.permission).toBe('granted');
});

test('passes a tap on the in-app banner to the navigator', () => {
  const { pushGateway, onTap } = renderListener();
  act(() => pushGateway.deliver(PICKED_UP));

  fireEvent.press(screen.getByText('OR-7K2M9QXD is on its way.'));

  expect(onTap).toHaveBeenCalledWith(PICKED_UP);
});

test('passes a tap on a system notification to the navigator', () => {
  const { pushGateway, onTap } = renderListener();

  pushGateway.tap(PICKED_UP);

  expect(onTap).toHaveBeenCalledWith(PICKED_UP);
});

test('shows no banner for what the focused screen already shows', () => {
  const { pushGateway } = renderListener({ isMuted: true });

  act(() => pushGateway.deliver(PICKED_UP));

  expect(screen.queryByText('Picked up')).toBeNull();
});

test('presents a system notification in the background, even when the screen mutes it', () => {
  const { pushGateway } = renderListener({ isMuted: true });
  AppState.currentState = 'background';

  pushGateway.deliver(PICKED_UP);

  expect(pushGateway.presentedNotifications).toMatchObject([{ title: 'Picked up', notification: PICKED_UP }]);
});

test('leaves offers to the offer alert', () => {
  const { pushGateway } = renderListener();
  AppState.currentState = 'background';

  pushGateway.deliver({ ...PICKED_UP, type: 'new_offer' });

  expect(pushGateway.presentedNotifications).toEqual([]);
});
