import { DomainError, normalizePhone, SECOND_MS, type CountryCode, type EpochMs } from '@oriole/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useClient } from '../core';
import { useLanguage } from '../formatting';

export interface TypedPhone {
  phoneText: string;
  /** Needed unless `phoneText` starts with a calling code. */
  countryCode?: CountryCode;
}

export interface SentCode {
  /** E.164 */
  phone: string;
  /** In server time. */
  resendAt: EpochMs;
}

export function useRequestCode(): UseMutationResult<SentCode, DomainError, TypedPhone> {
  const { callFunction, connection } = useClient();
  const language = useLanguage();

  /** Returns the seconds until the next code can be requested. */
  async function requestCode(phone: string): Promise<number> {
    try {
      return (await callFunction('requestCode', { phone, language })).resendAfterS;
    } catch (error) {
      // The previous code is still valid, as after going back or after a lost response, so the user can enter it.
      if (error instanceof DomainError && error.code === 'resend_too_soon') {
        return error.details.retryAfterS ?? 0;
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: async ({ phoneText, countryCode }) => {
      const phone = normalizePhone(phoneText, countryCode);
      if (phone === null) {
        throw new DomainError('invalid_phone', 'phoneText is not a valid number');
      }
      const resendAfterS = await requestCode(phone);
      return { phone, resendAt: connection.getServerTime() + resendAfterS * SECOND_MS };
    },
  });
}
