import { randomInt, randomUUID } from 'node:crypto';
import type { User } from '@oriole/domain';
import { createSignInToken } from '../../functions/src/auth/users';
import { readMarket } from '../../functions/src/core/marketCatalog';
import { creditWallet } from '../../functions/src/wallet/walletLedger';
import { getAdminContext } from '../stack/adminContext';
import { createHttpClient, exchangeCustomToken, type CallableClient } from '../stack/callableClient';
import { SAMPLE_MARKET } from './markets';

export interface SignedInUser extends User {
  /** For `signInWithCustomToken` in a client SDK. */
  customToken: string;
  idToken: string;
  /** Calls the Functions emulator as this user. */
  api: CallableClient;
}

export type UserOptions = Partial<Omit<User, 'id'>>;

/** A Singapore mobile number outside the range of the test logins. */
export function generatePhone(): string {
  return `+65${randomInt(91_000_000, 99_000_000)}`;
}

export async function signInUser(user: User): Promise<SignedInUser> {
  const customToken = await createSignInToken(getAdminContext(), user);
  const { idToken } = await exchangeCustomToken(customToken);
  return { ...user, customToken, idToken, api: createHttpClient(idToken) };
}

/** Creates a user as a first sign-in does, with no role unless `options` has one. */
export async function createUser(options: UserOptions = {}): Promise<SignedInUser> {
  const { collections, clock } = getAdminContext();
  const reference = collections.users.doc();
  const user: User = {
    id: reference.id,
    phone: generatePhone(),
    name: '',
    role: null,
    language: 'en',
    marketId: SAMPLE_MARKET.id,
    status: 'active',
    createdAt: clock.now(),
    ...options,
  };
  await reference.create(user);
  return signInUser(user);
}

/** Adds a succeeded card top-up, so that the balance equals the sum of the transactions. */
export async function fundWallet({ id, marketId }: Pick<User, 'id' | 'marketId'>, amount: number): Promise<void> {
  const context = getAdminContext();
  const { currency } = await readMarket(context, marketId);
  const posting = { id: randomUUID(), amount, order: null, createdAt: context.clock.now() };
  await context.firestore.runTransaction(async (transaction) =>
    creditWallet(
      { ...context, transaction },
      { userId: id, currency },
      { ...posting, type: 'topup', topUpMethod: 'card' },
    ),
  );
}

export async function createCustomer({
  balance = 0,
  ...options
}: UserOptions & { balance?: number } = {}): Promise<SignedInUser> {
  const customer = await createUser({ name: 'Mei Ling Tan', ...options, role: 'customer' });
  if (balance > 0) {
    await fundWallet(customer, balance);
  }
  return customer;
}

export function createStaff(options: UserOptions = {}): Promise<SignedInUser> {
  return createUser({ name: 'Priya Nair', ...options, role: 'staff' });
}
