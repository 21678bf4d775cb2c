import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import { z } from 'zod';
import { declareTask, getTaskKey } from '../core/tasks';
import { CloudTaskScheduler } from './CloudTaskScheduler';
import { startMockServer } from '../../../test/server/startMockServer';

const QUEUE_PATH = 'projects/demo-oriole/locations/asia-southeast1/queues/expireOffer';
const task = declareTask('expireOffer', z.object({ offerId: z.string() }));

let cloudTasks: Awaited<ReturnType<typeof startMockServer>>;
let app: App;

beforeEach(async () => {
  cloudTasks = await startMockServer();
  // With these hosts and a fixed credential, the Admin SDK contacts nothing but the mock.
  process.env.CLOUD_TASKS_EMULATOR_HOST = cloudTasks.host;
  process.env.GCE_METADATA_HOST = cloudTasks.host;
  app = initializeApp({
    projectId: 'demo-oriole',
    serviceAccountId: 'functions@demo-oriole.example',
    credential: { getAccessToken: async () => ({ access_token: 'token', expires_in: 3600 }) },
  });
});

afterEach(async () => {
  await deleteApp(app);
  cloudTasks.close();
});

function scheduleTask() {
  const options = { id: 'order/1:attempt 2', runAt: Date.UTC(2030, 0, 1) };
  return new CloudTaskScheduler(getFunctions(app)).schedule(task, { offerId: 'offer-1' }, options);
}

function respondWithError(statusCode: number, status: string) {
  cloudTasks.respond = (response) =>
    response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify({ error: { status } }));
}

test("enqueues in the task function's queue in the functions' region", async () => {
  await scheduleTask();

  expect(cloudTasks.requests).toMatchObject([{ method: 'POST', url: `/${QUEUE_PATH}/tasks` }]);
});

test('sends the payload, the time and a name derived from the id', async () => {
  await scheduleTask();

  expect(cloudTasks.requests[0].body).toMatchObject({
    task: {
      name: `${QUEUE_PATH}/tasks/${getTaskKey('expireOffer', 'order/1:attempt 2')}`,
      scheduleTime: '2030-01-01T00:00:00.000Z',
      httpRequest: { body: Buffer.from('{"data":{"offerId":"offer-1"}}').toString('base64') },
    },
  });
});

test('treats a task that already exists as scheduled', async () => {
  respondWithError(409, 'ALREADY_EXISTS');

  await expect(scheduleTask()).resolves.toBeUndefined();
});

test('rejects when Cloud Tasks refuses the task', async () => {
  respondWithError(403, 'PERMISSION_DENIED');

  await expect(scheduleTask()).rejects.toMatchObject({ code: 'functions/permission-denied' });
});
