import './disableCloudMetadata';
import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createCollections } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { DevClock } from '../functions/DevClock';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../stackAddresses';
import { getStackConfig } from './stackConfig';

export interface AdminContext extends Pick<ServerContext, 'firestore' | 'auth' | 'collections' | 'hashSecret'> {
  app: App;
  clock: DevClock;
}

let adminContext: AdminContext | undefined;

function createAdminContext(): AdminContext {
  const { ports, directory } = getStackConfig();
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  const app = getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp({ projectId: DEV_PROJECT_ID });
  const firestore = getFirestore(app);
  return {
    app,
    firestore,
    auth: getAuth(app),
    collections: createCollections(firestore),
    clock: new DevClock(directory),
    hashSecret: 'development-hash-secret',
  };
}

/** The Admin SDK, connected to this stack's emulators. It bypasses the security rules. */
export function getAdminContext(): AdminContext {
  return (adminContext ??= createAdminContext());
}
