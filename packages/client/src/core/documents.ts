import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';

/** Returns the document as plain JSON, with Timestamps as epoch milliseconds, or null when it does not exist. */
export function readDocument<Data>(snapshot: DocumentSnapshot): Data | null {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  if (!fields) {
    return null;
  }
  const entries = Object.entries(fields).map(([name, value]: [string, unknown]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  // Only the server and the security rules decide a document's shape, so it is not validated again here.
  return Object.fromEntries(entries) as Data;
}

export function readDocuments<Data>(snapshot: { docs: readonly DocumentSnapshot[] }): Data[] {
  return snapshot.docs.flatMap((document) => readDocument<Data>(document) ?? []);
}
