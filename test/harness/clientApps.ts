import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@oriole/domain';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';
import { getStackConfig } from '../../dev/stack/stackConfig';
import { DEV_FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../dev/stackAddresses';

const openApps: FirebaseApp[] = [];

/** A client SDK connection, to which the security rules apply. It is signed out without `user`. */
export async function connectClientApp(user?: {
  customToken: string;
}): Promise<{ auth: Auth; firestore: Firestore; functions: Functions }> {
  const { ports } = getStackConfig();
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  openApps.push(app);
  const auth = initializeAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  if (user) {
    await signInWithCustomToken(auth, user.customToken);
  }
  return { auth, firestore, functions };
}

export async function closeClientApps(): Promise<void> {
  await Promise.all(openApps.splice(0).map(deleteApp));
}
