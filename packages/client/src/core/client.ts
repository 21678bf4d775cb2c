import type { QueryClient } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { i18n } from 'i18next';
import { createContext, useContext } from 'react';
import type { AppStore } from '../provider/store';
import type { CallFunction } from './callFunction';
import type { ConnectionMonitor } from './ConnectionMonitor';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** The subset of AsyncStorage that the client uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Everything that talks to the server or holds app-wide state. It needs no mounted UI. */
export interface Client extends FirebaseConnection {
  storage: KeyValueStorage;
  /** Returns a random UUID. */
  createId: () => string;
  callFunction: CallFunction;
  connection: ConnectionMonitor;
  queryClient: QueryClient;
  store: AppStore;
  translator: i18n;
}

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) {
    throw new Error('useClient requires a ClientProvider ancestor');
  }
  return client;
}
