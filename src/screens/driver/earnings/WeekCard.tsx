import { formatAmountInput, sumAmounts, type DayKey } from '@oriole/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientCard, IconButton, Skeleton, Text, Touchable } from '@/components';
import type { EarningsDay, Week } from '@/features/earnings/earningsWeek';
import { useDriverContext } from '../DriverContext';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 4;
/** As a rounding unit, it leaves out the decimals that a bar has no room for. */
const WHOLE_CURRENCY_UNIT = 100;

interface DayBarProps {
  day: EarningsDay;
  maxEarning: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayBar({ day: { earning, startAt }, maxEarning, isSelected, onPress }: DayBarProps): ReactElement {
  const { formatAmount, formatDate, formatPattern } = useDriverContext().formatters;
  const barClass = isSelected ? 'bg-brand' : 'bg-dark-chart-bar';

  return (
    <Touchable
      aria-label={`${formatDate(startAt)}, ${formatAmount(earning)}`}
      disabled={earning === 0}
      onPress={onPress}
      className="flex-1 items-center justify-end"
    >
      {earning > 0 && (
        <Text
          isTabular
          variant="caption"
          weight="semibold"
          tone={isSelected ? 'brand' : 'muted'}
          numberOfLines={1}
          allowFontScaling={false}
          className="mb-1"
        >
          {formatAmountInput(earning, WHOLE_CURRENCY_UNIT)}
        </Text>
      )}
      <View
        className={clsx('w-[30px] rounded-lg', earning > 0 ? barClass : 'bg-dark-track')}
        style={{ height: Math.max(MIN_BAR_HEIGHT, (earning / maxEarning) * MAX_BAR_HEIGHT) }}
      />
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        tone={isSelected ? 'default' : 'muted'}
        maxFontSizeMultiplier={1.2}
        className="mt-2"
      >
        {formatPattern(startAt, 'EEE')}
      </Text>
    </Touchable>
  );
}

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
  const earnings = days.map(({ earning }) => earning);
  const total = sumAmounts(earnings);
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
      <View className={clsx('flex-row px-3 pb-5', total > 0 || status === 'loading' ? 'h-[196px]' : 'pt-4')}>
        {days.map((day) => (
          <DayBar
            key={day.dayKey}
            day={day}
            maxEarning={Math.max(1, ...earnings)}
            isSelected={day.dayKey === selectedDayKey}
            onPress={() => onSelectDay(day.dayKey)}
          />
        ))}
      </View>
    </GradientCard>
  );
}
