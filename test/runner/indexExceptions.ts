/**
 * Queries that the emulator reports and that need no entry in firestore.indexes.json.
 * The report does not tell an equality filter from a range or a sort, so each is listed after reading its query.
 */
export const INDEX_EXCEPTIONS = [
  // Equality filters only: Firestore merges the single-field indexes.
  'users: phone, status',
];
