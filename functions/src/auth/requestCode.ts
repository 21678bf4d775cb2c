import { randomInt } from 'node:crypto';
import {
  DomainError,
  MINUTE_MS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type CallableOutput,
  type Language,
} from '@oriole/domain';
import {
  getRetryAfterS,
  listData,
  logError,
  runInTransaction,
  type CallableRequest,
  type ServerContext,
} from '../core';
import { parseSignInPhone, throwIfUnsupportedPhone } from './signInPhone';
import { getSignInDeleteAt, getSignInStateReference, hashSignInCode, throwIfLocked } from './signInState';
import { consumeSmsQuotas } from './smsQuota';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Oriole code. It expires in ${LIFETIME_MINUTES} minutes. Never share it.`,
  'zh-Hant': (code) => `你的 Oriole 驗證碼是 ${code}，${LIFETIME_MINUTES} 分鐘內有效。請勿告知他人。`,
  'zh-Hans': (code) => `你的 Oriole 验证码是 ${code}，${LIFETIME_MINUTES} 分钟内有效。请勿告知他人。`,
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export async function requestCode(
  context: ServerContext,
  { input, ipAddress }: CallableRequest<'requestCode'>,
): Promise<CallableOutput<'requestCode'>> {
  const phone = parseSignInPhone(input.phone);
  throwIfUnsupportedPhone(phone, listData(await context.collections.markets.get()));
  const code = generateCode();
  const stateReference = getSignInStateReference(context, phone);

  await runInTransaction(context, async (context) => {
    const state = (await context.transaction.get(stateReference)).data();
    const now = context.clock.now();
    throwIfLocked(state, now);
    if (state && now < state.resendAt) {
      throw new DomainError('resend_too_soon', `the next code can be sent at ${state.resendAt}`, {
        retryAfterS: getRetryAfterS(state.resendAt, now),
      });
    }
    await consumeSmsQuotas(context, { phone, ipAddress });
    context.transaction.set(stateReference, {
      codeHash: hashSignInCode(context, phone, code),
      expiresAt: now + SIGN_IN_CODE_LIFETIME_MS,
      resendAt: now + SIGN_IN_RESEND_DELAY_MS,
      failureCount: state?.failureCount ?? 0,
      lockedUntil: null,
      deleteAt: getSignInDeleteAt(now),
    });
  });

  try {
    await context.smsSender.send({ phone, text: SMS_TEMPLATES[input.language](code) });
  } catch (error) {
    logError('Sign-in SMS failed', error);
    // The user may retry at once. The code stays valid, since a gateway that timed out may still deliver it.
    await stateReference.update({ resendAt: context.clock.now() });
    throw new DomainError('sms_unavailable', 'the SMS gateway did not accept the message');
  }
  return { phone, resendAfterS: SIGN_IN_RESEND_DELAY_MS / SECOND_MS };
}
