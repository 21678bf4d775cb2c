import { randomUUID } from 'node:crypto';
import { createStaff, getAdminContext, setUpEmulatorTests, type SignedInUser } from '../../../test/harness';
import {
  cancelAsStaff,
  createActionInput,
  createCompleteStop,
  createStops,
  performSteps,
  startJob,
  STEP_COUNTS,
  type JobFixture,
} from '../../../test/server/orderScenarios';
import { listLedgerPostings, listWalletPostings } from '../../../test/server/storedData';

setUpEmulatorTests();

let job: JobFixture;
let staff: SignedInUser;

beforeEach(async () => {
  const booking = { podRequired: true, stops: createStops({ codAmount: 2500 }) };
  [job, staff] = await Promise.all([startJob(booking, STEP_COUNTS.atFirstDropoff), createStaff()]);
});

/** It lacks the signature, so it is refused in every state. Returns the id of the refused action. */
async function submitRefusedCompletion(isCashCollected = true) {
  const input = createActionInput(job, createCompleteStop(1, { isCashCollected }));
  await expect(job.driver.api.submitJobAction(input)).rejects.toBeDefined();
  return input.actionId;
}

function postCash(refusedActionId: string) {
  return staff.api.postRefusedCash({ actionId: randomUUID(), refusedActionId });
}

describe('after a cancellation', () => {
  beforeEach(() => cancelAsStaff(staff, job.orderId));

  test('moves the cash from the driver to the customer', async () => {
    await postCash(await submitRefusedCompletion());

    expect((await listWalletPostings(job.orderId)).at(-1)).toEqual(['cod_payout', 2500]);
    expect(await listLedgerPostings(job.driver)).toEqual([['cod_collected', -2500]]);
  });

  test('marks the refused action as posted', async () => {
    const refusedActionId = await submitRefusedCompletion();

    await postCash(refusedActionId);

    const refusedAction = await getAdminContext().collections.refusedActions.doc(refusedActionId).get();
    expect(refusedAction.data()).toMatchObject({ isCashPosted: true });
  });

  test('posts a stop once, even when two refused actions report its cash', async () => {
    await postCash(await submitRefusedCompletion());

    await expect(postCash(await submitRefusedCompletion())).rejects.toMatchObject({
      code: 'transaction_already_resolved',
    });
  });

  test('refuses an action that reports no cash', async () => {
    await expect(postCash(await submitRefusedCompletion(false))).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('refuses to pay into a deleted account', async () => {
    const refusedActionId = await submitRefusedCompletion();
    await job.customer.api.deleteAccount({});

    await expect(postCash(refusedActionId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('refuses while the driver can still complete the stop', async () => {
  await expect(postCash(await submitRefusedCompletion())).rejects.toMatchObject({ code: 'invalid_input' });
});

test('refuses when a later action completed the stop and posted its cash', async () => {
  const refusedActionId = await submitRefusedCompletion();
  await performSteps(job, STEP_COUNTS.completed);

  await expect(postCash(refusedActionId)).rejects.toMatchObject({ code: 'transaction_already_resolved' });
});
