import {
  DomainError,
  findPromoRefusal,
  getPromoId,
  promoCodeSchema,
  throwIfRefused,
  type CallableOutput,
  type Promo,
} from '@oriole/domain';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { getCollection, hashPhone, type CallableRequest, type ServerContext, type TransactionContext } from '../core';

/** `promoUses/{promoId}_{phoneHash}`. The hash makes the count survive account deletion and a new registration. */
interface PromoUses {
  useCount: number;
}

export interface PromoUser {
  marketId: string;
  code: string;
  phone: string;
}

function getPromoUsesReference(
  context: ServerContext,
  { marketId, code, phone }: PromoUser,
): DocumentReference<PromoUses> {
  const promoUsesId = `${getPromoId(marketId, code)}_${hashPhone(context, phone)}`;
  return getCollection<PromoUses>(context.firestore, 'promoUses').doc(promoUsesId);
}

/** Returns the promo when this phone number may use it now, and refuses with the reason otherwise. */
export async function readUsablePromo(
  context: ServerContext,
  promoUser: PromoUser,
  transaction?: Transaction,
): Promise<Promo> {
  const { marketId, code } = promoUser;
  // A typed code can hold any character, and becomes part of a document path.
  if (!promoCodeSchema.safeParse(code).success) {
    throw new DomainError('promo_not_found', 'code does not have the form of a promo code');
  }
  const promoReference = context.collections.promos.doc(getPromoId(marketId, code));
  const usesReference = getPromoUsesReference(context, promoUser);
  const [promoSnapshot, usesSnapshot] = await Promise.all([
    transaction?.get(promoReference) ?? promoReference.get(),
    transaction?.get(usesReference) ?? usesReference.get(),
  ]);
  const promo = promoSnapshot.data();
  if (!promo) {
    throw new DomainError('promo_not_found', `promo ${code} does not exist in market ${marketId}`);
  }
  throwIfRefused(findPromoRefusal(promo, usesSnapshot.data()?.useCount ?? 0, context.clock.now()));
  return promo;
}

function addPromoUses(context: TransactionContext, promoUser: PromoUser, useCount: 1 | -1): void {
  const { transaction, collections } = context;
  transaction.update(collections.promos.doc(getPromoId(promoUser.marketId, promoUser.code)), {
    usesLeft: FieldValue.increment(-useCount),
    useCount: FieldValue.increment(useCount),
  });
  const usesReference = getPromoUsesReference(context, promoUser);
  transaction.set(usesReference, { useCount: FieldValue.increment(useCount) }, { merge: true });
}

/** Requires `readUsablePromo` in the same transaction. */
export function reservePromoUse(context: TransactionContext, promoUser: PromoUser): void {
  addPromoUses(context, promoUser, 1);
}

export function restorePromoUse(context: TransactionContext, promoUser: PromoUser): void {
  addPromoUses(context, promoUser, -1);
}

export async function checkPromo(
  context: ServerContext,
  { input, user }: CallableRequest<'checkPromo'>,
): Promise<CallableOutput<'checkPromo'>> {
  const { code, percentOff, amountOff, maxDiscount } = await readUsablePromo(context, { ...input, phone: user.phone });
  return { code, percentOff, amountOff, maxDiscount };
}
