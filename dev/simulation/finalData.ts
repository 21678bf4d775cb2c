import type {
  DailyEarnings,
  Driver,
  DriverLedgerEntry,
  Offer,
  Order,
  OrderEvent,
  Promo,
  Proof,
  Stop,
  Wallet,
  WalletTransaction,
} from '@oriole/domain';
import type { Query } from 'firebase-admin/firestore';
import { listData, type ServerContext } from '../../functions/src/core';
import { getMatchingStates, getOfferLocks } from '../../functions/src/matching/matchingStore';

/** A document with the id of the document above its collection, or an empty string at the top level. */
type Owned<Data> = Data & { parentId: string };

/** The database after a run. Events and wallet transactions are in commit order. */
export interface FinalData {
  orders: Order[];
  stops: Stop[];
  proofs: Proof[];
  events: Owned<OrderEvent>[];
  offers: Offer[];
  imagePaths: Set<string>;
  drivers: Driver[];
  ledgerEntries: Owned<DriverLedgerEntry>[];
  dailyEarnings: Owned<DailyEarnings>[];
  wallets: Wallet[];
  walletTransactions: WalletTransaction[];
  promos: Promo[];
  /** The paths of matching states and offer locks, none of which should outlive the orders. */
  matchingPaths: string[];
}

/** The simulated clock gives all events of a tick one time, so their order comes from Firestore's commit times. */
async function readInCommitOrder<Data>(query: Query): Promise<Owned<Data>[]> {
  const { docs } = await query.get();
  return docs
    .toSorted((first, second) => first.createTime.valueOf().localeCompare(second.createTime.valueOf()))
    .map((document) => ({ ...(document.data() as Data), parentId: document.ref.parent.parent?.id ?? '' }));
}

async function listPaths(query: Query): Promise<string[]> {
  return (await query.select().get()).docs.map(({ ref }) => ref.path);
}

export async function readFinalData(context: ServerContext): Promise<FinalData> {
  const { firestore, collections } = context;
  return {
    orders: listData(await collections.orders.get()),
    stops: await readInCommitOrder<Stop>(firestore.collectionGroup('stops')),
    proofs: await readInCommitOrder<Proof>(firestore.collectionGroup('proofs')),
    events: await readInCommitOrder<OrderEvent>(firestore.collectionGroup('events')),
    offers: listData(await collections.offers.get()),
    imagePaths: new Set(await listPaths(collections.images)),
    drivers: listData(await collections.drivers.get()),
    ledgerEntries: await readInCommitOrder<DriverLedgerEntry>(firestore.collectionGroup('ledgerEntries')),
    dailyEarnings: await readInCommitOrder<DailyEarnings>(firestore.collectionGroup('dailyEarnings')),
    wallets: listData(await collections.wallets.get()),
    walletTransactions: await readInCommitOrder<WalletTransaction>(collections.walletTransactions),
    promos: listData(await collections.promos.get()),
    matchingPaths: [...(await listPaths(getMatchingStates(context))), ...(await listPaths(getOfferLocks(context)))],
  };
}
