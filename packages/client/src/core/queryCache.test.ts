import { serializeQueryCache } from './queryCache';

const createQuery = (name, dataUpdatedAt, length) => ({
  queryKey: [name],
  state: { dataUpdatedAt, data: 'x'.repeat(length) },
});

function listStoredKeys(queries) {
  const stored = JSON.parse(serializeQueryCache({ timestamp: 0, buster: '', clientState: { mutations: [], queries } }));
  return stored.clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('drops the oldest queries when the cache exceeds one storage row', () => {
  const queries = [createQuery('old', 1, 250_000), createQuery('new', 3, 250_000), createQuery('middle', 2, 250_000)];

  expect(listStoredKeys(queries)).toEqual(['new', 'middle']);
});

test('keeps smaller queries after one that does not fit', () => {
  expect(listStoredKeys([createQuery('oversized', 2, 700_000), createQuery('user', 1, 100)])).toEqual(['user']);
});
