import { useCallableQuery, useServerTime, type Loadable } from '@oriole/client/core';
import { getDayKey, isActiveState, MINUTE_MS, type OnlineDriver, type Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useStaffTranslate } from '../locales';
import { formatCount, formatMatchDuration, formatShare, NO_VALUE } from '../shared/figureFormats';
import { FigureStrip, type Figure } from '../shared/FigureStrip';
import { useScopedMarket } from '../shared/MarketScope';
import { filterBoardOrders } from './boardGroups';

function createFigure<Data>(
  label: string,
  { data, error }: Loadable<Data>,
  describe: (data: Data) => Omit<Figure, 'label'>,
): Figure {
  return data === undefined ? { label, value: error ? NO_VALUE : undefined } : { label, ...describe(data) };
}

export function BoardFigures({
  orders,
  drivers,
}: {
  orders: Loadable<Order[]>;
  drivers: Loadable<OnlineDriver[]>;
}): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const lastDayKey = getDayKey(useServerTime(MINUTE_MS), market.timeZone);
  const overview = useCallableQuery(
    'getDailyOverview',
    { marketId: market.id, lastDayKey, dayCount: 1 },
    { refetchInterval: MINUTE_MS },
  );
  const today = { data: overview.data?.days[0], error: overview.error, refetch: overview.refetch };

  const figures = [
    createFigure(t('staff:board.figures.active'), orders, (data) => ({
      value: formatCount(data.filter(({ state }) => isActiveState(state)).length),
      detail: t('staff:board.figures.matching', { number: filterBoardOrders(data, 'matching').length }),
    })),
    createFigure(t('staff:board.groups.attention'), orders, (data) => {
      const lateCount = data.filter(({ alerts }) => alerts.includes('late')).length;
      return {
        value: formatCount(filterBoardOrders(data, 'alerts').length),
        detail: lateCount > 0 ? t('staff:board.figures.late', { number: lateCount }) : undefined,
        isAlarming: true,
      };
    }),
    createFigure(t('staff:board.figures.online'), drivers, (data) => ({
      value: formatCount(data.length),
      detail: t('staff:board.figures.free', {
        number: formatCount(data.filter(({ isAvailable }) => isAvailable).length),
      }),
    })),
    createFigure(t('staff:overview.matchDuration'), today, ({ meanMatchDurationS }) => ({
      value: formatMatchDuration(meanMatchDurationS, t),
      detail: t('staff:board.figures.today'),
    })),
    createFigure(t('staff:overview.withinPromise'), today, ({ withinPromiseCount, immediateCompletedCount }) => ({
      value: formatShare(withinPromiseCount, immediateCompletedCount),
      detail: t('staff:board.figures.ofToday', { number: formatCount(immediateCompletedCount) }),
    })),
  ];

  return <FigureStrip figures={figures} className="border-b" />;
}
