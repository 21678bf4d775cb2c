import { getStackConfig } from './stackConfig';

function setPortOffset(setting: string) {
  jest.replaceProperty(process, 'env', { ...process.env, ORIOLE_PORT_OFFSET: setting });
}

afterEach(() => jest.restoreAllMocks());

test('adds the offset to the ports', () => {
  setPortOffset('100');

  expect(getStackConfig().ports).toMatchObject({ firestore: 8180, web: 5273 });
});

test('refuses an offset that is not an integer', () => {
  setPortOffset('ten');

  expect(getStackConfig).toThrow('received "ten"');
});

test('refuses an offset that selects a port which browsers block', () => {
  setPortOffset('2000');

  expect(getStackConfig).toThrow('port 10080');
});
