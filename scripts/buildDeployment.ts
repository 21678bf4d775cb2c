import { existsSync } from 'node:fs';
import path from 'node:path';
import { LAUNCH_MARKETS } from '@oriole/domain';
import { parseSettings, serverSettingsSchema } from '../functions/src/settings';
import { packageFunctions } from './deployment/packageFunctions';
import { reportFailure } from './common/reportFailure';
import { ROOT_DIRECTORY } from './common/rootDirectory';
import { runCommand } from './common/runCommand';
import { buildLaunchMarkets } from './markets/buildLaunchMarkets';
import { GEODATA_DIRECTORY } from './markets/marketPaths';

async function buildDeployment(): Promise<void> {
  const settingsPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(settingsPath)) {
    process.loadEnvFile(settingsPath);
  }
  const { SMS_GATEWAY_URL, BANK_ACCOUNTS } = parseSettings(serverSettingsSchema, process.env);

  const marketIds = await buildLaunchMarkets();
  if (marketIds.length === 0) {
    throw new Error(`GEODATA_DIRECTORY (${GEODATA_DIRECTORY}) holds no launch market, so there is nothing to deploy.`);
  }
  for (const { id, currency } of LAUNCH_MARKETS) {
    if (marketIds.includes(id) && !BANK_ACCOUNTS[currency]) {
      throw new Error(`BANK_ACCOUNTS has no account for ${currency}, the currency of ${id}.`);
    }
  }

  runCommand('npm', ['run', 'build', '--workspace=web']);
  await packageFunctions(marketIds, { SMS_GATEWAY_URL, BANK_ACCOUNTS: JSON.stringify(BANK_ACCOUNTS) });
  console.log(`Built ${marketIds.join(', ')}. Deploy with: firebase deploy --project <project id>`);
}

buildDeployment().catch(reportFailure);
