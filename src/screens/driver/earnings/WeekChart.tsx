import { formatAmountInput, type DayKey } from '@oriole/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, Text, Touchable } from '@/components';
import type { EarningsDay } from '@/features/earnings/earningsWeek';
import { useDriverContext } from '../DriverContext';
import { useIsShortWindow } from '../shared/useIsShortWindow';

const MAX_BAR_HEIGHT = 120;
const SHORT_WINDOW_MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
/** The amount above a bar and the weekday below it. */
const LABELS_HEIGHT = 56;
/** As a rounding unit, it leaves out the decimals that a bar has no room for. */
const WHOLE_CURRENCY_UNIT = 100;

interface DayBarProps {
  day: EarningsDay;
  barHeight: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayBar({ day: { earning, startAt }, barHeight, isSelected, onPress }: DayBarProps): ReactElement {
  const { formatAmount, formatDate, formatPattern } = useDriverContext().formatters;
  const barClass = isSelected ? 'bg-brand' : 'bg-dark-chart-bar';

  return (
    <Touchable
      aria-label={`${formatDate(startAt)}, ${formatAmount(earning)}`}
      aria-selected={isSelected}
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
        style={{ height: Math.max(MIN_BAR_HEIGHT, barHeight) }}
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

interface WeekChartProps {
  days: EarningsDay[];
  isLoading: boolean;
  selectedDayKey: DayKey | null;
  onSelectDay: (dayKey: DayKey) => void;
}

export function WeekChart({ days, isLoading, selectedDayKey, onSelectDay }: WeekChartProps): ReactElement {
  const maxBarHeight = useIsShortWindow() ? SHORT_WINDOW_MAX_BAR_HEIGHT : MAX_BAR_HEIGHT;
  const chartStyle = { height: maxBarHeight + LABELS_HEIGHT };
  const maxEarning = Math.max(...days.map(({ earning }) => earning));

  if (isLoading) {
    return (
      <View className="mx-3 mb-4 flex-row justify-around pb-2 pt-6" style={chartStyle}>
        {days.map(({ dayKey }) => (
          <Skeleton key={dayKey} className="w-[30px]" />
        ))}
      </View>
    );
  }
  return (
    <View className="mx-3 mb-4 flex-row pt-2" style={maxEarning > 0 ? chartStyle : undefined}>
      {days.map((day) => (
        <DayBar
          key={day.dayKey}
          day={day}
          barHeight={maxEarning > 0 ? (day.earning / maxEarning) * maxBarHeight : 0}
          isSelected={day.dayKey === selectedDayKey}
          onPress={() => onSelectDay(day.dayKey)}
        />
      ))}
    </View>
  );
}
