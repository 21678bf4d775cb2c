import { useServerTime } from '@oriole/client/core';
import { useDailyEarnings } from '@oriole/client/driver';
import { getDayKey, MINUTE_MS } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPill, Text } from '@/components';
import { useDriverContext } from '../DriverContext';

export function TodayPill({ onPress }: { onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { driver, market, formatters } = useDriverContext();
  const todayKey = getDayKey(useServerTime(MINUTE_MS), market.timeZone);
  const days = useDailyEarnings(driver.userId, todayKey, todayKey).data;

  if (!days) {
    return null;
  }
  const amount = formatters.formatAmount(days[0]?.earning ?? 0);
  return (
    <MapPill accessibilityLabel={t('earnings.todayLabel', { amount })} onPress={onPress}>
      <Text variant="bodySmall" weight="medium" tone="muted" maxFontSizeMultiplier={1.2}>
        {t('catalog.days.today')}
      </Text>
      <Text isTabular weight="bold" maxFontSizeMultiplier={1.2}>
        {amount}
      </Text>
    </MapPill>
  );
}
