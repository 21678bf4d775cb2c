import { isErrorCode, type Market, type Refusal } from '@oriole/domain';
import { useTranslation } from 'react-i18next';
import { toDomainError, useClient } from '../core';
import { useCurrentMarket } from '../markets';
import { createFormatters } from './formatters';
import { useLanguage } from './useFormatters';

function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'code' in value && isErrorCode(value.code);
}

/**
 * Returns a function that explains an error or a `Refusal` to the user.
 * Amounts and times in the message use `market`, which defaults to the user's city.
 */
export function useErrorMessage(market?: Market): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { connection } = useClient();
  const currentMarket = useCurrentMarket().data;

  return (error) => {
    const { code, details = {} } = isRefusal(error) ? error : toDomainError(error);
    const errorMarket = market ?? currentMarket;
    const formatters =
      errorMarket && createFormatters({ market: errorMarket, language, t, getNow: connection.getServerTime });
    return t(`errors.${code}`, {
      limit: formatters?.formatAmount(details.limit ?? 0),
      total: formatters?.formatAmount(details.total ?? 0),
      minTopUp: errorMarket && formatters?.formatAmount(errorMarket.minTopUp),
      maxTopUp: errorMarket && formatters?.formatAmount(errorMarket.maxTopUp),
      earliestTime: formatters?.formatDayAndTime(details.earliestAt ?? 0),
      seconds: details.retryAfterS,
      minutes: Math.ceil((details.retryAfterS ?? 0) / 60),
    });
  };
}
