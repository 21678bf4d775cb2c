import type { Client, FirebaseConnection, KeyValueStorage } from '@oriole/client/core';
import { createClient } from '@oriole/client/provider';
import { addWebTranslations } from '../locales';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  clear: async () => localStorage.clear(),
};

export function createWebClient(firebase: FirebaseConnection): Client {
  const client = createClient({
    firebase,
    storage: browserStorage,
    createId: () => crypto.randomUUID(),
    languageTag: navigator.language,
  });
  addWebTranslations(client.translator);

  window.addEventListener('online', () => client.connection.reportNetworkState(true));
  window.addEventListener('offline', () => client.connection.reportNetworkState(false));
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      void client.connection.probe();
    }
  });
  return client;
}
