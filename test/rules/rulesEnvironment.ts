import '../harness/selectTestStack';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { Role } from '@oriole/domain';
import { deleteDoc, doc, setLogLevel, writeBatch, type DocumentData, type Firestore } from 'firebase/firestore';
import { getStackConfig } from '../../dev/stack/stackConfig';
import { LOOPBACK_HOST } from '../../dev/stackAddresses';

let environment: RulesTestEnvironment;
const connections = new Map<string, Firestore>();

/** Gives every test of a file the real rules and exactly `documents`, by path. */
export function setUpRulesTests(documents: Record<string, DocumentData>): void {
  beforeAll(async () => {
    // The SDK logs every denied write, and most requests here are meant to be denied.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      // A project of its own, so that no trigger runs for the fixtures.
      projectId: 'demo-oriole-rules',
      firestore: {
        host: LOOPBACK_HOST,
        port: getStackConfig().ports.firestore,
        rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(documents);
  });
  afterAll(() => environment.cleanup());
}

/** `userId` is null for a signed-out client. `roleClaim` is what the token says, whatever the user document says. */
export function connectAs(userId: string | null, roleClaim?: Role): Firestore {
  const key = `${userId}:${roleClaim}`;
  const context = userId
    ? environment.authenticatedContext(userId, roleClaim ? { role: roleClaim } : {})
    : environment.unauthenticatedContext();
  const firestore = connections.get(key) ?? context.firestore();
  connections.set(key, firestore);
  return firestore;
}

/** Merges `documents` into the stored ones, as the server would. */
export function seedDocuments(documents: Record<string, DocumentData>): Promise<void> {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    Object.entries(documents).forEach(([path, data]) => batch.set(doc(firestore, path), data, { merge: true }));
    return batch.commit();
  });
}

export function removeDocument(path: string): Promise<void> {
  return environment.withSecurityRulesDisabled((context) => deleteDoc(doc(context.firestore(), path)));
}

/** False when the rules deny the request. Any other failure is thrown. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
