import { randomUUID, timingSafeEqual } from 'node:crypto';
import {
  DomainError,
  SIGN_IN_LOCKOUT_MS,
  SIGN_IN_MAX_ATTEMPTS,
  type CallableOutput,
  type EpochMs,
  type Language,
  type User,
} from '@oriole/domain';
import {
  hashWithSecret,
  listData,
  runInTransaction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { parseSignInPhone, selectFirstMarketId } from './signInPhone';
import {
  createLockoutError,
  getSignInStateReference,
  hashSignInCode,
  throwIfLocked,
  type SignInState,
} from './signInState';
import { createSignInToken, queryActiveUserByPhone } from './users';

function isCodeValid({ codeHash, expiresAt }: SignInState, typedCodeHash: string, now: EpochMs): boolean {
  return codeHash !== null && now < expiresAt && timingSafeEqual(Buffer.from(codeHash), Buffer.from(typedCodeHash));
}

function isUsedByAnotherRequest(state: SignInState, requestIdHash: string | null): boolean {
  return state.requestIdHash !== undefined && state.requestIdHash !== requestIdHash;
}

function countFailure(state: SignInState, now: EpochMs): { changes: Partial<SignInState>; refusal: DomainError } {
  const failureCount = state.failureCount + 1;
  const attemptsLeft = SIGN_IN_MAX_ATTEMPTS - failureCount;
  if (attemptsLeft > 0) {
    const refusal = new DomainError('invalid_code', 'code is wrong or expired', { attemptsLeft });
    return { changes: { failureCount }, refusal };
  }
  const lockedUntil = now + SIGN_IN_LOCKOUT_MS;
  return { changes: { codeHash: null, failureCount: 0, lockedUntil }, refusal: createLockoutError(lockedUntil, now) };
}

async function findOrCreateUser(
  context: TransactionContext,
  { phone, language }: { phone: string; language: Language },
): Promise<User> {
  const [existingUser] = listData(await context.transaction.get(queryActiveUserByPhone(context, phone)));
  if (existingUser) {
    return existingUser;
  }
  const reference = context.collections.users.doc(randomUUID());
  const user: User = {
    id: reference.id,
    phone,
    name: '',
    role: null,
    language,
    marketId: selectFirstMarketId(phone, listData(await context.collections.markets.get())),
    status: 'active',
    createdAt: context.clock.now(),
  };
  context.transaction.create(reference, user);
  return user;
}

export async function verifyCode(
  context: ServerContext,
  { input }: CallableRequest<'verifyCode'>,
): Promise<CallableOutput<'verifyCode'>> {
  const phone = parseSignInPhone(input.phone);
  const stateReference = getSignInStateReference(context, phone);
  const requestIdHash = input.requestId ? hashWithSecret(context, `request:${input.requestId}`) : null;

  // A failure is returned, not thrown, so that the transaction commits its count.
  const result = await runInTransaction(context, async (context) => {
    const { transaction } = context;
    const state = (await transaction.get(stateReference)).data();
    const now = context.clock.now();
    throwIfLocked(state, now);
    if (!state || isUsedByAnotherRequest(state, requestIdHash)) {
      throw new DomainError('invalid_code', 'no code is pending for this phone');
    }
    if (!isCodeValid(state, hashSignInCode(context, phone, input.code), now)) {
      const { changes, refusal } = countFailure(state, now);
      transaction.update(stateReference, changes);
      return refusal;
    }
    const user = await findOrCreateUser(context, { phone, language: input.language });
    if (requestIdHash === null) {
      transaction.delete(stateReference);
    } else {
      // The response may be lost, so the code stays valid for a retry of this request.
      transaction.update(stateReference, { requestIdHash, failureCount: 0, resendAt: now });
    }
    return user;
  });

  if (result instanceof DomainError) {
    throw result;
  }
  return { token: await createSignInToken(context, result) };
}
