import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  createDriver,
  createStaff,
  getAdminContext,
  listData,
  SAMPLE_IMAGES,
  setUpEmulatorTests,
} from '../../../test/harness';
import {
  cancelAsStaff,
  createActionInput,
  createCompleteStop,
  createStops,
  performSteps,
  startJob,
  STEP_COUNTS,
  submitAction,
} from '../../../test/server/orderScenarios';
import { getOrder, listLedgerPostings, listStops } from '../../../test/server/storedData';

setUpEmulatorTests();

const PICK_UP = { type: 'pick_up', isCashCollected: false, purchase: null } as const;
const NOT_AN_IMAGE = { contentType: 'image/png', base64: Buffer.from('plain text').toString('base64') } as const;
const { signature, receipt } = SAMPLE_IMAGES;
const { collections, firestore } = getAdminContext();

const listRefusedActions = async () => listData(await collections.refusedActions.orderBy('receivedAt').get());
const listSupportRequests = async () => listData(await collections.supportRequests.get());

async function drawSignature(svgContent: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">${svgContent}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return { contentType: 'image/png', base64: png.toString('base64') } as const;
}

describe('refusals', () => {
  test('a stop with proof of delivery stays open without a signature', async () => {
    const job = await startJob({ podRequired: true }, STEP_COUNTS.atFirstDropoff);

    await expect(submitAction(job, createCompleteStop(1))).rejects.toMatchObject({ code: 'signature_required' });
    expect((await listStops(job.orderId))[1]).toMatchObject({ doneAt: null });
  });

  test.each([
    ['an empty signature', ''],
    ['a single dot', '<circle cx="300" cy="150" r="3" />'],
  ])('refuses %s', async (_, svgContent) => {
    const job = await startJob({ podRequired: true }, STEP_COUNTS.atFirstDropoff);
    const action = createCompleteStop(1, { signature: await drawSignature(svgContent) });

    await expect(submitAction(job, action)).rejects.toMatchObject({ code: 'signature_blank' });
  });

  test('refuses bytes that are no image', async () => {
    const job = await startJob({}, STEP_COUNTS.atFirstDropoff);

    await expect(submitAction(job, createCompleteStop(1, { photo: NOT_AN_IMAGE }))).rejects.toMatchObject({
      code: 'invalid_image',
    });
    expect(await listRefusedActions()).toMatchObject([{ action: { photo: null } }]);
  });

  test('refuses a cash-on-delivery stop without the cash confirmation', async () => {
    const job = await startJob({ stops: createStops({ codAmount: 2500 }) }, STEP_COUNTS.atFirstDropoff);

    await expect(submitAction(job, createCompleteStop(1))).rejects.toMatchObject({
      code: 'cash_confirmation_required',
    });
  });

  test.each([
    ['cash_confirmation_required', { paymentMethod: 'cash' }, null],
    ['purchase_required', { purchaseRequest: { items: 'Rice', budget: 4000 } }, null],
    ['purchase_exceeds_budget', { purchaseRequest: { items: 'Rice', budget: 4000 } }, { cost: 4001, receipt }],
  ] as const)('refuses a pickup with %s', async (code, overrides, purchase) => {
    const job = await startJob(overrides, STEP_COUNTS.atPickup);

    await expect(submitAction(job, { ...PICK_UP, purchase })).rejects.toMatchObject({ code });
  });

  test('refuses a step out of sequence', async () => {
    await expect(submitAction(await startJob(), PICK_UP)).rejects.toMatchObject({ code: 'action_out_of_sequence' });
  });

  test('a replay of a refused action is refused again, even when it would now be valid', async () => {
    const job = await startJob();
    const input = createActionInput(job, PICK_UP);
    await expect(job.driver.api.submitJobAction(input)).rejects.toBeDefined();
    await performSteps(job, 1);

    await expect(job.driver.api.submitJobAction(input)).rejects.toMatchObject({ code: 'action_out_of_sequence' });
  });

  test('a replay of an accepted action succeeds, even after the order was cancelled', async () => {
    const job = await startJob();
    const input = createActionInput(job, { type: 'arrive', stopSeq: 0 });
    await job.driver.api.submitJobAction(input);
    await cancelAsStaff(await createStaff(), job.orderId);

    await expect(job.driver.api.submitJobAction(input)).resolves.toBeNull();
  });
});

describe('an order cancelled while the driver was offline', () => {
  async function sendQueueAfterCancellation() {
    const job = await startJob({ podRequired: true, stops: createStops({ codAmount: 2500 }) }, STEP_COUNTS.pickedUp);
    await cancelAsStaff(await createStaff(), job.orderId);
    const completion = createCompleteStop(1, { signature, signerName: 'Nadia Karim', isCashCollected: true });
    for (const action of [{ type: 'arrive', stopSeq: 1 } as const, completion]) {
      await expect(submitAction(job, action)).rejects.toMatchObject({ code: 'order_ended' });
    }
    return job;
  }

  test('keeps each refused action with its signer and cash', async () => {
    await sendQueueAfterCancellation();

    expect(await listRefusedActions()).toMatchObject([
      { action: { type: 'arrive' }, cashAmount: 0 },
      { action: { type: 'complete_stop', signerName: 'Nadia Karim' }, cashAmount: 2500 },
    ]);
  });

  test('keeps the signature of a refused action', async () => {
    await sendQueueAfterCancellation();

    const [, { action }] = await listRefusedActions();
    expect((await firestore.doc(action.signature).get()).data()).toMatchObject({ kind: 'signature' });
  });

  test('opens one support request and flags the order', async () => {
    const { driver, orderId } = await sendQueueAfterCancellation();

    expect(await listSupportRequests()).toMatchObject([{ kind: 'refused_action', userId: driver.id, orderId }]);
    expect((await getOrder(orderId)).alerts).toEqual(['refused_action']);
  });

  test('keeps the cash but no signer or signature once the customer has deleted the account', async () => {
    const job = await startJob({ stops: createStops({ codAmount: 2500 }) }, STEP_COUNTS.atFirstDropoff);
    await cancelAsStaff(await createStaff(), job.orderId);
    await job.customer.api.deleteAccount({});
    const completion = createCompleteStop(1, { signature, signerName: 'Nadia Karim', isCashCollected: true });

    await expect(submitAction(job, completion)).rejects.toMatchObject({ code: 'order_ended' });

    expect(await listRefusedActions()).toMatchObject([
      { cashAmount: 2500, action: { signerName: '', signature: null } },
    ]);
  });

  test('moves no money for the refused actions', async () => {
    const { driver } = await sendQueueAfterCancellation();

    expect(await listLedgerPostings(driver)).toEqual([]);
  });
});

describe('other drivers', () => {
  test('the action of a driver whom staff took off the order is kept', async () => {
    const [job, staff] = await Promise.all([startJob({}, STEP_COUNTS.atPickup), createStaff()]);
    await staff.api.rematchOrder({ actionId: randomUUID(), orderId: job.orderId });

    await expect(submitAction(job, PICK_UP)).rejects.toMatchObject({ code: 'job_not_assigned' });
    expect(await listRefusedActions()).toMatchObject([{ driverId: job.driver.id, errorCode: 'job_not_assigned' }]);
  });

  test('the action of a driver who never held the order changes nothing', async () => {
    const job = await startJob({}, STEP_COUNTS.atPickup);
    const orderBefore = await getOrder(job.orderId);

    await expect(submitAction({ ...job, driver: await createDriver() }, PICK_UP)).rejects.toMatchObject({
      code: 'job_not_assigned',
    });
    expect(await getOrder(job.orderId)).toEqual(orderBefore);
    expect(await listRefusedActions()).toEqual([]);
  });

  test('cannot replay the action id of the assigned driver', async () => {
    const [job, otherDriver] = await Promise.all([startJob(), createDriver()]);
    const input = createActionInput(job, { type: 'arrive', stopSeq: 0 });
    await job.driver.api.submitJobAction(input);

    await expect(otherDriver.api.submitJobAction(input)).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
