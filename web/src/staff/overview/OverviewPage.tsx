import { useCallableQuery, useServerTime } from '@oriole/client/core';
import { getDayKey, getDayRange, MINUTE_MS, type DailyOverview } from '@oriole/domain';
import type { ReactElement } from 'react';
import { QueryState, Skeleton, SkeletonGroup, Table, Tabs, type TableColumn } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { formatCount, formatMatchDuration, formatShare } from '../shared/figureFormats';
import { FigureStrip } from '../shared/FigureStrip';
import { useScopedMarket } from '../shared/MarketScope';
import { useTabParam } from '../shared/useUrlParam';
import { OrdersChart } from './OrdersChart';
import { sumDays, type OverviewTotals } from './sumDays';

const DAY_COUNTS = ['7', '14', '30'] as const;

function OverviewReport({ days }: { days: DailyOverview[] }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const totals = sumDays(days);
  const measures: { label: string; format: (figures: OverviewTotals) => string }[] = [
    { label: t('staff:pages.orders'), format: (figures) => formatCount(figures.orderCount) },
    {
      label: t('staff:overview.matchRate'),
      format: (figures) => formatShare(figures.matchedCount, figures.matchedCount + figures.unmatchedCount),
    },
    {
      label: t('staff:overview.matchDuration'),
      format: (figures) => formatMatchDuration(figures.meanMatchDurationS, t),
    },
    {
      label: t('staff:overview.withinPromise'),
      format: (figures) => formatShare(figures.withinPromiseCount, figures.immediateCompletedCount),
    },
    { label: t('staff:overview.grossRevenue'), format: (figures) => formatters.formatAmount(figures.grossRevenue) },
    { label: t('staff:overview.netRevenue'), format: (figures) => formatters.formatAmount(figures.netRevenue) },
  ];
  const stateColumns = (['completed', 'cancelled', 'unmatched'] as const).map((state) => ({
    label: t(`catalog.orderStates.${state}`),
    format: (figures: OverviewTotals) => formatCount(figures[`${state}Count`]),
  }));
  const columns: TableColumn<DailyOverview>[] = [
    {
      header: t('common.date'),
      className: 'whitespace-nowrap font-semibold',
      renderCell: ({ dayKey }) => formatters.formatDay(getDayRange(dayKey, market.timeZone).startAt),
    },
    ...measures
      .toSpliced(1, 0, ...stateColumns)
      .map(({ label, format }) => ({ header: label, isNumeric: true, className: '!pl-2', renderCell: format })),
  ];

  return (
    <div className="space-y-4">
      <FigureStrip
        figures={measures.map(({ label, format }) => ({ label, value: format(totals) }))}
        className="rounded-card border"
      />
      <OrdersChart days={days} />
      <Table
        label={t('staff:overview.table')}
        columns={columns}
        rows={days.toReversed()}
        getRowKey={({ dayKey }) => dayKey}
      />
      <p className="text-caption text-muted">{t('staff:overview.method')}</p>
    </div>
  );
}

export function OverviewPage(): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const [dayCount, selectDayCount] = useTabParam(DAY_COUNTS);
  const lastDayKey = getDayKey(useServerTime(MINUTE_MS), market.timeZone);
  const overview = useCallableQuery('getDailyOverview', {
    marketId: market.id,
    lastDayKey,
    dayCount: Number(dayCount),
  });
  const options = DAY_COUNTS.map((value) => ({ value, label: t('staff:overview.lastDays', { number: value }) }));

  const skeleton = (
    <SkeletonGroup className="space-y-4">
      <Skeleton className="h-[4.5rem]" />
      <Skeleton className="h-72" />
      <Skeleton className="h-72" />
    </SkeletonGroup>
  );

  return (
    <ConsolePage title={t('staff:pages.overview')}>
      <Tabs
        label={t('staff:overview.period')}
        options={options}
        value={dayCount}
        onChange={selectDayCount}
        panelClassName="mt-4"
      >
        <QueryState query={overview} skeleton={skeleton}>
          {({ days }) => <OverviewReport days={days} />}
        </QueryState>
      </Tabs>
    </ConsolePage>
  );
}
