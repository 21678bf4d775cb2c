import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { formatInternationalPhone, type MarketCatalog } from '@oriole/domain';
import { getSmsInbox } from './functions/InboxSmsSender';
import { SEEDED_PROMO_CODES } from './seed/seedDevData';
import { startSimulators } from './simulators/startSimulators';
import { getAdminContext } from './stack/adminContext';
import { FRONTEND_NAMES, getFrontendUrl } from './stack/frontends';
import { watchServerSources } from './stack/functionsBundle';
import { getStackConfig } from './stack/stackConfig';
import { addCleanup, runWithCleanup, waitForInterrupt } from './stack/stackLifetime';
import { startStack } from './stack/startStack';
import { TEST_LOGINS } from './testLogins';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) {
    throw new Error('--lan needs a network interface with an IPv4 address, and none was found.');
  }
  return lanAddress.address;
}

function printNewSmsMessages(): () => void {
  return getSmsInbox(getAdminContext().firestore).onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
      console.log(`SMS to ${formatInternationalPhone(doc.data().phone)}: ${doc.data().text}`);
    }
  });
}

function printSummary(catalogs: MarketCatalog[], lanAddress: string | undefined): void {
  const logins = TEST_LOGINS.map(({ role, phone }) => `  ${role.padEnd(16)}${formatInternationalPhone(phone)}`);
  const phoneNote = lanAddress ? 'open to the LAN' : 'add `-- --lan` for a phone on the LAN';
  console.log(`
Oriole is running. Ctrl-C stops it.

  Phone preview   ${getFrontendUrl('preview')}
  Web and staff   ${getFrontendUrl('web')}
  Phone (Metro)   ${getFrontendUrl('phone', lanAddress)} (development build; ${phoneNote})
  Markets         ${catalogs.map(({ market }) => market.name.en).join(', ')}
  Promo codes     ${Object.values(SEEDED_PROMO_CODES).join(', ')}
  Logs            ${getStackConfig().directory}

Test logins. Any other mobile number makes a new account. Sign-in codes appear below.

${logins.join('\n')}
`);
}

runWithCleanup(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'without-simulators': { type: 'boolean' } },
  });
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  console.log('Starting Oriole. The first start also builds the market datasets.');
  const catalogs = await startStack({
    markets: 'all',
    frontends: [...FRONTEND_NAMES],
    shouldRunTasks: true,
    lanAddress,
  });
  addCleanup(await watchServerSources());
  addCleanup(printNewSmsMessages());
  if (!flags['without-simulators']) {
    addCleanup(await startSimulators(catalogs));
  }
  printSummary(catalogs, lanAddress);
  await waitForInterrupt();
});
