import type { FirebaseConnection } from '@oriole/client/core';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export function createFirebaseConnection(functions: Functions): FirebaseConnection {
  return {
    // Unlike getAuth, this leaves out the popup sign-in code and its iframe.
    auth: initializeAuth(functions.app, { persistence: indexedDBLocalPersistence }),
    firestore: getFirestore(functions.app),
    functions,
  };
}
