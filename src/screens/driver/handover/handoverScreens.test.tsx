import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_IMAGES } from '../../../../dev/seed/sampleImages';
import { createJobFixture } from '../../../../test/fixtures/orders';
import { fillField, press } from '../../../../test/phone/interactions';
import { advanceJob, renderJobScreen } from '../../../../test/phone/renderJobScreen';
import { FailedDropoffScreen } from './FailedDropoffScreen';
import { PickupConfirmationScreen } from './PickupConfirmationScreen';
import { ProofCaptureScreen } from './ProofCaptureScreen';

const jobAtDropoff = advanceJob(createJobFixture({ podRequired: true }), 3);
const jobAtShop = advanceJob(createJobFixture({ purchaseRequest: { items: 'Egg tarts', budget: 2000 } }), 1);

function drawStroke(...xs: number[]) {
  const strokes = [xs.map((x) => ({ x, y: 50 }))];
  fireEvent(screen.getByTestId('signature-pad'), 'change', { image: SAMPLE_IMAGES.signature, strokes });
}

test('refuses a signature that is a single dot', async () => {
  const { submitAction } = renderJobScreen(ProofCaptureScreen, jobAtDropoff);
  drawStroke(50);

  await press('Complete stop');

  await screen.findByText(/That isn’t a full signature/);
  expect(submitAction).not.toHaveBeenCalled();
});

test('refuses a signature that was cleared', async () => {
  renderJobScreen(ProofCaptureScreen, jobAtDropoff);
  drawStroke(20, 90, 160);

  await press('Clear');
  await press('Complete stop');

  expect(await screen.findByText('Ask the recipient to sign first.')).toBeOnTheScreen();
});

test('requires the name of the signer', async () => {
  renderJobScreen(ProofCaptureScreen, jobAtDropoff);
  drawStroke(20, 90, 160);

  await fillField('Signed by', '  ');
  await press('Complete stop');

  expect(await screen.findByText('Enter the name of the person who signed.')).toBeOnTheScreen();
});

test('offers Settings when the camera permission is denied', async () => {
  const { services } = renderJobScreen(ProofCaptureScreen, jobAtDropoff);
  services.imagePicker.result = { status: 'permission_denied' };

  await act(async () => fireEvent.press(screen.getByText('Add a photo')));
  await press('Open Settings');

  expect(services.links.settingsOpenCount).toBe(1);
});

test('refuses a purchase cost above the budget, and names the budget', async () => {
  renderJobScreen(PickupConfirmationScreen, jobAtShop);

  await fillField('What you paid', '20.01');
  await press('Picked up');

  expect(await screen.findByText(/can’t be more than the budget of .*20\.00/)).toBeOnTheScreen();
});

test('requires a photo for a failed drop-off', async () => {
  const { submitAction } = renderJobScreen(FailedDropoffScreen, jobAtDropoff);

  await press('Nobody there', 'radio');
  await press('Report failed drop-off');

  await screen.findByText('Add a photo of the place first.');
  expect(submitAction).not.toHaveBeenCalled();
});

test('plays the error haptic for an incomplete form', async () => {
  const { services } = renderJobScreen(FailedDropoffScreen, jobAtDropoff);

  await press('Report failed drop-off');

  await screen.findByText('Choose what happened.');
  expect(services.haptics.playedEffects).toEqual(['error']);
});
