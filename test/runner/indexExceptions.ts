/**
 * Queries that the emulator reports and that need no entry in firestore.indexes.json.
 * The report does not tell an equality filter from a range or a sort, so each is listed after reading its query.
 */
export const INDEX_EXCEPTIONS = [
  // Equality filters only: Firestore merges the single-field indexes.
  'accountSettlements: currency, status',
  'driverLocations: isOnline, marketId',
  'drivers: applicationState, marketId, status',
  'images: orderId, ownerId',
  'offers: driverId, orderId',
  'offers: driverId, result',
  'orders: customerId, id',
  'orders: customerId, state',
  'orders: marketId, state',
  'supportRequests: id, userId',
  'supportRequests: marketId, status',
  'supportRequests: orderId, userId',
  'users: phone, status',
  'walletTransactions: currency, payoutStatus',
  'walletTransactions: currency, status',
  'walletTransactions: payoutStatus, userId',
  'walletTransactions: status, userId',
  'walletTransactions: type, userId',
];
