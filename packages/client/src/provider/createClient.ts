import { resolveLanguage } from '@oriole/domain';
import {
  ConnectionMonitor,
  createFunctionCaller,
  createQueryClient,
  type Client,
  type FirebaseConnection,
  type KeyValueStorage,
} from '../core';
import { createTranslator } from '../locales';
import { createStore } from './store';

export interface ClientOptions {
  firebase: FirebaseConnection;
  storage: KeyValueStorage;
  createId: () => string;
  /** The device's language, used until the user has a language of their own. */
  languageTag: string;
}

export function createClient({ firebase, storage, createId, languageTag }: ClientOptions): Client {
  const callFunction = createFunctionCaller(firebase.functions);
  const connection = new ConnectionMonitor(async () => (await callFunction('getServerTime', {})).now, storage);
  return {
    ...firebase,
    storage,
    createId,
    connection,
    callFunction: (name, input, options) => connection.observeRequest(callFunction(name, input, options)),
    queryClient: createQueryClient(),
    store: createStore(storage),
    translator: createTranslator(resolveLanguage(languageTag)),
  };
}
