import { randomUUID } from 'node:crypto';
import type { Booking } from '@oriole/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import {
  advanceClock,
  createCustomer,
  createDriver,
  createStaff,
  createStopFixture,
  dropTask,
  getAdminContext,
  getServerTime,
  listData,
  listPendingTasks,
  placeOrder,
  runScheduledFunctions,
  SAMPLE_IMAGES,
  SAMPLE_PLACES,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { createInProcessClient, createTestServerContext } from '../../../test/harness/inProcess';
import { ERASURE_PAGE_SIZE } from './accountErasure';
import {
  assignOrder,
  BANK_ACCOUNT,
  finishJob,
  NEAR_PICKUP,
  requestWithdrawal,
  sendChatMessage,
} from '../../../test/server/accountScenarios';
import { getOrder } from '../../../test/server/storedData';

setUpEmulatorTests();

const { firestore, collections } = getAdminContext();
let customer: SignedInUser;
beforeEach(async () => {
  customer = await createCustomer({ name: 'Zelda Quill', balance: 50_000 });
});

/** Every document as text by its path. Bytes become base64, so that an image can be searched for. */
async function dumpCollection(collection: CollectionReference): Promise<[string, string][]> {
  const entries = (await collection.listDocuments()).map(async (reference): Promise<[string, string][]> => {
    const values = Object.values((await reference.get()).data() ?? {});
    const text = JSON.stringify(values.map((value) => (Buffer.isBuffer(value) ? value.toString('base64') : value)));
    const nestedEntries = await Promise.all((await reference.listCollections()).map(dumpCollection));
    return [[reference.path, reference.path + text], ...nestedEntries.flat()];
  });
  return (await Promise.all(entries)).flat();
}

/** Returns the paths that contain each of `values`. The dev SMS inbox stands for the user's own phone. */
async function scanDatabase(values: string[]): Promise<Record<string, string[]>> {
  const rootCollections = (await firestore.listCollections()).filter(({ id }) => id !== 'devSmsInbox');
  const documents = (await Promise.all(rootCollections.map(dumpCollection))).flat();
  const hits = values.map((value) => [
    value,
    documents.filter(([, text]) => text.includes(value)).map(([path]) => path),
  ]);
  return Object.fromEntries(hits.filter(([, paths]) => paths.length > 0));
}

const toJsonText = (text: string) => JSON.stringify(text).slice(1, -1);

describe('after real orders', () => {
  const { pickup, firstDropoff } = SAMPLE_PLACES;
  const contact = { contactName: 'Ozzy Recipient', contactPhone: '+6588887777', unit: '#77-77', note: 'Gate code' };
  const booking: Partial<Booking> = {
    stops: [createStopFixture(pickup, contact), createStopFixture(firstDropoff, { ...contact, codAmount: 9000 })],
    podRequired: true,
    purchaseRequest: { items: 'Two mooncakes', budget: 1000 },
  };
  const driverPosition = { lat: 1.8912345, lng: 105.5012345 };
  let driver: SignedInUser;
  let completedOrderId: string;

  function sendSupportMessage({ api }: SignedInUser, orderId: string, text: string) {
    return api.sendSupportMessage({ requestId: randomUUID(), messageId: randomUUID(), orderId, text });
  }

  async function deliverOrder() {
    completedOrderId = await assignOrder(customer, driver, booking);
    await customer.api.createTrackingLink({ orderId: completedOrderId, stopSeq: 1 });
    await sendChatMessage(customer, completedOrderId, 'Chat from the customer');
    await sendChatMessage(driver, completedOrderId, 'Chat from the driver');
    await finishJob({ customer, driver, orderId: completedOrderId });
    await customer.api.rateOrder({ orderId: completedOrderId, stars: 5, comment: 'Zelda thanks Yusuf' });
    await sendSupportMessage(customer, completedOrderId, 'Support text of the customer');
    await sendSupportMessage(driver, completedOrderId, 'Support text of the driver');
  }

  async function refuseActionAfterCancellation() {
    const orderId = await assignOrder(customer, driver, booking);
    const terms = { reason: 'Zelda and Yusuf disagreed', refundAmount: 0, driverPay: 0 };
    await (await createStaff()).api.cancelOrderAsStaff({ actionId: randomUUID(), orderId, ...terms });
    const proof = { signerName: 'Late Signer', signature: SAMPLE_IMAGES.signature, photo: null };
    const action = { type: 'complete_stop', stopSeq: 1, isCashCollected: true, position: driverPosition } as const;
    await expect(
      driver.api.submitJobAction({
        actionId: randomUUID(),
        orderId,
        occurredAt: getServerTime(),
        action: { ...action, ...proof },
      }),
    ).rejects.toMatchObject({ code: 'order_ended' });
  }

  async function releaseOrderAfterChat() {
    const orderId = await assignOrder(customer, driver, booking);
    await sendChatMessage(driver, orderId, 'Chat before the release');
    await driver.api.releaseJob({ actionId: randomUUID(), orderId, reason: 'other' });
    await customer.api.cancelOrder({ orderId, reason: 'other' });
  }

  async function listPolylines(seq: number) {
    const stops = listData(await collections.stops(completedOrderId).where('seq', '==', seq).get());
    return stops.map(({ leg }) => toJsonText(leg?.polyline ?? ''));
  }

  /** The first scan proves that each value is stored, and that the scan can find it. */
  async function expectDeletionToErase(user: SignedInUser, personalValues: string[]) {
    expect(Object.keys(await scanDatabase(personalValues)).sort()).toEqual([...personalValues].sort());

    await user.api.deleteAccount({});

    expect(await scanDatabase(personalValues)).toEqual({});
  }

  beforeEach(async () => {
    driver = await createDriver({ name: 'Yusuf Vance', position: NEAR_PICKUP, driver: { plate: 'ZZZ 9090 Q' } });
    await collections
      .savedAddresses(customer.id)
      .add({ ...createStopFixture(pickup), id: 'home', marketId: customer.marketId, label: 'Saved label' });
    await deliverOrder();
    await refuseActionAfterCancellation();
    await releaseOrderAfterChat();
    await requestWithdrawal(customer, 1000);
  });

  test("no collection holds a deleted customer's personal data", async () => {
    await expectDeletionToErase(customer, [
      'Zelda',
      customer.phone.slice(3),
      BANK_ACCOUNT.accountNumber,
      ...Object.values(contact),
      ...[pickup, firstDropoff].flatMap((place) => Object.values(place).map(String)),
      ...(await listPolylines(1)),
      ...['Two mooncakes', 'Late Signer', 'Saved label', 'Chat from the customer', 'Support text of the customer'],
      ...[SAMPLE_IMAGES.photo, SAMPLE_IMAGES.receipt].map(({ base64 }) => base64),
      'image/png',
    ]);
  });

  test("no collection holds a deleted driver's personal data", async () => {
    await expectDeletionToErase(driver, [
      'Yusuf',
      driver.phone.slice(3),
      'ZZZ',
      ...[NEAR_PICKUP, driverPosition].flatMap((position) => Object.values(position).map(String)),
      ...(await listPolylines(0)),
      ...['Chat from the driver', 'Chat before the release', 'Support text of the driver'],
      ...[SAMPLE_IMAGES.licence, SAMPLE_IMAGES.identity].map(({ base64 }) => base64),
    ]);
  });

  test("the customer keeps the proof of a deleted driver's delivery", async () => {
    await driver.api.deleteAccount({});

    const [{ signatureUrl }] = listData(await collections.proofs(completedOrderId).get());
    expect((await firestore.doc(String(signatureUrl)).get()).exists).toBe(true);
  });
});

describe('with more orders than one run erases', () => {
  beforeEach(async () => {
    const orderId = await placeOrder(customer);
    await customer.api.cancelOrder({ orderId, reason: 'other' });
    const order = await getOrder(orderId);
    const ids = Array.from({ length: ERASURE_PAGE_SIZE }, () => randomUUID());
    await Promise.all(ids.map((id) => collections.orders.doc(id).create({ ...order, id })));
  });

  const countNamedOrders = async () => (await collections.orders.where('customerName', '==', customer.name).get()).size;

  test('a task erases the rest', async () => {
    await customer.api.deleteAccount({});
    expect(await countNamedOrders()).toBe(1);

    await advanceClock(1000);

    expect(await countNamedOrders()).toBe(0);
  });

  test('the scheduled function erases the rest when the task is lost', async () => {
    await customer.api.deleteAccount({});
    await Promise.all((await listPendingTasks()).map(dropTask));

    await runScheduledFunctions('resumeAccountErasures');

    expect(await countNamedOrders()).toBe(0);
  });
});

test('the scheduled function finishes an erasure that failed', async () => {
  const context = createTestServerContext();
  jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await createInProcessClient(customer, context).deleteAccount({});

  await runScheduledFunctions('resumeAccountErasures');

  await expect(context.auth.getUser(customer.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
