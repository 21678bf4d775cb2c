import '../../global.css';
import { randomUUID } from 'node:crypto';
import { ClientContext, ConnectionMonitor, type Client } from '@oriole/client/core';
import { createClient } from '@oriole/client/provider';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { getApps, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from '@/components';
import { ServicesContext } from '@/services';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { DEV_FIREBASE_OPTIONS } from '../../dev/stackAddresses';
import { MemoryStorage } from './MemoryStorage';

export const TEST_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const TEST_METRICS = { insets: TEST_INSETS, frame: { x: 0, y: 0, width: 390, height: 844 } };

/** Signed out, and reaches no server: `callFunction` is a Jest mock that rejects until a test sets its result. */
export function createOfflineServices(languageTag = 'en'): FakeServices {
  const app = getApps()[0] ?? initializeApp(DEV_FIREBASE_OPTIONS);
  const firebase = {
    auth: initializeAuth(app, { persistence: [] }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  void disableNetwork(firebase.firestore);

  const storage = new MemoryStorage();
  const client: Client = {
    ...createClient({ firebase, storage, createId: randomUUID, languageTag }),
    connection: new ConnectionMonitor(async () => Date.now(), storage),
    callFunction: jest.fn((name) => Promise.reject(new Error(`the test gave callable ${name} no result`))),
  };
  // A finite gcTime would leave a timer running after the test.
  client.queryClient.setQueryDefaults([], { gcTime: Infinity });
  return createFakeServices(client);
}

/** Renders one component inside the app's providers, without the emulators. */
export function renderComponent(element: ReactElement, services = createOfflineServices()): FakeServices {
  const { client } = services;
  const Providers = ({ children }: { children: ReactNode }) => (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={TEST_METRICS}>
        <ServicesContext value={services}>
          <ClientContext value={client}>
            <StoreProvider store={client.store}>
              <QueryClientProvider client={client.queryClient}>
                <I18nextProvider i18n={client.translator}>
                  <NavigationContainer>{children}</NavigationContainer>
                  <ToastHost />
                </I18nextProvider>
              </QueryClientProvider>
            </StoreProvider>
          </ClientContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  render(element, { wrapper: Providers });
  return services;
}
