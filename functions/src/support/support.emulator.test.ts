import { randomUUID } from 'node:crypto';
import { MAX_SUPPORT_MESSAGE_COUNT, type CallableInput } from '@oriole/domain';
import {
  createCustomer,
  createStaff,
  getAdminContext,
  placeOrder,
  requireData,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { getOrder, listNotificationTypes } from '../../../test/server/storedData';

setUpEmulatorTests();

const requestId = 'request';
const requestReference = getAdminContext().collections.supportRequests.doc(requestId);
let customer: SignedInUser;
let staff: SignedInUser;
beforeEach(async () => {
  [customer, staff] = await Promise.all([createCustomer({ balance: 10_000 }), createStaff()]);
});

const readRequest = async () => requireData(await requestReference.get());

function sendMessage(overrides: Partial<CallableInput<'sendSupportMessage'>> = {}, { api } = customer) {
  return api.sendSupportMessage({ requestId, messageId: randomUUID(), orderId: null, text: 'Help', ...overrides });
}

function answer(text = 'On it', shouldClose = false) {
  return staff.api.answerSupportRequest({ actionId: randomUUID(), requestId, text, shouldClose });
}

describe('sendSupportMessage', () => {
  test('opens a request with the message', async () => {
    await sendMessage();

    expect(await readRequest()).toMatchObject({
      userId: customer.id,
      status: 'open',
      messages: [{ author: 'user', text: 'Help' }],
    });
  });

  test('stores a replayed message once', async () => {
    const messageId = randomUUID();

    await sendMessage({ messageId });
    await sendMessage({ messageId });

    expect((await readRequest()).messages).toHaveLength(1);
  });

  test('reopens a closed request', async () => {
    await sendMessage();
    await answer('', true);

    await sendMessage();

    expect((await readRequest()).status).toBe('open');
  });

  test("refuses another user's request", async () => {
    await sendMessage();

    await expect(sendMessage({}, await createCustomer())).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test("refuses another user's order", async () => {
    const orderId = await placeOrder(customer);

    await expect(sendMessage({ orderId }, await createCustomer())).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses to open a request under the id of a refused action', async () => {
    await expect(sendMessage({ requestId: 'refused_order_driver' })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a message beyond MAX_SUPPORT_MESSAGE_COUNT', async () => {
    await sendMessage();
    const [message] = (await readRequest()).messages;
    await requestReference.update({ messages: Array(MAX_SUPPORT_MESSAGE_COUNT).fill(message) });

    await expect(sendMessage()).rejects.toMatchObject({ code: 'support_request_full' });
  });
});

describe('answerSupportRequest', () => {
  beforeEach(() => sendMessage());

  test('appends the reply', async () => {
    await answer();

    expect(await readRequest()).toMatchObject({
      status: 'answered',
      messages: [{ author: 'user' }, { author: 'staff', text: 'On it' }],
    });
  });

  test('notifies the user of a reply', async () => {
    await answer();

    expect(await listNotificationTypes(customer)).toEqual(['support_reply']);
  });

  test('closes without a message when text is empty', async () => {
    await answer('', true);

    expect(await readRequest()).toMatchObject({ status: 'closed', messages: [{ author: 'user' }] });
  });
});

describe('the open_support alert', () => {
  let orderId: string;
  beforeEach(async () => {
    orderId = await placeOrder(customer);
    await sendMessage({ orderId });
  });

  test('is raised by a question about the order', async () => {
    expect((await getOrder(orderId)).alerts).toEqual(['open_support']);
  });

  test('is cleared by the answer', async () => {
    await answer();

    expect((await getOrder(orderId)).alerts).toEqual([]);
  });

  test('stays while another question is open', async () => {
    await sendMessage({ requestId: 'second', orderId });

    await answer();

    expect((await getOrder(orderId)).alerts).toEqual(['open_support']);
  });
});
