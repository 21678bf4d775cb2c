import { posix } from 'node:path';
import { collectionPaths } from '@oriole/domain';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { ACCESS_TABLE, ACTORS, type AccessRow, type Actor, type Operation, type Target } from './accessTable';
import { ACTIVE, BASE_DOCUMENTS, DELETED } from './fixtures';
import { connectAs, isAllowed, removeDocument, seedDocuments, setUpRulesTests } from './rulesEnvironment';

const OPERATIONS: Operation[] = ['get', 'list', 'create', 'update', 'delete'];

setUpRulesTests(BASE_DOCUMENTS);

function sendRequest({ userId, roleClaim }: Actor, operation: Operation, { path, data, filterField, changes }: Target) {
  const firestore = connectAs(userId, roleClaim);
  const filters = filterField ? [where(filterField, '==', data[filterField])] : [];
  switch (operation) {
    case 'get':
      return getDoc(doc(firestore, path));
    case 'list':
      return getDocs(query(collection(firestore, posix.dirname(path)), ...filters));
    case 'create':
      return setDoc(doc(firestore, path), data);
    case 'update':
      return updateDoc(doc(firestore, path), changes ?? data);
    case 'delete':
      return deleteDoc(doc(firestore, path));
  }
}

async function prepareTargets(row: AccessRow, operation: Operation) {
  const targets = [ACTIVE, DELETED].map(row.getTarget);
  if (operation === 'create') {
    await Promise.all(targets.map(({ path }) => removeDocument(path)));
  } else {
    await seedDocuments(Object.fromEntries(targets.map(({ path, data }) => [path, data])));
  }
}

async function listAllowedActors(row: AccessRow, operation: Operation) {
  const allowedActors = [];
  await prepareTargets(row, operation);
  for (const [actorName, actor] of Object.entries(ACTORS)) {
    if (await isAllowed(sendRequest(actor, operation, row.getTarget(actor.parties)))) {
      allowedActors.push(actorName);
      if (operation === 'create' || operation === 'delete') {
        await prepareTargets(row, operation);
      }
    }
  }
  return allowedActors.sort();
}

describe.each(ACCESS_TABLE)('$name', (row) => {
  for (const operation of OPERATIONS) {
    const expectedActors = [...(row[operation] ?? [])].sort();

    test(`allows ${operation} to ${expectedActors.join(', ') || 'nobody'}`, async () => {
      expect(await listAllowedActors(row, operation)).toEqual(expectedActors);
    });
  }
});

test('the access table covers every collection of the domain', () => {
  const coveredIds = ACCESS_TABLE.map((row) => posix.basename(posix.dirname(row.getTarget(ACTIVE).path)));
  const collectionIds = Object.values(collectionPaths).map((path) =>
    posix.basename(typeof path === 'string' ? path : path('parent')),
  );

  expect(coveredIds).toEqual(expect.arrayContaining(collectionIds));
});
