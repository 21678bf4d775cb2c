import { callables, type CallableName, type DomainError } from '@oriole/domain';
import {
  createCustomer,
  createDriver,
  createHttpClient,
  createStaff,
  createUser,
  getAdminContext,
  resetStack,
  type CallableClient,
  type SignedInUser,
} from '../harness';
import { createInProcessClient } from '../harness/inProcess';
import { EXAMPLE_INPUTS } from './exampleInputs';
import { listMalformedInputs } from './malformedInputs';
import { readAllDocuments } from './readAllDocuments';

const names = Object.keys(callables) as CallableName[];
const restrictedNames = names.filter((name) => callables[name].access !== 'public');
const roleNames = names.filter((name) => Array.isArray(callables[name].access));

let users: SignedInUser[];
let deletedUsers: SignedInUser[];
let initialDocuments: unknown[];

// Every call in this file is refused, so the tests share one database, and each shows that it is unchanged.
beforeAll(async () => {
  await resetStack();
  users = await Promise.all([createCustomer({ balance: 10_000 }), createDriver(), createStaff(), createUser()]);
  deletedUsers = await Promise.all(
    [createCustomer, createDriver, createStaff].map((create) => create({ status: 'deleted' })),
  );
  initialDocuments = await readAllDocuments();
  expect(initialDocuments.length).toBeGreaterThan(users.length);
});

afterEach(async () => {
  expect(await readAllDocuments()).toEqual(initialDocuments);
});

afterAll(() => getAdminContext().firestore.terminate());

function hasAccess({ role }: SignedInUser, name: CallableName) {
  const { access } = callables[name];
  return !Array.isArray(access) || access.includes(role);
}

async function getRefusal(api: CallableClient, name: CallableName, input: unknown = EXAMPLE_INPUTS[name]) {
  return api[name](input as never).then(
    () => null,
    (error: DomainError) => error,
  );
}

test('has a well-formed example input for every callable', () => {
  expect(names.filter((name) => !callables[name].input.safeParse(EXAMPLE_INPUTS[name]).success)).toEqual([]);
});

test.each(restrictedNames)('%s refuses a signed-out caller', async (name) => {
  expect(await getRefusal(createHttpClient(null), name)).toMatchObject({ code: 'unauthenticated' });
});

test.each(roleNames)('%s refuses every other role, and a user without one', async (name) => {
  const otherUsers = users.filter((user) => !hasAccess(user, name));

  const refusals = await Promise.all(otherUsers.map(({ api }) => getRefusal(api, name)));

  expect(new Set(refusals.map((refusal) => refusal?.code))).toEqual(new Set(['permission_denied']));
});

// A deleted user may call deleteAccount, to finish an interrupted erasure.
test.each(restrictedNames.filter((name) => name !== 'deleteAccount'))(
  '%s refuses the still valid token of a deleted account',
  async (name) => {
    const { api } = deletedUsers.find((user) => hasAccess(user, name))!;

    expect(await getRefusal(api, name)).toMatchObject({ code: 'account_deleted' });
  },
);

// These run in process because JSON cannot carry NaN, with a new client each to stay below the rate limit.
test.each(names)('%s refuses each malformed field by its path', async (name) => {
  const user = users.find((candidate) => hasAccess(candidate, name))!;

  for (const { fieldPath, input } of listMalformedInputs(name, EXAMPLE_INPUTS[name])) {
    const refusal = await getRefusal(createInProcessClient(user), name, input);

    expect({ code: refusal?.code, ...refusal?.details }).toEqual({ code: 'invalid_input', fieldPath });
  }
});
