import { HttpSmsSender } from './HttpSmsSender';
import { startMockServer } from '../../../test/server/startMockServer';

const message = { phone: '+6591234567', text: '你的 Oriole 驗證碼是 123456' };

let gateway: Awaited<ReturnType<typeof startMockServer>>;

beforeEach(async () => {
  gateway = await startMockServer();
});

afterEach(() => gateway.close());

function createSender(timeoutMs?: number) {
  return new HttpSmsSender({ url: `http://${gateway.host}/messages`, token: 'gateway-token', timeoutMs });
}

test('posts the number and the text with the bearer token', async () => {
  await createSender().send(message);

  expect(gateway.requests).toMatchObject([
    {
      method: 'POST',
      url: '/messages',
      headers: { authorization: 'Bearer gateway-token' },
      body: { to: message.phone, text: message.text },
    },
  ]);
});

test('rejects on an error status without quoting the response body', async () => {
  gateway.respond = (response) => response.writeHead(422).end(`cannot reach ${message.phone}`);

  await expect(createSender().send(message)).rejects.toThrow(/^SMS gateway returned status 422$/);
});

test('rejects when the gateway does not answer within the timeout', async () => {
  gateway.respond = () => undefined;

  await expect(createSender(50).send(message)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('does not follow a redirect', async () => {
  gateway.respond = (response) => response.writeHead(307, { location: '/elsewhere' }).end();

  await expect(createSender().send(message)).rejects.toThrow();
  expect(gateway.requests).toHaveLength(1);
});
