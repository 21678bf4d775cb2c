import { DomainError } from '@oriole/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createBookingStopFixture,
  createDraftFixture,
  fillField,
  press,
  renderBooking,
  TOWER,
} from '../../../../../test/phone/renderBooking';

const pickupOnly = createDraftFixture({}, []);

async function selectTower(promptName: string) {
  await press(promptName);
  await fillField('Search for an address', 'sapph');
  await press(/^Sapphire Tower/);
}

async function fillContact() {
  await fillField('Contact name', 'Priya Nair');
  await fillField('Contact phone', '8234 5510');
}

function movePin(point) {
  fireEvent(screen.getByLabelText('Map. Drag it to move the pin.'), 'centerChange', point);
}

describe('address search', () => {
  test('sends one request for text that is typed quickly', async () => {
    const searchAddresses = jest.fn(() => ({ results: [TOWER] }));
    await renderBooking({ callables: { searchAddresses } });
    await press('Where do we pick up?');

    ['s', 'sa', 'sap'].forEach((text) => fireEvent.changeText(screen.getByLabelText('Search for an address'), text));
    await screen.findByRole('button', { name: /^Sapphire Tower/ });

    expect(searchAddresses.mock.calls).toMatchObject([[{ query: 'sap' }]]);
  });

  test('says when no address matches', async () => {
    await renderBooking({ callables: { searchAddresses: () => ({ results: [] }) } });

    await press('Where do we pick up?');
    await fillField('Search for an address', 'zzzz');

    expect(await screen.findByText('No address found')).toBeOnTheScreen();
  });

  test('fills the form from a saved address', async () => {
    const shop = {
      ...createBookingStopFixture(7, { unit: '#08-04' }),
      id: 'shop',
      marketId: 'port-oriole',
      label: 'Shop',
    };
    await renderBooking({ savedAddresses: [shop] });

    await press('Where do we pick up?');
    await press(/^Shop/);

    expect(await screen.findByLabelText('Floor and unit')).toHaveDisplayValue('#08-04');
    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Contact 7');
  });

  test('opens the address at the current location', async () => {
    const { location } = await renderBooking();
    location.position = { lat: 1.9, lng: 105.5 };

    await press('Where do we pick up?');
    await press('My location');

    expect(await screen.findByText('Compass Road')).toBeOnTheScreen();
  });

  test('offers Settings when the location permission is blocked', async () => {
    const { location } = await renderBooking();
    location.permission = 'blocked';

    await press('Where do we pick up?');
    await press('My location');

    expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
  });
});

describe('stop details', () => {
  test('saves a typed pickup with the user’s own contact, without asking for the location', async () => {
    const { getDraft, location } = await renderBooking();

    await selectTower('Where do we pick up?');
    await press('Save stop');
    await screen.findByText('Where is it going?');

    expect(getDraft().pickup).toMatchObject({
      title: TOWER.title,
      contactName: 'Mei Ling',
      contactPhone: '+6581230001',
    });
    expect(location.permission).toBe('undetermined');
  });

  test('shows an error beside an invalid phone number and keeps the other input', async () => {
    await renderBooking({ draft: pickupOnly });
    await selectTower('Where is it going?');
    await fillField('Contact name', 'Priya Nair');
    await fillField('Contact phone', '123');

    await press('Save stop');

    expect(await screen.findByText('Enter a valid phone number.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Priya Nair');
  });

  test('adds one drop-off for a double tap', async () => {
    const { getDraft } = await renderBooking({ draft: pickupOnly });
    await selectTower('Where is it going?');
    await fillContact();

    const saveButton = screen.getByRole('button', { name: 'Save stop' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText(/km · /);

    expect(getDraft().dropoffs).toHaveLength(1);
  });

  test('continues to the next drop-off’s search', async () => {
    await renderBooking({ draft: pickupOnly });
    await selectTower('Where is it going?');
    await fillContact();

    await press('Add another');

    expect(await screen.findByRole('heading', { name: 'Drop-off 2' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for an address')).toHaveDisplayValue('');
  });

  test('asks before discarding typed text', async () => {
    await renderBooking({ draft: pickupOnly });
    await selectTower('Where is it going?');
    await fillContact();

    await press('Back');

    expect(await screen.findByRole('heading', { name: /^Discard/ })).toBeOnTheScreen();
  });

  test('keeps the typed contact when the address is changed', async () => {
    await renderBooking({ draft: createDraftFixture() });
    await press(/^Drop-off 1/);
    await fillContact();

    await selectTower('Change');

    expect(await screen.findByText(TOWER.subtitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Priya Nair');
  });

  test('leaves cash on delivery off when a stop with an earlier amount is saved again', async () => {
    const { getDraft } = await renderBooking({ draft: createDraftFixture({}, [{ codAmountText: '12' }]) });

    await press(/^Drop-off 1/);
    await press('Save stop');
    await screen.findByText('Plan your route');

    expect(getDraft().addOnIds).toEqual([]);
  });

  test('removes a stop', async () => {
    await renderBooking({ draft: createDraftFixture() });

    await press(/^Drop-off 1/);
    await press('Remove stop');

    expect(await screen.findByText('Where is it going?')).toBeOnTheScreen();
  });
});

describe('pin', () => {
  test('moves a stop and keeps its address', async () => {
    const { getDraft } = await renderBooking({ draft: createDraftFixture() });
    await press(/^Drop-off 1/);
    await press('Move pin');

    movePin({ lat: 1.9004, lng: 105.51 });
    await press('Confirm pin');
    await press('Save stop');

    await waitFor(() => expect(getDraft().dropoffs).toMatchObject([{ title: 'Building 1', lat: 1.9004 }]));
  });

  test('cannot be confirmed where there is no road', async () => {
    const reverseGeocode = () => Promise.reject(new DomainError('no_road_nearby', 'refused'));
    await renderBooking({ callables: { reverseGeocode } });

    await press('Where do we pick up?');
    await press('Choose on map');

    expect(await screen.findByText(/no road near this spot/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });
});
