import type { MarketDatasets } from '@oriole/geo';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../services/clock';
import type { SmsSender } from '../services/smsSender';
import type { TaskScheduler } from '../services/taskScheduler';
import type { TopUpProvider } from '../wallet/TopUpProvider';
import { createCollections, type Collections } from './collections';
import { RateLimiter } from './rateLimiter';

/** What an entry point hands in. */
export interface ServerServices {
  app: App;
  clock: Clock;
  taskScheduler: TaskScheduler;
  smsSender: SmsSender;
  topUpProvider: TopUpProvider;
  marketDatasets: MarketDatasets;
  /** The key of every stored hash of a phone number, IP address or sign-in code. */
  hashSecret: string;
}

export interface ServerContext extends Omit<ServerServices, 'app'> {
  firestore: Firestore;
  auth: Auth;
  collections: Collections;
  rateLimiter: RateLimiter;
}

export function createServerContext({ app, ...services }: ServerServices): ServerContext {
  const firestore = getFirestore(app);
  return {
    ...services,
    firestore,
    auth: getAuth(app),
    collections: createCollections(firestore),
    rateLimiter: new RateLimiter(services.clock),
  };
}
