import type { FirebaseConnection } from '@oriole/client/core';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createFirebaseConnection } from '../../web/src/app/firebaseConnection';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddresses';

export function createEmulatorConnection(functions: Functions): FirebaseConnection {
  const connection = createFirebaseConnection(functions);
  connectAuthEmulator(connection.auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  return connection;
}
