import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logError } from './logging';

const SWEEP_CONCURRENCY = 20;

/** Runs `handle` on each document of a scheduled function. A failure is logged, and does not stop the others. */
export async function sweepDocuments<Data>(
  snapshots: readonly QueryDocumentSnapshot<Data>[],
  handle: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  // The workers share one iterator, so each document is taken once.
  const queue = snapshots.values();
  const runWorker = async (): Promise<void> => {
    for (const snapshot of queue) {
      await handle(snapshot).catch((error: unknown) => logError('Sweep failed', error, { path: snapshot.ref.path }));
    }
  };
  await Promise.all(Array.from({ length: SWEEP_CONCURRENCY }, runWorker));
}
