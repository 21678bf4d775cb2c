import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_PROJECT_ID, fetchInboxMessages, LOOPBACK_HOST, type StackPorts } from '../stackAddresses';
import { getAdminContext } from './adminContext';
import { BackgroundProcess, getLogPath } from './BackgroundProcess';
import { bundleDevFunctions, copyRules } from './functionsBundle';
import { getStackConfig, ROOT_DIRECTORY } from './stackConfig';
import { waitUntil } from './waitUntil';

export const EMULATOR_PORT_NAMES: (keyof StackPorts)[] = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'firestoreWebSocket',
  'inspector',
];

const PROCESS_NAME = 'emulators';
const LOAD_TIMEOUT_MS = 120_000;
const LOAD_RESULT_PATTERN = /Loaded functions definitions|Failed to load function definition/g;

function createFirebaseJson(host: string, ports: StackPorts): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function listLoadResults(): string[] {
  return readFileSync(getLogPath(PROCESS_NAME), 'utf8').match(LOAD_RESULT_PATTERN) ?? [];
}

/** The first request starts the worker, which would otherwise delay a caller by seconds. */
async function startFunctionsWorker(): Promise<void> {
  if (listLoadResults().at(-1)?.startsWith('Failed')) {
    throw new Error(`The functions did not load; see ${getLogPath(PROCESS_NAME)}`);
  }
  // Just after a reload, a request can still reach the old worker as it exits.
  await waitUntil(() => fetchInboxMessages(LOOPBACK_HOST, getStackConfig().ports).catch(() => null), {
    timeoutMs: LOAD_TIMEOUT_MS,
    intervalMs: 250,
    description: `the functions worker to start; see ${getLogPath(PROCESS_NAME)}`,
  });
}

/** Spawns the Auth, Firestore and Functions emulators. `waitForEmulators` follows. */
export async function spawnEmulators(host: string): Promise<BackgroundProcess> {
  const { ports, portOffset, directory } = getStackConfig();
  await bundleDevFunctions();
  copyRules();
  getAdminContext().clock.reset();
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(createFirebaseJson(host, ports), null, 2));
  // The CLI keeps one hub locator per project in the temporary directory, so each stack needs its own.
  const temporaryDirectory = path.join(tmpdir(), `oriole-stack-${portOffset}`);
  mkdirSync(temporaryDirectory, { recursive: true });

  return new BackgroundProcess({
    name: PROCESS_NAME,
    command: 'firebase',
    // With --inspect-functions one worker serves all functions in turn. Otherwise each gets its own, of 125 MB.
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--inspect-functions=${ports.inspector}`,
    ],
    cwd: directory,
    env: {
      NODE_OPTIONS: `--require=${JSON.stringify(path.join(__dirname, 'disableKeepAlive.js'))}`,
      TMPDIR: temporaryDirectory,
      ORIOLE_ROOT_DIRECTORY: ROOT_DIRECTORY,
      ORIOLE_PORT_OFFSET: String(portOffset),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(LOAD_TIMEOUT_MS / 1000),
      // The CLI asks the registry for the latest firebase-functions at every load.
      npm_config_offline: 'true',
    },
  });
}

export async function waitForEmulators(emulators: BackgroundProcess): Promise<void> {
  await emulators.waitUntilReady(() => emulators.readLog().includes('All emulators ready'));
  await startFunctionsWorker();
}

/** Brings running emulators up to date with the sources, and returns once they serve the new code. */
export async function reloadServerSources(): Promise<void> {
  const loadCount = listLoadResults().length;
  copyRules();
  if (await bundleDevFunctions()) {
    await waitUntil(() => listLoadResults().length > loadCount, {
      timeoutMs: LOAD_TIMEOUT_MS,
      intervalMs: 250,
      description: 'the functions to reload',
    });
    await startFunctionsWorker();
  }
}
