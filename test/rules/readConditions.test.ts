import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ENDED_ORDER_STATES, type Role } from '@oriole/domain';
import { collection, collectionGroup, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { ACTIVE, BASE_DOCUMENTS, createMessage } from './fixtures';
import { connectAs, seedDocuments, setUpRulesTests } from './rulesEnvironment';

setUpRulesTests({
  ...BASE_DOCUMENTS,
  'orders/order/messages/earlier': createMessage(ACTIVE, { id: 'earlier', driverId: 'formerDriver' }),
  'orders/order/messages/message': createMessage(ACTIVE),
});

const readDocument = (userId: string, path: string) => getDoc(doc(connectAs(userId), path));
const listDocuments = (userId: string, path: string) => getDocs(collection(connectAs(userId), path));
const listDriverMessages = (driverId: string) =>
  getDocs(query(collection(connectAs(driverId), 'orders/order/messages'), where('driverId', '==', driverId)));

describe('documents that do not exist yet', () => {
  test('a customer reads their own wallet', () => assertSucceeds(readDocument('customer', 'wallets/customer_HKD')));

  test("a customer cannot read another user's wallet", () =>
    assertFails(readDocument('customer', 'wallets/otherCustomer_HKD')));

  test('a driver reads their own location', () => assertSucceeds(readDocument('driver', 'driverLocations/driver')));
});

describe('chat', () => {
  test("the customer lists every driver's messages", async () => {
    expect((await listDocuments('customer', 'orders/order/messages')).size).toBe(2);
  });

  test('the assigned driver lists only their own conversation', async () => {
    expect((await listDriverMessages('driver')).docs.map(({ id }) => id)).toEqual(['message']);
  });

  test('the assigned driver cannot list without the driverId filter', () =>
    assertFails(listDocuments('driver', 'orders/order/messages')));

  test('a former driver cannot list their earlier conversation', () => assertFails(listDriverMessages('formerDriver')));

  test('a collection group query does not bypass the order', () =>
    assertFails(getDocs(query(collectionGroup(connectAs('driver'), 'messages'), where('driverId', '==', 'driver')))));
});

describe("a search of every order's stops", () => {
  const searchStops = (userId: string, roleClaim: Role) =>
    getDocs(query(collectionGroup(connectAs(userId, roleClaim), 'stops'), where('contactPhone', '==', '+6591234567')));

  test('is open to staff', () => assertSucceeds(searchStops('staff', 'staff')));

  test.each([
    ['customer', 'customer'],
    ['driver', 'driver'],
    ['removedStaff', 'staff'],
  ] as const)('is closed to %s', (userId, roleClaim) => assertFails(searchStops(userId, roleClaim)));
});

describe.each(ENDED_ORDER_STATES)('an order in state %s', (state) => {
  beforeEach(() => seedDocuments({ 'orders/order': { state } }));

  test.each(['stops', 'proofs', 'events'])('closes its %s to the driver', (name) =>
    assertFails(listDocuments('driver', `orders/order/${name}`)),
  );

  test('closes its chat to the driver', () => assertFails(listDriverMessages('driver')));

  test('stays readable by the driver', () => assertSucceeds(readDocument('driver', 'orders/order')));

  test('keeps its stops open to the customer', () => assertSucceeds(listDocuments('customer', 'orders/order/stops')));
});

test("a customer loses the driver's position when activeCustomerId is cleared", async () => {
  await seedDocuments({ 'driverLocations/driver': { activeCustomerId: null } });

  await assertFails(readDocument('customer', 'driverLocations/driver'));
});

test.each(['orders', 'offers', 'wallets', 'walletTransactions', 'supportRequests', 'ratings'])(
  'a customer cannot list %s without a filter',
  (name) => assertFails(listDocuments('customer', name)),
);

test('a staff user whose token lacks the claim has no staff access', () =>
  assertFails(listDocuments('staff', 'promos')));

test('a token without a user document has no access', () => assertFails(readDocument('unknown', 'markets/singapore')));
