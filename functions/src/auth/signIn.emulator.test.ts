import { randomUUID } from 'node:crypto';
import {
  createMarketCatalog,
  HOUR_MS,
  LAUNCH_MARKETS,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCKOUT_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type DomainError,
} from '@oriole/domain';
import { decodeTokenClaims, exchangeCustomToken } from '../../../dev/stack/callableClient';
import {
  advanceClock,
  createCustomer,
  createHttpClient,
  getAdminContext,
  getServerTime,
  listData,
  listSmsMessages,
  readSignInCode,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createInProcessClient, createTestServerContext } from '../../../test/harness/inProcess';
import { publishMarket } from '../core/publishMarket';
import { SMS_QUOTAS } from './smsQuota';

setUpEmulatorTests();

const phone = '+6591234567';
const api = createHttpClient(null);
const { collections, firestore } = getAdminContext();

async function sendCode(typedPhone = phone) {
  return readSignInCode((await api.requestCode({ phone: typedPhone })).phone);
}

async function signIn(typedPhone = phone) {
  const { token } = await api.verifyCode({ phone: typedPhone, code: await sendCode(typedPhone) });
  return exchangeCustomToken(token);
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function enterWrongCode(code: string, attemptCount: number) {
  const errors: DomainError[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await api.verifyCode({ phone, code: getWrongCode(code) }).catch((error) => errors.push(error));
  }
  return errors;
}

function advanceToNextHour() {
  return advanceClock(HOUR_MS - (getServerTime() % HOUR_MS));
}

describe('requestCode', () => {
  test('sends a six-digit code in the requested language', async () => {
    await api.requestCode({ phone, language: 'zh-Hant' });

    expect(await listSmsMessages(phone)).toMatchObject([{ text: expect.stringMatching(/驗證碼是 \d{6}/) }]);
  });

  test('stores neither the code nor the number', async () => {
    const code = await sendCode();

    const [state] = (await firestore.collection('signInCodes').get()).docs;
    const storedTexts = [state.id, ...Object.values(state.data()).filter((value) => typeof value === 'string')];
    expect(storedTexts).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/), expect.stringMatching(/^[0-9a-f]{64}$/)]);
    expect(Object.values(state.data())).not.toContain(Number(code));
  });

  test.each([
    ['too few digits', '+65 9123', 'invalid_phone'],
    ['no calling code', '9123 4567', 'invalid_phone'],
    ['a landline', '+65 6123 4567', 'unsupported_phone'],
    ['a calling code of no market', '+44 7400 123456', 'unsupported_phone'],
  ])('refuses a number with %s', async (_name, typedPhone, code) => {
    await expect(api.requestCode({ phone: typedPhone })).rejects.toMatchObject({ code });
  });

  test('refuses a resend within 30 s', async () => {
    await sendCode();

    await expect(api.requestCode({ phone })).rejects.toMatchObject({
      code: 'resend_too_soon',
      details: { retryAfterS: expect.any(Number) },
    });
  });

  test('allows an immediate retry after the SMS gateway failed', async () => {
    const smsSender = { send: () => Promise.reject(new Error('SMS gateway returned status 503')) };
    const failingApi = createInProcessClient(null, createTestServerContext({ smsSender }));

    await expect(failingApi.requestCode({ phone })).rejects.toMatchObject({ code: 'sms_unavailable' });
    await expect(api.requestCode({ phone })).resolves.toMatchObject({ phone });
  });

  test('limits the codes to one number per hour', async () => {
    await advanceToNextHour();
    for (let codeCount = 0; codeCount < SMS_QUOTAS.phone.limit; codeCount += 1) {
      await api.requestCode({ phone });
      await advanceClock(SIGN_IN_RESEND_DELAY_MS);
    }

    await expect(api.requestCode({ phone })).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test.each([
    ['from one IP address', SMS_QUOTAS.ipAddress.limit, '127.0.0.1'],
    ['in total', SMS_QUOTAS.total.limit, '127.0.0.2'],
  ])('limits the codes %s', async (_name, count, nextIpAddress) => {
    const context = createTestServerContext();
    await advanceToNextHour();
    await createInProcessClient(null, context, '127.0.0.1').requestCode({ phone });
    const counters = await firestore.collection('rateLimits').get();
    await Promise.all(counters.docs.map(({ ref }) => ref.update({ count })));

    const request = createInProcessClient(null, context, nextIpAddress).requestCode({ phone: '+6591230000' });

    await expect(request).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('verifyCode', () => {
  test('gives a new user a token with no role', async () => {
    const { userId, idToken } = await signIn();

    expect(decodeTokenClaims(idToken)).not.toHaveProperty('role');
    expect(listData(await collections.users.get())).toMatchObject([{ id: userId, phone, role: null }]);
  });

  test('gives a returning user a token with their role', async () => {
    const customer = await createCustomer({ phone });

    const { idToken } = await signIn();

    expect(decodeTokenClaims(idToken)).toMatchObject({ user_id: customer.id, role: 'customer' });
  });

  test('gives one account to every way of typing a number', async () => {
    for (const typedPhone of ['+886 0912 345 678', '+886 0912-345-678', '＋８８６　９１２３４５６７８']) {
      await signIn(typedPhone);
    }

    expect(listData(await collections.users.get())).toMatchObject([{ phone: '+886912345678' }]);
  });

  test('accepts a code typed in full-width digits with a space', async () => {
    const code = await sendCode();
    const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]);

    const verification = api.verifyCode({ phone, code: `${fullWidthCode.slice(0, 3)} ${fullWidthCode.slice(3)}` });

    await expect(verification).resolves.toHaveProperty('token');
  });

  test.each([
    ['+6591234567', 'singapore'],
    ['+85291234567', 'hong-kong'],
    ['+886912345678', 'taipei'],
  ])('starts %s in the market %s', async (typedPhone, marketId) => {
    for (const definition of LAUNCH_MARKETS) {
      await publishMarket(getAdminContext(), createMarketCatalog(definition, [0, 0, 1, 1]));
    }

    await signIn(typedPhone);

    expect(listData(await collections.users.get())).toMatchObject([{ marketId }]);
  });

  test('accepts a code once', async () => {
    const code = await sendCode();
    await api.verifyCode({ phone, code });

    await expect(api.verifyCode({ phone, code })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('refuses a code after 5 minutes', async () => {
    const code = await sendCode();
    await advanceClock(SIGN_IN_CODE_LIFETIME_MS);

    await expect(api.verifyCode({ phone, code })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('counts down the attempts, and locks at the fifth failure', async () => {
    const errors = await enterWrongCode(await sendCode(), 5);

    expect(errors.map(({ code, details }) => details.attemptsLeft ?? code)).toEqual([4, 3, 2, 1, 'sign_in_locked']);
  });

  test('refuses the correct code and a new code during a lockout', async () => {
    const code = await sendCode();
    await enterWrongCode(code, 5);

    await expect(api.verifyCode({ phone, code })).rejects.toMatchObject({ code: 'sign_in_locked' });
    await expect(api.requestCode({ phone })).rejects.toMatchObject({ code: 'sign_in_locked' });
  });

  test('ends a lockout after 15 minutes', async () => {
    await enterWrongCode(await sendCode(), 5);
    await advanceClock(SIGN_IN_LOCKOUT_MS);

    await expect(signIn()).resolves.toHaveProperty('userId');
  });

  test('keeps the attempt count across a resend', async () => {
    await enterWrongCode(await sendCode(), 4);
    await advanceClock(SIGN_IN_RESEND_DELAY_MS);

    expect(await enterWrongCode(await sendCode(), 1)).toMatchObject([{ code: 'sign_in_locked' }]);
  });

  test('checks at most 5 of 20 wrong codes that are sent at once', async () => {
    const code = getWrongCode(await sendCode());
    const concurrentApi = createInProcessClient(null);

    const errors = await Promise.all(
      Array.from({ length: 20 }, () => concurrentApi.verifyCode({ phone, code }).catch((error) => error)),
    );

    // The fifth check is the one that locks.
    const checkedErrors = errors.filter((error) => error.code === 'invalid_code');
    expect(checkedErrors.map(({ details }) => details.attemptsLeft).sort()).toEqual([1, 2, 3, 4]);
    await expect(api.verifyCode({ phone, code })).rejects.toMatchObject({ code: 'sign_in_locked' });
  }, 120_000);
});

describe('a code that was used with a requestId', () => {
  const requestId = randomUUID();
  let code: string;
  let firstToken: string;

  beforeEach(async () => {
    code = await sendCode();
    firstToken = (await api.verifyCode({ phone, code, requestId })).token;
  });

  test('signs the same user in when that request is repeated', async () => {
    const { token } = await api.verifyCode({ phone, code, requestId });

    expect(decodeTokenClaims(token).uid).toBe((await exchangeCustomToken(firstToken)).userId);
  });

  test.each([
    ['another requestId', { requestId: randomUUID() }],
    ['no requestId', {}],
  ])('is refused with %s', async (_name, request) => {
    await expect(api.verifyCode({ phone, code, ...request })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('is still checked when that request is repeated', async () => {
    const retry = api.verifyCode({ phone, code: getWrongCode(code), requestId });

    await expect(retry).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('still expires after 5 minutes', async () => {
    await advanceClock(SIGN_IN_CODE_LIFETIME_MS);

    await expect(api.verifyCode({ phone, code, requestId })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('does not delay the next sign-in', async () => {
    await expect(signIn()).resolves.toHaveProperty('userId');
  });
});
