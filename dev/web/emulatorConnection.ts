import type { FirebaseConnection } from '@oriole/client/core';
import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createFirebaseConnection } from '../../web/src/app/firebaseConnection';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddresses';

export function createEmulatorConnection(functions: Functions): FirebaseConnection {
  const connection = createFirebaseConnection(functions);
  connectAuthEmulator(connection.auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  // Lets browser tests and screenshots skip the sign-in form, whose codes are rate limited.
  Object.assign(window, { signInWithToken: (token: string) => signInWithCustomToken(connection.auth, token) });
  return connection;
}
