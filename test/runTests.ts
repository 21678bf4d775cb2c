import './harness/selectTestStack';
import { runWithCleanup } from '../dev/stack/stackLifetime';
import { startStack } from '../dev/stack/startStack';
import { checkIndexes, runBrowserTests, runEmulatorTests, runUnitTests, type SuiteResult } from './runner/suites';

const SUITES: Record<string, () => Promise<SuiteResult>> = {
  unit: runUnitTests,
  emulator: runEmulatorTests,
  e2e: runBrowserTests,
};

function selectSuites(names: string[]): (() => Promise<SuiteResult>)[] {
  return (names.length > 0 ? names : Object.keys(SUITES)).map((name) => {
    const suite = SUITES[name];
    if (!suite) {
      throw new Error(`The suite must be ${Object.keys(SUITES).join(', ')} or left out, received "${name}".`);
    }
    return suite;
  });
}

runWithCleanup(async () => {
  const suites = selectSuites(process.argv.slice(2));
  console.log('Starting the emulators.');
  await startStack({ markets: 'sample' });

  const total = { passedCount: 0, failedCount: 0 };
  for (const runSuite of [...suites, checkIndexes]) {
    const { passedCount, failedCount } = await runSuite();
    total.passedCount += passedCount;
    total.failedCount += failedCount;
  }
  console.log(`\n${total.passedCount} passed, ${total.failedCount} failed`);
  process.exitCode = total.failedCount === 0 ? 0 : 1;
});
