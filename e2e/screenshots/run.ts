import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { addCleanup, runWithCleanup } from '../../dev/stack/stackLifetime';
import { startStack } from '../../dev/stack/startStack';
import { getChromiumLaunchOptions } from '../chromium';
import { reseedStack } from './reseedStack';
import { runScenario } from './runScenario';
import type { Scenario } from './scenario';
import { selectScenarioMarket } from './scenarioMarket';
import { VARIANTS } from './variants';

const USAGE = `Usage: npm run screenshots -- [--running] [--variant <name>]... [<scenario name prefix>]...
  --running  use the stack of npm run dev instead of starting one
  --variant  ${VARIANTS.map(({ name }) => name).join(', ')}; all by default`;

const SCENARIOS_DIRECTORY = path.join(__dirname, 'scenarios');

async function loadScenarios(): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of fs.readdirSync(SCENARIOS_DIRECTORY).filter((name) => name.endsWith('.ts'))) {
    const scenarioModule: { scenarios?: Scenario[] } = await import(path.join(SCENARIOS_DIRECTORY, fileName));
    scenarios.push(...(scenarioModule.scenarios ?? []));
  }
  return scenarios;
}

runWithCleanup(async () => {
  const { values, positionals: namePrefixes } = parseArgs({
    allowPositionals: true,
    options: { running: { type: 'boolean' }, variant: { type: 'string', multiple: true } },
  });
  if (values.running) {
    process.env.ORIOLE_PORT_OFFSET = '0';
  }

  const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
  const runs = (await loadScenarios())
    .filter(({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)))
    .flatMap((scenario) =>
      variants.filter(({ target }) => target === scenario.target).map((variant) => ({ scenario, variant })),
    );
  if (runs.length === 0) {
    throw new Error(`No scenario matches these names and variants.\n${USAGE}`);
  }

  const launchOptions = getChromiumLaunchOptions();
  if (!values.running) {
    const frontends = new Set(runs.map(({ variant }) => (variant.target === 'phone' ? 'preview' : 'web')));
    await startStack({ markets: 'all', frontends: [...frontends], shouldRunTasks: true });
  }
  const scenarioMarket = await selectScenarioMarket();
  const browser = await chromium.launch(launchOptions);
  addCleanup(() => browser.close());

  for (const { scenario, variant } of runs) {
    if (!values.running) {
      // An earlier scenario's drivers and orders would take part in this one's matching.
      await reseedStack();
    }
    const errors = await runScenario(browser, scenario, variant, scenarioMarket);
    console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${variant.name} ${scenario.name}`);
    errors.forEach((error) => console.error(error));
    process.exitCode ||= errors.length === 0 ? 0 : 1;
  }
});
