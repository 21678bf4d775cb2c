import path from 'node:path';
import { createMarketDatasets } from '@oriole/geo';
import { initializeApp } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import type { ServerServices } from './core';
import { createFunctions } from './createFunctions';
import { systemClock } from './services/clock';
import { CloudTaskScheduler } from './services/CloudTaskScheduler';
import { HttpSmsSender } from './services/HttpSmsSender';
import { parseSettings, serverSecretsSchema, serverSettingsSchema } from './settings';
import { BankTransferTopUpProvider } from './wallet/BankTransferTopUpProvider';

function createProductionServices(): ServerServices {
  const settings = parseSettings(serverSettingsSchema.extend(serverSecretsSchema.shape), process.env);
  const app = initializeApp();
  return {
    app,
    clock: systemClock,
    hashSecret: settings.HASH_SECRET,
    taskScheduler: new CloudTaskScheduler(getFunctions(app)),
    smsSender: new HttpSmsSender({ url: settings.SMS_GATEWAY_URL, token: settings.SMS_GATEWAY_TOKEN }),
    topUpProvider: new BankTransferTopUpProvider(settings.BANK_ACCOUNTS),
    // The deployment build puts the datasets beside the bundle.
    marketDatasets: createMarketDatasets(path.join(__dirname, 'markets')),
  };
}

export = createFunctions({ createServices: createProductionServices, secrets: Object.keys(serverSecretsSchema.shape) });
