import { act, screen } from '@testing-library/react-native';
import type { PermissionStatus } from '@/services';
import { press } from '../../../../test/phone/interactions';
import { createOfflineServices, renderComponent } from '../../../../test/phone/renderComponent';
import { NotificationsNotice } from './NotificationsNotice';

async function renderNotice(permission: PermissionStatus) {
  const services = createOfflineServices();
  services.pushGateway.permission = permission;
  renderComponent(<NotificationsNotice />, services);
  await act(() => services.pushGateway.getPermission());
  return services;
}

test('opens Settings when notifications are blocked', async () => {
  const { links } = await renderNotice('blocked');

  await press('Turn on');

  expect(links.settingsOpenCount).toBe(1);
});

test('shows nothing when notifications are allowed', async () => {
  await renderNotice('granted');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});
