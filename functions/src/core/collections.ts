import {
  collectionPaths,
  DomainError,
  type AccountSettlement,
  type AddOn,
  type AuditLogEntry,
  type DailyEarnings,
  type Driver,
  type DriverLedgerEntry,
  type DriverLocation,
  type ImageMetadata,
  type Market,
  type Message,
  type Offer,
  type Order,
  type OrderEvent,
  type Promo,
  type Proof,
  type Rating,
  type RefusedAction,
  type SavedAddress,
  type Stop,
  type SupportRequest,
  type User,
  type UserNotification,
  type VehicleType,
  type Wallet,
  type WalletTransaction,
} from '@oriole/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

export type Collection<Data extends DocumentData> = CollectionReference<Data, Data>;

/** A document that a TTL policy of firestore.indexes.json deletes some time after `deleteAt`. */
export type Expiring<Data> = Data & { deleteAt: Timestamp };

export type StoredDriverLocation = Omit<DriverLocation, 'lastSeenAt'> & { lastSeenAt?: Timestamp };
export type StoredMessage = Omit<Message, 'sentAt'> & { sentAt: Timestamp };
export type StoredImage = ImageMetadata & { bytes: Buffer };
export type StoredOffer = Offer & { deleteAt?: Timestamp };
export type StoredNotification = UserNotification & { deleteAt?: Timestamp };

interface DocumentTypes {
  users: User;
  savedAddresses: SavedAddress;
  notifications: StoredNotification;
  drivers: Driver;
  driverLedgerEntries: DriverLedgerEntry;
  driverDailyEarnings: DailyEarnings;
  driverLocations: StoredDriverLocation;
  markets: Market;
  vehicleTypes: VehicleType;
  addOns: AddOn;
  orders: Order;
  stops: Stop;
  proofs: Proof;
  orderEvents: OrderEvent;
  messages: StoredMessage;
  offers: StoredOffer;
  ratings: Rating;
  wallets: Wallet;
  walletTransactions: WalletTransaction;
  promos: Promo;
  images: StoredImage;
  supportRequests: SupportRequest;
  refusedActions: RefusedAction;
  accountSettlements: AccountSettlement;
  auditLog: AuditLogEntry;
}

/** A subcollection is a function of its parent's id, as in `collectionPaths`. */
export type Collections = {
  [Name in keyof DocumentTypes]: (typeof collectionPaths)[Name] extends string
    ? Collection<DocumentTypes[Name]>
    : (parentId: string) => Collection<DocumentTypes[Name]>;
};

/** Types a collection. Stored documents are not validated again: only the server and the rules admit them. */
export function getCollection<Data extends DocumentData>(firestore: Firestore, path: string): Collection<Data> {
  return firestore.collection(path) as Collection<Data>;
}

export function createCollections(firestore: Firestore): Collections {
  const entries = Object.entries(collectionPaths).map(([name, path]) => [
    name,
    typeof path === 'string' ? firestore.collection(path) : (parentId: string) => firestore.collection(path(parentId)),
  ]);
  return Object.fromEntries(entries) as Collections;
}

/** Returns the document's data, or refuses with `not_found`. */
export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (data === undefined) {
    throw new DomainError('not_found', `document ${snapshot.ref.path} does not exist`);
  }
  return data;
}

export function listData<Data>(snapshot: { docs: { data(): Data }[] }): Data[] {
  return snapshot.docs.map((document) => document.data());
}
