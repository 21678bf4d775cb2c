import { useServerTime } from '@oriole/client/core';
import { useDailyEarnings } from '@oriole/client/driver';
import { getDayKey, MINUTE_MS, type DayKey } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, QueryState, Screen, SkeletonList } from '@/components';
import { getWeek, listEarningsDays } from '@/features/earnings/earningsWeek';
import { useDriverContext } from '../DriverContext';
import { BalanceRow } from './BalanceRow';
import { DaySection } from './DaySection';
import { WeekCard } from './WeekCard';
import { WeekStatistics } from './WeekStatistics';

const STATE_ARTWORK_WIDTH = 120;

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const { driver, market } = useDriverContext();
  const { timeZone } = market;
  const now = useServerTime(MINUTE_MS);
  const [weekOffset, setWeekOffset] = useState(0);
  // Undefined follows today, and null is no day.
  const [chosenDayKey, setChosenDayKey] = useState<DayKey | null>();
  const selectedDayKey = chosenDayKey === undefined ? getDayKey(now, timeZone) : chosenDayKey;

  const week = getWeek(now, weekOffset, timeZone);
  const earningsQuery = useDailyEarnings(
    driver.userId,
    getDayKey(week.firstDayStart, timeZone),
    getDayKey(week.lastDayStart, timeZone),
  );
  const days = listEarningsDays(week, earningsQuery.data ?? [], timeZone);
  const workedDays = days.filter(({ jobCount, earning }) => jobCount > 0 || earning > 0).reverse();
  const pendingStatus = earningsQuery.error ? 'unavailable' : 'loading';

  return (
    <Screen title={t('earnings.title')} contentClassName="gap-3">
      <WeekCard
        week={week}
        days={days}
        status={earningsQuery.data ? 'loaded' : pendingStatus}
        isCurrentWeek={weekOffset === 0}
        selectedDayKey={selectedDayKey}
        onSelectDay={setChosenDayKey}
        onChangeWeek={(weekCount) => setWeekOffset(weekOffset + weekCount)}
      />
      {workedDays.length > 0 && <WeekStatistics days={days} />}
      <BalanceRow />
      <QueryState query={earningsQuery} artworkWidth={STATE_ARTWORK_WIDTH} skeleton={<SkeletonList rowCount={3} />}>
        {() =>
          workedDays.length === 0 ? (
            <EmptyState
              artwork="emptyWallet"
              artworkWidth={STATE_ARTWORK_WIDTH}
              title={t('earnings.emptyTitle')}
              message={t('earnings.emptyMessage')}
            />
          ) : (
            <View>
              {workedDays.map((day) => (
                <DaySection
                  key={day.dayKey}
                  day={day}
                  isExpanded={day.dayKey === selectedDayKey}
                  onExpandedChange={(isExpanded) => setChosenDayKey(isExpanded ? day.dayKey : null)}
                />
              ))}
            </View>
          )
        }
      </QueryState>
    </Screen>
  );
}
