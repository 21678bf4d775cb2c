import { findMissingIndexes, type Index } from './indexCheck';

const noIndexes = { indexes: [], fieldOverrides: [] };

function createIndex(orders: Record<string, string>, queryScope = 'COLLECTION'): Index {
  const fields = Object.entries(orders).map(([fieldPath, order]) => ({ fieldPath, order }));
  return { collectionGroup: 'orders', queryScope, fields };
}

const usedIndex = createIndex({ customerId: 'ASCENDING', createdAt: 'DESCENDING', __name__: 'DESCENDING' });

test('reports a composite index that is not declared', () => {
  expect(findMissingIndexes([usedIndex], noIndexes, [])).toEqual(['orders: customerId, createdAt desc']);
});

test('accepts a declared index', () => {
  const indexes = [createIndex({ customerId: 'ASCENDING', createdAt: 'DESCENDING' })];

  expect(findMissingIndexes([usedIndex], { ...noIndexes, indexes }, [])).toEqual([]);
});

test('reports an index that is declared in the other direction', () => {
  const indexes = [createIndex({ customerId: 'ASCENDING', createdAt: 'ASCENDING' })];

  expect(findMissingIndexes([usedIndex], { ...noIndexes, indexes }, [])).toHaveLength(1);
});

test('accepts a listed exception', () => {
  expect(findMissingIndexes([usedIndex], noIndexes, ['orders: customerId, createdAt desc'])).toEqual([]);
});

test('reports a collection group query without a field override', () => {
  const groupIndex = createIndex({ driverId: 'ASCENDING', __name__: 'ASCENDING' }, 'COLLECTION_GROUP');

  expect(findMissingIndexes([groupIndex], noIndexes, [])).toEqual(['orders (group): driverId']);
});
