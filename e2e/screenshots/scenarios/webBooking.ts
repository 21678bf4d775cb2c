import type { Place } from '@oriole/domain';
import { openWebApp } from '../../web/support/openWebApp';
import type { Scenario, ScenarioContext } from '../scenario';
import { createWebCustomer, getWebText, searchStop } from '../webFixtures';

async function addStop(context: ScenarioContext, place: Place, contactName: string, unit: string): Promise<void> {
  const { page, t, press } = context;
  await searchStop(context, place);
  await page.getByLabel(t('booking.stop.contactName')).fill(contactName);
  await page.getByLabel(t('booking.stop.contactPhone')).fill('9123 4567');
  await page.getByLabel(t('booking.stop.unit')).fill(unit);
  await press(t('booking.stop.save'));
}

async function captureRouteStep(context: ScenarioContext): Promise<void> {
  const { page, t, places, capture, press } = context;
  await page.getByRole('combobox').waitFor();
  await capture('book-route-empty');

  await addStop(context, places.pickup, 'Mei Ling', '#08-04');
  await page.getByRole('combobox').fill(places.firstDropoff.title.slice(0, 5));
  await page.getByRole('option').first().waitFor();
  await capture('book-route-search');

  await addStop(context, places.firstDropoff, 'Priya Nair', '#04-12');
  await searchStop(context, places.secondDropoff);
  await press(t('booking.stop.save'));
  await capture('book-stop-invalid');

  await page.getByLabel(t('booking.stop.contactName')).fill('Daniel Koh');
  await page.getByLabel(t('booking.stop.contactPhone')).fill('9876 5432');
  await page.getByLabel(t('booking.stop.unit')).fill('#21-03');
  await press(t('booking.stop.saveAddress'), 'checkbox');
  await capture('book-stop');

  await press(t('booking.stop.save'));
  await press(t('booking.route.optimise'));
  await page
    .getByText(t('booking.route.alreadyFastest'))
    .or(page.getByText(t('booking.route.undo')))
    .waitFor();
  await capture('book-route');
}

async function captureOptionsStep(context: ScenarioContext): Promise<void> {
  const { page, t, market, variant, capture, press } = context;
  const extras = (['cod', 'moving', 'help_buy', 'pet', 'hourly'] as const).map((id) =>
    page.getByRole('checkbox', { name: t(`catalog.addOns.${id}`) }),
  );
  await press(market.vehicleTypes.find(({ id }) => id === 'van')?.name[variant.language] ?? '', 'radio');
  await press(t('booking.options.proof'), 'checkbox');
  await page.getByLabel(t('booking.promo.title')).fill('SAVE20');
  await press(t('booking.promo.apply'));
  await page.getByRole('button', { name: t('common.remove') }).waitFor();
  await capture('book-options');
  await capture('book-options-narrow', { width: 390, height: 1900 });

  for (const extra of extras) {
    await extra.check();
  }
  await page.getByLabel(t('booking.options.when'), { exact: true }).selectOption('later');
  await page.getByLabel(t('booking.options.deliveryTime')).selectOption('requested');
  await press(t('booking.options.next'));
  await capture('book-options-every-extra', { height: 2300 });

  for (const extra of extras.slice(2)) {
    await extra.uncheck();
  }
  await page.getByLabel(t('booking.addOns.collectAt', { number: 2 })).fill('120');
}

async function captureBooking(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press, setOffline, failCallable } = context;
  await openWebApp(page, await createWebCustomer(context, 1000));
  await captureRouteStep(context);
  await press(t('booking.route.next'));
  await captureOptionsStep(context);
  await press(t('booking.options.next'));
  await capture('book-confirm-low-balance');

  await press(t('booking.confirm.topUp'));
  await page.getByRole('radio', { name: t('wallet.methods.card') }).waitFor();
  await capture('book-confirm-top-up');

  await page.keyboard.press('Escape');
  await press(t('booking.confirm.payAtPickup'), 'radio');
  await capture('book-confirm');

  await failCallable('createOrder');
  await press(t('booking.confirm.place'));
  await page.getByRole('alert').waitFor();
  await capture('book-confirm-error');

  await setOffline(true);
  await capture('book-confirm-offline');
}

async function captureImport(context: ScenarioContext): Promise<void> {
  const { page, t, places, capture, press } = context;
  const text = getWebText(context).import;
  const pasteRows = async (rows: string[]): Promise<void> => {
    await page.getByLabel(text.paste).fill(rows.join('\n'));
    await press(text.check);
    await page.getByText(text.searching).first().waitFor({ state: 'hidden' });
  };
  await openWebApp(page, await createWebCustomer(context));
  await addStop(context, places.pickup, 'Mei Ling', '#08-04');
  await press(text.title);
  await capture('import-source');

  await page
    .getByLabel(text.upload)
    .setInputFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer: Buffer.from([0xa6, 0x61]) });
  await capture('import-wrong-encoding');

  await pasteRows([
    'Order no,Address,Name,Phone,Note,Cash amount',
    `1041,${places.firstDropoff.title},Priya Nair,9123 4567,Ring twice,`,
    `1042,${places.secondDropoff.subtitle.replace(/^\d+ |,.*/g, '')},Daniel Koh,9876 5432,,120`,
    '1043,Qqzzx,Nadia Karim,912,,ten',
  ]);
  await capture('import-review');

  await press(t('common.cancel'));
  await capture('import-discard');
  await press(t('common.discard.confirm'));

  await press(text.title);
  const longName = 'Muhammad Firdaus bin Abdul Rahman (Receiving and Inventory Department)';
  await pasteRows(
    Array.from(
      { length: 9 },
      (_, index) => `${(index % 2 ? places.firstDropoff : places.secondDropoff).title}\t${longName}\t9123 4567`,
    ),
  );
  await capture('import-nine-rows');
  await press(text.add_other.replace('{{count}}', '9'));
  await page.getByText(t('booking.route.optimise')).waitFor();
  await capture('book-route-nine-stops');
}

export const scenarios: Scenario[] = [
  { name: 'web-booking', target: 'web', run: captureBooking },
  { name: 'web-import', target: 'web', run: captureImport },
];
