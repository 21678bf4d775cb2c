import {
  isTransientError,
  SECOND_MS,
  SIGN_IN_LOCKOUT_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type DomainError,
  type EpochMs,
} from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { awaitRequest, useClient, useServerTime } from '../core';
import { useErrorMessage, useLanguage } from '../formatting';
import { useRequestCode, type SentCode } from './useRequestCode';

export interface CodeEntry {
  /** `onRefused` runs when the server rejects the code, so that the input can be cleared. */
  verifyCode: (code: string, onRefused?: () => void) => void;
  isVerifying: boolean;
  /** The last attempt failed without an answer, so the same code can be sent again. */
  canRetry: boolean;
  errorMessage: string | null;
  resendCode: (onSent?: () => void) => void;
  isResending: boolean;
  resendRemainingMs: number;
  /** Above 0 while too many wrong codes lock the number. */
  lockRemainingMs: number;
}

/** `now` lags by up to a second, which would start a countdown above its `durationMs`. */
function getRemainingMs(endAt: EpochMs, now: EpochMs, durationMs: number): number {
  return Math.min(durationMs, Math.max(0, endAt - now));
}

/** The second step of sign-in. On success the session changes, and the app leaves the sign-in screens. */
export function useCodeEntry({ phone, resendAt }: SentCode): CodeEntry {
  const { t } = useTranslation();
  const { auth, callFunction, connection, createId } = useClient();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const now = useServerTime();
  const [nextResendAt, setNextResendAt] = useState(resendAt);
  const [lockedUntil, setLockedUntil] = useState<EpochMs>(0);
  // A used code is accepted again with the same requestId, so a retry after a lost response succeeds.
  const [requestId] = useState(createId);
  const resend = useRequestCode();

  function recordLockout({ code, details }: DomainError): void {
    if (code === 'sign_in_locked') {
      setLockedUntil(connection.getServerTime() + (details.retryAfterS ?? 0) * SECOND_MS);
    }
  }

  const verification = useMutation<unknown, DomainError, string>({
    mutationFn: async (code) => {
      const { token } = await callFunction('verifyCode', { phone, code, language, requestId });
      return awaitRequest(signInWithCustomToken(auth, token));
    },
    onError: recordLockout,
  });

  function describeError(error: DomainError | null): string | null {
    if (error === null || error.code === 'sign_in_locked') {
      return null;
    }
    const { attemptsLeft } = error.details;
    return attemptsLeft === undefined
      ? getErrorMessage(error)
      : t('auth.code.errorWithAttempts', { message: getErrorMessage(error), count: attemptsLeft });
  }

  return {
    verifyCode: (code, onRefused) => {
      resend.reset();
      verification.mutate(code, { onError: (error) => !isTransientError(error) && onRefused?.() });
    },
    isVerifying: verification.isPending || verification.isSuccess,
    canRetry: verification.isError && isTransientError(verification.error),
    errorMessage: describeError(verification.error ?? resend.error),
    resendCode: (onSent) => {
      verification.reset();
      resend.mutate(
        { phoneText: phone },
        {
          onSuccess: (sentCode) => {
            setNextResendAt(sentCode.resendAt);
            onSent?.();
          },
          onError: recordLockout,
        },
      );
    },
    isResending: resend.isPending,
    resendRemainingMs: getRemainingMs(nextResendAt, now, SIGN_IN_RESEND_DELAY_MS),
    lockRemainingMs: getRemainingMs(lockedUntil, now, SIGN_IN_LOCKOUT_MS),
  };
}
