import type { FirebaseConnection } from '@oriole/client/core';
import type { Functions } from 'firebase/functions';
import { createContext, use } from 'react';

/** What an entry point hands in. */
export interface WebServices {
  functions: Functions;
  /** Loads Auth and Firestore, which the public tracking page never needs. */
  loadFirebaseConnection: () => Promise<FirebaseConnection>;
  getTilesUrl: (marketId: string) => string;
  termsUrl: string;
  privacyUrl: string;
}

export const ServicesContext = createContext<WebServices | null>(null);

export function useServices(): WebServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext ancestor');
  }
  return services;
}
