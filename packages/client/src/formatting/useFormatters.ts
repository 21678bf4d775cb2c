import { resolveLanguage, type Language } from '@oriole/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../core';
import { createFormatters, type FormatMarket, type Formatters } from './formatters';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

export function useFormatters(market: FormatMarket): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const { connection } = useClient();
  return useMemo(
    () => createFormatters({ market, language, t, getNow: connection.getServerTime }),
    [market, language, t, connection],
  );
}
