import type { DocumentData, Query } from 'firebase-admin/firestore';

const DELETION_BATCH_SIZE = 300;

/** Reads ids only, so it is safe for images and for result sets of any size. */
export async function deleteMatchingDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETION_BATCH_SIZE).get();
  const batch = query.firestore.batch();
  docs.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  if (docs.length === DELETION_BATCH_SIZE) {
    await deleteMatchingDocuments(query);
  }
}

export async function updateMatchingDocuments<Data extends DocumentData>(
  query: Query<Data>,
  getChanges: (data: Data) => Partial<Data>,
): Promise<void> {
  const { docs } = await query.get();
  await Promise.all(docs.map((snapshot) => query.firestore.doc(snapshot.ref.path).update(getChanges(snapshot.data()))));
}
