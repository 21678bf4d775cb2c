import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createJobFixture } from '../../../../test/fixtures/orders';
import { press } from '../../../../test/phone/interactions';
import { advanceJob, renderJobScreen } from '../../../../test/phone/renderJobScreen';
import { ActiveJobScreen } from './ActiveJobScreen';

test('hands the current stop to the map app of the platform', async () => {
  const { services } = renderJobScreen(ActiveJobScreen, createJobFixture());

  await press('Navigate');

  const expectedUrl =
    Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=1.9,105.5&dirflg=d' : 'geo:1.9,105.5?q=1.9,105.5';
  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

test('calls the contact of the current stop', async () => {
  const { services } = renderJobScreen(
    ActiveJobScreen,
    advanceJob(createJobFixture({}, [{ contactPhone: '+6598765432' }]), 2),
  );

  await press('Call');

  expect(services.links.openedUrls).toEqual(['tel:+6598765432']);
});

test('offers no release after pickup', async () => {
  renderJobScreen(ActiveJobScreen, advanceJob(createJobFixture(), 2));

  await press('More');

  await screen.findByText('Contact support');
  expect(screen.queryByText('Release this job')).toBeNull();
});

test('shows the floors of a move', async () => {
  const moving = { pickup: { floor: 4, hasLift: false }, dropoff: { floor: 12, hasLift: true } };

  renderJobScreen(ActiveJobScreen, createJobFixture({ moving }));

  expect(await screen.findByText('Pickup: floor 4, no lift Drop-off: floor 12, lift')).toBeOnTheScreen();
});

test('shows the time left of an hourly rental after pickup', async () => {
  renderJobScreen(ActiveJobScreen, advanceJob(createJobFixture({ hours: 3 }), 2));

  expect(await screen.findByText('3 h left')).toBeOnTheScreen();
});

test('never shortens the title of the current stop', async () => {
  const title = 'The Grand Waterfront International Exhibition and Convention Centre, North Annexe';

  renderJobScreen(ActiveJobScreen, advanceJob(createJobFixture({}, [{ title }]), 2));

  expect((await screen.findByText(title)).props.numberOfLines).toBeUndefined();
});

test('lets the two step buttons stack when large text makes them too wide', async () => {
  renderJobScreen(ActiveJobScreen, advanceJob(createJobFixture(), 3));

  const stepButton = await screen.findByRole('button', { name: 'Complete stop' });

  expect(stepButton).toHaveStyle({ flexGrow: 6 });
  expect(screen.getByTestId('step-buttons')).toHaveStyle({ flexWrap: 'wrap' });
});
