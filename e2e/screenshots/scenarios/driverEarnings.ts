import { DAY_MS, getDayKey } from '@oriole/domain';
import { createDriver, getAdminContext, getServerTime } from '../../../test/harness';
import { createTwoDropoffBooking, startJob } from '../driver/driverFixtures';
import type { Scenario } from '../scenario';

/** Yesterday first. Two weeks' worth, so that the previous week is full on any weekday. */
const PAST_EARNINGS = [
  18_950, 12_100, 16_800, 14_250, 20_400, 9_600, 15_350, 17_200, 11_800, 13_400, 19_100, 8_750, 16_050,
];

export const scenarios: Scenario[] = [
  {
    name: 'driver-earnings',
    target: 'phone',
    async run(context) {
      const { page, t, market, places, openApp, capture, press } = context;
      const { driver } = await startJob(context, createTwoDropoffBooking(context), Infinity);
      await driver.api.setDriverOnline({ online: false });
      const days = getAdminContext().collections.driverDailyEarnings(driver.id);
      for (const [index, earning] of PAST_EARNINGS.entries()) {
        const dayKey = getDayKey(getServerTime() - (index + 1) * DAY_MS, market.timeZone);
        await days.doc(dayKey).set({ dayKey, earning, jobCount: Math.round(earning / 3000), distanceM: earning * 3 });
      }
      await openApp(driver);
      await press(t('earnings.title'), 'tab');
      await page.getByText(places.secondDropoff.title).waitFor();
      await capture('driver-earnings');
      await press(places.secondDropoff.title);
      await page.getByText(t('earnings.job.commission')).waitFor();
      await capture('driver-job-earnings');
      await press(t('common.back'));
      await press(t('earnings.previousWeek'));
      await capture('driver-earnings-previous-week');
      await press(t('earnings.balance.owedByYou'));
      await page.getByText(t('earnings.entries.cod_collected')).waitFor();
      await capture('driver-balance');
    },
  },
  {
    name: 'driver-earnings-states',
    target: 'phone',
    async run({ page, t, userOptions, openApp, capture, press, stallRequests, setOffline }) {
      await openApp(await createDriver(userOptions));
      await press(t('earnings.title'), 'tab');
      await page.getByText(t('earnings.emptyTitle')).waitFor();
      await capture('driver-earnings-empty');
      await press(t('earnings.balance.settled'));
      await page.getByText(t('earnings.balance.emptyTitle')).waitFor();
      await capture('driver-balance-empty');
      await press(t('common.back'));
      await stallRequests('firestore');
      await press(t('earnings.previousWeek'));
      await capture('driver-earnings-loading');
      await setOffline(true);
      await capture('driver-earnings-offline');
    },
  },
];
