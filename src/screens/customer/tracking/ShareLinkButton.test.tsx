import { screen, waitFor } from '@testing-library/react-native';
import { createJobFixture } from '../../../../test/fixtures/orders';
import { press } from '../../../../test/phone/interactions';
import { renderComponent } from '../../../../test/phone/renderComponent';
import { ShareLinkButton } from './ShareLinkButton';

test('closes its modal when it opens the system share sheet', async () => {
  const { client, links } = renderComponent(<ShareLinkButton job={createJobFixture({}, [{ contactName: 'Mei' }])} />);
  jest.mocked(client.callFunction).mockResolvedValue({ token: 'token' });
  await press('Share tracking link');

  await press(/Mei/);

  await waitFor(() => expect(links.sharedMessages).toHaveLength(1));
  expect(screen.queryByText('Mei')).toBeNull();
});

test('requests one link for a double tap', async () => {
  const { client } = renderComponent(<ShareLinkButton job={createJobFixture({}, [{ contactName: 'Mei' }])} />);
  jest.mocked(client.callFunction).mockReturnValue(new Promise(() => undefined));
  await press('Share tracking link');
  await press(/Mei/);
  await screen.findByLabelText(/^Loading/);

  await press(/Mei/);

  expect(client.callFunction).toHaveBeenCalledTimes(1);
});
