import { sumAmounts, type DailyEarnings } from '@oriole/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useDriverContext } from '../DriverContext';

export function WeekStatistics({ days }: { days: DailyEarnings[] }): ReactElement {
  const { t } = useTranslation();
  const { driver, formatters } = useDriverContext();
  const statistics = [
    { label: t('earnings.jobs'), value: String(sumAmounts(days.map(({ jobCount }) => jobCount))) },
    {
      label: t('earnings.distance'),
      value: formatters.formatDistance(sumAmounts(days.map(({ distanceM }) => distanceM))),
    },
    { label: t('jobs.profile.rating'), value: driver.rating?.toFixed(1) ?? '–' },
  ];

  return (
    <Card variant="tinted" isPadded={false} className="flex-row py-3">
      {statistics.map(({ label, value }, index) => (
        <View key={label} accessible className={clsx('flex-1 items-center', index > 0 && 'border-l border-secondary')}>
          <Text isTabular variant="heading" maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
