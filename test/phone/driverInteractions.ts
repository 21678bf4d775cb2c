import { randomUUID } from 'node:crypto';
import type { CallableInput } from '@oriole/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_IMAGES } from '../../dev/seed/sampleImages';
import { getOrder } from '../server/storedData';
import { createStaff, waitUntil } from '../harness';
import { fillField, press } from './interactions';

const SIGNATURE_STROKE = [20, 90, 160].map((x) => ({ x, y: x / 2 }));

export async function drawSignature(strokes = [SIGNATURE_STROKE]) {
  fireEvent(await screen.findByTestId('signature-pad'), 'change', { image: SAMPLE_IMAGES.signature, strokes });
}

/** From the job screen, at a drop-off. */
export async function openProofCapture() {
  await press('Complete stop');
  await screen.findByRole('heading', { name: 'Proof of delivery' });
}

/** From the job screen, on the way to drop-off `stopSeq`. */
export async function deliverWithSignature(stopSeq: number, signerName: string) {
  await press(`Arrived at stop ${stopSeq}`);
  await openProofCapture();
  await drawSignature();
  await fillField('Signed by', signerName);
  await press('Complete stop');
}

export function waitForOrderState(orderId: string, state: string) {
  return waitUntil(async () => {
    const order = await getOrder(orderId);
    return order.state === state && order;
  });
}

export async function reviewDriver(driverId: string, decision: CallableInput<'reviewDriver'>['decision'], reason = '') {
  const staff = await createStaff();
  await staff.api.reviewDriver({ actionId: randomUUID(), driverId, decision, reason });
}
