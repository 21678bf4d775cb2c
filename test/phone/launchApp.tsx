import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Client, FirebaseConnection } from '@oriole/client/core';
import { createClient } from '@oriole/client/provider';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { App } from '../../app/App';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { LOOPBACK_HOST } from '../../dev/stackAddresses';
import { connectClientApp, getStackConfig } from '../harness';
import { FunctionsProxy, type NetworkCondition } from './FunctionsProxy';
import { MemoryStorage } from './MemoryStorage';

/** The query cache is written at most once a second. */
const CACHE_WRITE_DELAY_MS = 1200;

configure({ asyncUtilTimeout: 20_000 });

function canReachFirestore(condition: NetworkCondition): boolean {
  return condition === 'connected' || condition === 'losing_responses';
}

export class TestPhone {
  readonly storage = new MemoryStorage();
  services: FakeServices;

  constructor(
    private readonly firebase: FirebaseConnection,
    private readonly proxy: FunctionsProxy,
  ) {
    this.services = createFakeServices(this.createClient());
  }

  /** Renders the app, and waits until it has restored its session. */
  async open(): Promise<void> {
    render(<App services={this.services} />);
    await waitFor(() => expect(this.services.client.store.getState().session.status).not.toBe('restoring'));
  }

  /** Loses everything in memory, and keeps the storage, the Firebase session and the fakes. */
  async restart(): Promise<void> {
    await delay(CACHE_WRITE_DELAY_MS);
    screen.unmount();
    this.stopClient();
    this.services = { ...this.services, client: this.createClient() };
    await this.open();
  }

  /** Only `disconnected` is reported by the system; in the other failures the phone shows full signal. */
  async setNetwork(condition: NetworkCondition): Promise<void> {
    const wasFirestoreReachable = canReachFirestore(this.proxy.condition);
    this.proxy.condition = condition;
    // Enabling an enabled network opens a second listen stream, which fails an assertion in the SDK.
    if (canReachFirestore(condition) !== wasFirestoreReachable) {
      await (wasFirestoreReachable ? disableNetwork : enableNetwork)(this.firebase.firestore);
    }
    if (condition === 'connected' || condition === 'disconnected') {
      this.services.network.emit(condition === 'connected');
    }
  }

  close(): void {
    this.stopClient();
    this.proxy.stop();
  }

  private createClient(): Client {
    const client = createClient({
      firebase: this.firebase,
      storage: this.storage,
      createId: randomUUID,
      languageTag: 'en-SG',
    });
    // A finite gcTime would leave a timer running after the test.
    client.queryClient.setQueryDefaults([], { gcTime: Infinity });
    return client;
  }

  private stopClient(): void {
    this.services.client.connection.stop();
    this.services.client.queryClient.getQueryCache().clear();
  }
}

const openPhones: TestPhone[] = [];

// Compiling the app blocks the event loop for longer than the emulators keep an idle socket open.
// Yielding lets fetch notice the closed sockets before it reuses one.
beforeAll(() => delay(100));

afterEach(() => openPhones.splice(0).forEach((phone) => phone.close()));

/**
 * Renders the whole app against the emulators, signed in as `user` when one is given.
 * `configureServices` sets the fakes' state before the first render.
 */
export async function launchApp(
  user?: { customToken: string },
  configureServices?: (services: FakeServices) => void,
): Promise<TestPhone> {
  // The server pushes updates at any moment, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const firebase = await connectClientApp(user);
  const proxy = new FunctionsProxy(getStackConfig().ports.functions);
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, await proxy.start());

  const phone = new TestPhone(firebase, proxy);
  openPhones.push(phone);
  configureServices?.(phone.services);
  await phone.open();
  return phone;
}
