import type { Role } from '@oriole/domain';
import type { DocumentData } from 'firebase/firestore';
import { ACTIVE, createMessage, createPositionReport, DELETED, SAVED_ADDRESS, type Parties } from './fixtures';

export interface Actor {
  userId: string | null;
  roleClaim?: Role;
  /** Whose documents the actor asks for. A deleted account asks for its own. */
  parties: Parties;
}

export const ACTORS = {
  customer: { userId: 'customer', roleClaim: 'customer', parties: ACTIVE },
  'other customer': { userId: 'otherCustomer', roleClaim: 'customer', parties: ACTIVE },
  'assigned driver': { userId: 'driver', roleClaim: 'driver', parties: ACTIVE },
  'former driver': { userId: 'formerDriver', roleClaim: 'driver', parties: ACTIVE },
  staff: { userId: 'staff', roleClaim: 'staff', parties: ACTIVE },
  'removed staff': { userId: 'removedStaff', roleClaim: 'staff', parties: ACTIVE },
  'deleted customer': { userId: 'deletedCustomer', roleClaim: 'customer', parties: DELETED },
  'deleted driver': { userId: 'deletedDriver', roleClaim: 'driver', parties: DELETED },
  'signed out': { userId: null, parties: ACTIVE },
} satisfies Record<string, Actor>;

export type ActorName = keyof typeof ACTORS;
export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export interface Target {
  path: string;
  data: DocumentData;
  /** The field of `data` that a list is filtered by. */
  filterField?: string;
  /** What an update writes. The default is `data`. */
  changes?: DocumentData;
}

/** An operation that is not named is denied to every actor. */
export type AccessRow = { name: string; getTarget(parties: Parties): Target } & Partial<Record<Operation, ActorName[]>>;

function readableBy(...actorNames: ActorName[]): Pick<AccessRow, 'get' | 'list'> {
  return { get: actorNames, list: actorNames };
}

function createFixedRow(path: string, ...readers: ActorName[]): AccessRow {
  return {
    name: path.split('/').at(-2) ?? path,
    getTarget: ({ customerId, driverId }) => ({ path, data: { userId: customerId, driverId } }),
    ...readableBy(...readers),
  };
}

const ORDER_READERS: ActorName[] = ['customer', 'assigned driver', 'staff'];
const ACTIVE_USERS: ActorName[] = [...ORDER_READERS, 'other customer', 'former driver', 'removed staff'];

const SERVER_ONLY_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'promoUses',
  'matchingStates',
  'offerLocks',
  'trackingLinks',
  'retainedAccounts',
  'accountErasures',
  'unlistedCollection',
];

export const ACCESS_TABLE: AccessRow[] = [
  {
    name: 'users',
    getTarget: ({ customerId }) => ({ path: `users/${customerId}`, data: { name: 'Mei Lin' } }),
    get: ['customer', 'staff'],
    list: ['staff'],
    update: ['customer'],
  },
  {
    name: 'savedAddresses',
    getTarget: ({ customerId }) => ({ path: `users/${customerId}/savedAddresses/home`, data: SAVED_ADDRESS }),
    ...readableBy('customer'),
    create: ['customer'],
    update: ['customer'],
    delete: ['customer'],
  },
  {
    name: 'notifications',
    getTarget: ({ customerId }) => ({ path: `users/${customerId}/notifications/id`, data: { type: 'picked_up' } }),
    ...readableBy('customer', 'staff'),
  },
  {
    name: 'drivers',
    getTarget: ({ driverId }) => ({ path: `drivers/${driverId}`, data: { userId: driverId, status: 'approved' } }),
    get: ['assigned driver', 'staff'],
    list: ['staff'],
  },
  ...['ledgerEntries', 'dailyEarnings'].map((name): AccessRow => ({
    name,
    getTarget: ({ driverId }) => ({ path: `drivers/${driverId}/${name}/id`, data: { amount: 100 } }),
    ...readableBy('assigned driver', 'staff'),
  })),
  {
    name: 'driverLocations',
    getTarget: ({ driverId, customerId }) => ({
      path: `driverLocations/${driverId}`,
      data: createPositionReport({ userId: driverId, activeCustomerId: customerId }),
      changes: createPositionReport(),
    }),
    get: ORDER_READERS,
    list: ['staff'],
    update: ['assigned driver'],
  },
  {
    name: 'offers',
    getTarget: ({ driverId }) => ({ path: `offers/${driverId}`, data: { driverId }, filterField: 'driverId' }),
    ...readableBy('assigned driver', 'staff'),
  },
  createFixedRow('markets/hong-kong', ...ACTIVE_USERS),
  createFixedRow('markets/singapore/vehicleTypes/van', ...ACTIVE_USERS),
  createFixedRow('markets/singapore/addOns/pet', ...ACTIVE_USERS),
  ...['orders', 'ratings'].flatMap((name) =>
    (['customerId', 'driverId'] as const).map((filterField): AccessRow => ({
      name: `${name} by ${filterField}`,
      getTarget: ({ orderId, customerId, driverId }) => ({
        path: `${name}/${orderId}`,
        data: { customerId, driverId },
        filterField,
      }),
      get: ORDER_READERS,
      list: [filterField === 'customerId' ? 'customer' : 'assigned driver', 'staff'],
    })),
  ),
  ...['stops', 'proofs', 'events'].map((name): AccessRow => ({
    name,
    getTarget: ({ orderId }) => ({ path: `orders/${orderId}/${name}/id`, data: { orderId } }),
    ...readableBy(...ORDER_READERS),
  })),
  {
    name: 'messages',
    getTarget: (parties) => ({
      path: `orders/${parties.orderId}/messages/message`,
      data: createMessage(parties),
      filterField: 'driverId',
    }),
    ...readableBy(...ORDER_READERS),
    create: ['customer'],
  },
  {
    name: 'images of an order',
    getTarget: ({ orderId, driverId, customerId }) => ({
      path: `images/${orderId}`,
      data: { ownerId: driverId, customerId },
      filterField: 'ownerId',
    }),
    get: ORDER_READERS,
  },
  {
    name: 'images of driver documents',
    getTarget: ({ driverId }) => ({ path: `images/${driverId}`, data: { ownerId: driverId, customerId: null } }),
    get: ['assigned driver', 'staff'],
  },
  ...['wallets', 'walletTransactions', 'supportRequests'].map((name): AccessRow => ({
    name,
    getTarget: ({ customerId }) => ({
      path: `${name}/${customerId}_SGD`,
      data: { userId: customerId },
      filterField: 'userId',
    }),
    ...readableBy('customer', 'staff'),
  })),
  ...['refusedActions', 'promos', 'accountSettlements', 'auditLog'].map((name) =>
    createFixedRow(`${name}/id`, 'staff'),
  ),
  ...SERVER_ONLY_COLLECTIONS.map((name) => createFixedRow(`${name}/customer`)),
];
