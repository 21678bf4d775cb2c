import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_MARKET } from '../../dev/seed/markets';
import { seedDevData } from '../../dev/seed/seedDevData';
import { getStackConfig, ROOT_DIRECTORY } from '../../dev/stack/stackConfig';
import { addCleanup } from '../../dev/stack/stackLifetime';
import indexConfiguration from '../../firestore.indexes.json';
import { resetStack } from '../harness';
import { fetchUsedIndexes, findMissingIndexes } from './indexCheck';
import { INDEX_EXCEPTIONS } from './indexExceptions';

export interface SuiteResult {
  passedCount: number;
  failedCount: number;
}

function getReportPath(): string {
  return path.join(getStackConfig().directory, 'test-report.json');
}

/** A runner that fails without a failed test, as on a syntax error, counts as one failure. */
async function runTestRunner<Report>(
  binaryName: string,
  args: string[],
  countTests: (report: Report) => SuiteResult,
): Promise<SuiteResult> {
  const reportPath = getReportPath();
  rmSync(reportPath, { force: true });
  const runner = spawn(path.join(ROOT_DIRECTORY, 'node_modules/.bin', binaryName), args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
  });
  // Playwright stops its web server on SIGINT only.
  addCleanup(() => void runner.kill('SIGINT'));
  const [exitCode] = await once(runner, 'exit');
  if (!existsSync(reportPath)) {
    return { passedCount: 0, failedCount: 1 };
  }
  const { passedCount, failedCount } = countTests(JSON.parse(readFileSync(reportPath, 'utf8')));
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1) };
}

function runJest(projectNames: string[], args: string[]): Promise<SuiteResult> {
  return runTestRunner<{ numPassedTests: number; numFailedTests: number; numRuntimeErrorTestSuites: number }>(
    'jest',
    ['--json', `--outputFile=${getReportPath()}`, ...args, '--selectProjects', ...projectNames],
    (report) => ({
      passedCount: report.numPassedTests,
      failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

export function runUnitTests(): Promise<SuiteResult> {
  // Jest's default leaves one core idle, which is half of a 2-core machine.
  return runJest(['node', 'ios', 'android'], ['--maxWorkers=100%']);
}

export function runEmulatorTests(): Promise<SuiteResult> {
  // The files share one database and one clock. The client SDK's idle timers would delay the exit.
  return runJest(['server', 'phone-emulator'], ['--runInBand', '--forceExit']);
}

export async function runBrowserTests(): Promise<SuiteResult> {
  await resetStack();
  await seedDevData([SAMPLE_MARKET]);
  return runTestRunner<{ stats: { expected: number; unexpected: number; flaky: number } }>(
    'playwright',
    ['test', '--reporter=list,json'],
    ({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected + stats.flaky }),
  );
}

export async function checkIndexes(): Promise<SuiteResult> {
  const missingIndexes = findMissingIndexes(await fetchUsedIndexes(), indexConfiguration, INDEX_EXCEPTIONS);
  if (missingIndexes.length === 0) {
    console.log('firestore.indexes.json covers every query that ran.');
    return { passedCount: 1, failedCount: 0 };
  }
  console.error(`firestore.indexes.json lacks these indexes, in this field order:\n  ${missingIndexes.join('\n  ')}`);
  return { passedCount: 0, failedCount: 1 };
}
