import { createMarketDatasets } from '@oriole/geo';
import type { ServerServices } from '../../functions/src/core';
import { getAdminContext } from '../stack/adminContext';
import { DATASETS_DIRECTORY } from '../stack/stackConfig';
import { FakeTopUpProvider } from './FakeTopUpProvider';
import { InboxSmsSender } from './InboxSmsSender';
import { StoredTaskScheduler } from './StoredTaskScheduler';

export function createDevServices(): ServerServices {
  const { app, firestore, clock, hashSecret } = getAdminContext();
  return {
    app,
    clock,
    hashSecret,
    taskScheduler: new StoredTaskScheduler(firestore),
    smsSender: new InboxSmsSender(firestore),
    topUpProvider: new FakeTopUpProvider(),
    marketDatasets: createMarketDatasets(DATASETS_DIRECTORY),
  };
}
