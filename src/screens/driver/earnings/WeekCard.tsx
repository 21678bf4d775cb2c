import { sumAmounts, type DayKey } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientCard, IconButton, Skeleton, Text } from '@/components';
import type { EarningsDay, Week } from '@/features/earnings/earningsWeek';
import { useDriverContext } from '../DriverContext';
import { WeekChart } from './WeekChart';

interface WeekCardProps {
  week: Week;
  days: EarningsDay[];
  status: 'loading' | 'loaded' | 'unavailable';
  isCurrentWeek: boolean;
  selectedDayKey: DayKey | null;
  onSelectDay: (dayKey: DayKey) => void;
  onChangeWeek: (weekCount: -1 | 1) => void;
}

export function WeekCard({
  week,
  days,
  status,
  isCurrentWeek,
  selectedDayKey,
  onSelectDay,
  onChangeWeek,
}: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPattern } = useDriverContext().formatters;
  const total = sumAmounts(days.map(({ earning }) => earning));
  const range = [week.firstDayStart, week.lastDayStart]
    .map((time) => formatPattern(time, t('earnings.rangePattern')))
    .join(' – ');

  return (
    <GradientCard>
      <View className="flex-row items-center gap-2 px-5 pt-5">
        <View accessible className="flex-1 gap-0.5">
          <Text variant="bodySmall" weight="medium" tone="muted">
            {isCurrentWeek ? t('earnings.thisWeek', { range }) : range}
          </Text>
          {status !== 'loading' ? (
            <Text isTabular variant="display" weight="heavy" numberOfLines={1} adjustsFontSizeToFit>
              {status === 'loaded' ? formatAmount(total) : '–'}
            </Text>
          ) : (
            <Skeleton className="h-[38px] w-36" />
          )}
        </View>
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('earnings.previousWeek')}
          onPress={() => onChangeWeek(-1)}
        />
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('earnings.nextWeek')}
          isDisabled={isCurrentWeek}
          onPress={() => onChangeWeek(1)}
        />
      </View>
      <WeekChart
        days={days}
        isLoading={status === 'loading'}
        selectedDayKey={selectedDayKey}
        onSelectDay={onSelectDay}
      />
    </GradientCard>
  );
}
