import { getDayRange, type DailyOverview } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Section } from '../../components';
import { useStaffTranslate } from '../locales';
import { formatCount } from '../shared/figureFormats';
import { useScopedMarket } from '../shared/MarketScope';

/** More labels than this would overlap, so a longer period labels every second day. */
const MAX_LABEL_COUNT = 16;

const SERIES = [
  { state: 'completed', className: 'bg-brand', getCount: (day) => day.completedCount },
  {
    state: 'active',
    className: 'bg-foreground',
    getCount: (day) => day.orderCount - day.completedCount - day.cancelledCount - day.unmatchedCount,
  },
  { state: 'cancelled', className: 'bg-connector', getCount: (day) => day.cancelledCount },
  { state: 'unmatched', className: 'bg-error', getCount: (day) => day.unmatchedCount },
] as const satisfies { state: string; className: string; getCount: (day: DailyOverview) => number }[];

/** The table below it holds the same numbers for screen readers. */
export function OrdersChart({ days }: { days: readonly DailyOverview[] }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const maxCount = Math.max(1, ...days.map(({ orderCount }) => orderCount));
  const labelStep = Math.ceil(days.length / MAX_LABEL_COUNT);

  const legend = (
    <ul className="flex gap-4 text-caption text-secondary">
      {SERIES.map(({ state, className }) => (
        <li key={state} className="flex items-center gap-1.5">
          <span className={clsx('size-2.5 rounded-pill', className)} />
          {state === 'active' ? t('staff:board.groups.inProgress') : t(`catalog.orderStates.${state}`)}
        </li>
      ))}
    </ul>
  );

  return (
    <Section title={t('staff:overview.chart')} accessory={legend} className="rounded-card border p-5">
      <div aria-hidden className="flex text-center text-caption tabular-nums">
        {days.map((day, dayIndex) => (
          <div key={day.dayKey} className="min-w-0 flex-1">
            <div className="flex h-48 flex-col items-center justify-end border-b px-1 pt-6">
              <span className="mb-1 font-semibold">{formatCount(day.orderCount)}</span>
              <div
                className="flex w-full max-w-14 shrink-0 flex-col-reverse overflow-hidden rounded-t-plate"
                style={{ height: `${(100 * day.orderCount) / maxCount}%` }}
              >
                {SERIES.map(({ state, className, getCount }) => (
                  <span key={state} className={className} style={{ flexGrow: getCount(day) }} />
                ))}
              </div>
            </div>
            <p className="mt-2 flex justify-center whitespace-nowrap text-muted">
              {(days.length - 1 - dayIndex) % labelStep === 0 &&
                formatters.formatPattern(getDayRange(day.dayKey, market.timeZone).startAt, t('earnings.rangePattern'))}
            </p>
          </div>
        ))}
      </div>
    </Section>
  );
}
