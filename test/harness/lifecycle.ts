/// <reference types="jest" />
import { SAMPLE_MARKET, seedMarket } from '../../dev/seed/markets';
import { getAdminContext } from '../../dev/stack/adminContext';
import { getStackConfig } from '../../dev/stack/stackConfig';
import { waitUntil } from '../../dev/stack/waitUntil';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/stackAddresses';
import { closeClientApps } from './clientApps';

async function deleteEmulatorData(port: number, resourcePath: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${DEV_PROJECT_ID}/${resourcePath}`;
  // The Firestore emulator answers 409 while a trigger of the previous test holds a lock.
  await waitUntil(async () => (await fetch(url, { method: 'DELETE' })).ok, { description: `DELETE ${url}` });
}

/** Erases all users, documents and tasks, resets the clock, and publishes the sample market. */
export async function resetStack(): Promise<void> {
  const { ports, portOffset } = getStackConfig();
  if (portOffset === 0) {
    throw new Error('ORIOLE_PORT_OFFSET must not be 0, since resetStack would erase the data of npm run dev');
  }
  await Promise.all([
    deleteEmulatorData(ports.firestore, 'databases/(default)/documents'),
    deleteEmulatorData(ports.auth, 'accounts'),
  ]);
  getAdminContext().clock.reset();
  await seedMarket(SAMPLE_MARKET);
}

/** Gives every test of a Jest file an empty stack. */
export function setUpEmulatorTests(): void {
  beforeEach(resetStack);
  afterEach(closeClientApps);
  afterAll(() => getAdminContext().firestore.terminate());
}
