import type { DriverPositionFields, SavedAddress } from '@oriole/domain';
import { serverTimestamp, type DocumentData } from 'firebase/firestore';

/** An order in transit, with the customer and the driver who own every other fixture. */
export interface Parties {
  customerId: string;
  driverId: string;
  orderId: string;
}

export const ACTIVE: Parties = { customerId: 'customer', driverId: 'driver', orderId: 'order' };
export const DELETED: Parties = { customerId: 'deletedCustomer', driverId: 'deletedDriver', orderId: 'oldOrder' };

export const SAVED_ADDRESS: SavedAddress = {
  id: 'home',
  marketId: 'singapore',
  label: 'Home',
  lat: 1.3,
  lng: 103.8,
  title: '1 Harbour Road',
  address: '',
  unit: '#02-01',
  contactName: 'Mei',
  contactPhone: '+6591234567',
  note: '',
};

export function createPositionReport(overrides: DocumentData = {}): DocumentData {
  const position: DriverPositionFields = {
    lastLat: 1.3,
    lastLng: 103.8,
    geohash: 'w21z77k0vu',
    heading: 90,
    capturedAt: Date.now(),
  };
  return { ...position, lastSeenAt: serverTimestamp(), ...overrides };
}

export function createMessage({ orderId, customerId, driverId }: Parties, overrides: DocumentData = {}): DocumentData {
  const text = 'I am at the gate';
  return { id: 'message', orderId, senderId: customerId, driverId, text, sentAt: serverTimestamp(), ...overrides };
}

function createUser(role: string | null, status = 'active'): DocumentData {
  return { role, status, name: role ? 'Mei' : '', phone: '+6591234567', language: 'en', marketId: 'singapore' };
}

/** The documents that the rules look up to decide on other documents. */
export const BASE_DOCUMENTS: Record<string, DocumentData> = {
  'markets/singapore': { currency: 'SGD' },
  'markets/taipei': { currency: 'TWD' },
  'users/customer': createUser('customer'),
  'users/otherCustomer': createUser('customer'),
  'users/driver': createUser('driver'),
  'users/formerDriver': createUser('driver'),
  'users/staff': createUser('staff'),
  'users/removedStaff': createUser(null),
  'users/newUser': createUser(null),
  'users/deletedCustomer': createUser('customer', 'deleted'),
  'users/deletedDriver': createUser('driver', 'deleted'),
  'orders/order': { customerId: 'customer', driverId: 'driver', state: 'in_transit' },
  'orders/oldOrder': { customerId: 'deletedCustomer', driverId: 'deletedDriver', state: 'in_transit' },
};
