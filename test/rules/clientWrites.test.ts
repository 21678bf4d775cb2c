import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ENDED_ORDER_STATES, JOB_STATES, LANGUAGES, SAVED_ADDRESS_LABEL_LIMIT, TEXT_LIMITS } from '@oriole/domain';
import { deleteField, doc, setDoc, Timestamp, updateDoc, type DocumentData } from 'firebase/firestore';
import { ACTIVE, BASE_DOCUMENTS, createMessage, createPositionReport, SAVED_ADDRESS } from './fixtures';
import { connectAs, seedDocuments, setUpRulesTests } from './rulesEnvironment';

setUpRulesTests({
  ...BASE_DOCUMENTS,
  'driverLocations/driver': { userId: 'driver', vehicleTypeId: 'van', isAvailable: false, activeCustomerId: null },
});

describe('profile', () => {
  const updateProfile = (changes: DocumentData, userId = 'customer') =>
    updateDoc(doc(connectAs(userId), `users/${userId}`), changes);

  test.each(LANGUAGES)('accepts the language %s', (language) => assertSucceeds(updateProfile({ language })));

  test('accepts a published market', () => assertSucceeds(updateProfile({ marketId: 'taipei' })));

  test('accepts a Chinese name of the maximum length', () =>
    assertSucceeds(updateProfile({ name: '陳'.repeat(TEXT_LIMITS.name) })));

  test('accepts a language change before the user has a name', () =>
    assertSucceeds(updateProfile({ language: 'zh-Hant' }, 'newUser')));

  test.each<[string, DocumentData]>([
    ['a role', { role: 'staff' }],
    ['a status', { status: 'deleted' }],
    ['a phone number', { phone: '+6598765432' }],
    ['an unknown field', { balance: 100 }],
    ['a blank name', { name: '  ' }],
    ['a removed name', { name: deleteField() }],
    ['a name that is not text', { name: 7 }],
    ['an oversized name', { name: 'a'.repeat(TEXT_LIMITS.name + 1) }],
    ['an unsupported language', { language: 'fr' }],
    ['an unpublished market', { marketId: 'paris' }],
  ])('refuses %s', (_, changes) => assertFails(updateProfile(changes)));
});

describe('saved address', () => {
  const saveAddress = (overrides: DocumentData) =>
    setDoc(doc(connectAs('customer'), 'users/customer/savedAddresses/home'), { ...SAVED_ADDRESS, ...overrides });

  describe.each([
    ['label', SAVED_ADDRESS_LABEL_LIMIT],
    ['title', TEXT_LIMITS.address],
    ['address', TEXT_LIMITS.address],
    ['unit', TEXT_LIMITS.unit],
    ['contactName', TEXT_LIMITS.name],
    ['note', TEXT_LIMITS.note],
  ])('%s', (field, maxLength) => {
    test(`accepts ${maxLength} characters`, () => assertSucceeds(saveAddress({ [field]: 'a'.repeat(maxLength) })));

    test('refuses one character more', () => assertFails(saveAddress({ [field]: 'a'.repeat(maxLength + 1) })));
  });

  test.each<[string, DocumentData]>([
    ['an unknown field', { isDefault: true }],
    ['an id that differs from the path', { id: 'office' }],
    ['a latitude out of range', { lat: 91 }],
    ['a longitude of NaN', { lng: NaN }],
    ['a phone number that is not E.164', { contactPhone: '9123 4567' }],
    ['an empty title', { title: '' }],
  ])('refuses %s', (_, overrides) => assertFails(saveAddress(overrides)));
});

describe('position', () => {
  const reportPosition = (overrides: DocumentData) =>
    updateDoc(doc(connectAs('driver'), 'driverLocations/driver'), createPositionReport(overrides));

  test('accepts a first report without a heading', () => assertSucceeds(reportPosition({ heading: null })));

  test.each<[string, DocumentData]>([
    ['isAvailable', { isAvailable: true }],
    ['activeCustomerId', { activeCustomerId: 'otherCustomer' }],
    ['vehicleTypeId', { vehicleTypeId: 'lorry' }],
    ['a lastSeenAt from the client clock', { lastSeenAt: Timestamp.fromMillis(Date.now() + 60_000) }],
    ['a latitude of NaN', { lastLat: NaN }],
    ['a longitude out of range', { lastLng: 181 }],
    ['a short geohash', { geohash: 'w21z' }],
    ['a heading out of range', { heading: 361 }],
    ['a capturedAt that is not a number', { capturedAt: 'now' }],
  ])('refuses %s', (_, overrides) => assertFails(reportPosition(overrides)));
});

describe('chat message', () => {
  const sendMessage = (senderId: string, overrides: DocumentData = {}) =>
    setDoc(
      doc(connectAs(senderId), 'orders/order/messages/message'),
      createMessage(ACTIVE, { senderId, ...overrides }),
    );

  test.each(JOB_STATES)('accepts the driver in state %s', async (state) => {
    await seedDocuments({ 'orders/order': { state } });

    await assertSucceeds(sendMessage('driver'));
  });

  test.each(ENDED_ORDER_STATES)('refuses the customer in state %s', async (state) => {
    await seedDocuments({ 'orders/order': { state } });

    await assertFails(sendMessage('customer'));
  });

  test('refuses the customer before a driver is assigned', async () => {
    await seedDocuments({ 'orders/order': { state: 'matching', driverId: null } });

    await assertFails(sendMessage('customer', { driverId: null }));
  });

  test('refuses a former driver', () => assertFails(sendMessage('formerDriver', { driverId: 'formerDriver' })));

  test('accepts text of the maximum length', () =>
    assertSucceeds(sendMessage('customer', { text: '好'.repeat(TEXT_LIMITS.message) })));

  test.each<[string, DocumentData]>([
    ['another sender', { senderId: 'driver' }],
    ['another driver', { driverId: 'formerDriver' }],
    ['another order', { orderId: 'oldOrder' }],
    ['an id that differs from the path', { id: 'other' }],
    ['a sentAt from the client clock', { sentAt: Timestamp.fromMillis(0) }],
    ['blank text', { text: ' ' }],
    ['oversized text', { text: 'a'.repeat(TEXT_LIMITS.message + 1) }],
    ['an unknown field', { isRead: true }],
  ])('refuses %s', (_, overrides) => assertFails(sendMessage('customer', overrides)));
});
