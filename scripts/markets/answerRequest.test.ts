import { buildTestCity, createPoint } from '../../packages/geo/src/testing/testCity';
import { answerRequest } from './answerRequest';

let dataset;

beforeAll(async () => {
  dataset = await buildTestCity({ addresses: [{ address: '1 Kiln Road', postcode: '100001', offset: [0, 0] }] });
});

test('answers a query with titles and coordinates', () => {
  expect(answerRequest(dataset, '{"query":"1 kiln rd"}')).toEqual({
    results: [{ title: '1 Kiln Road', subtitle: '100001', ...createPoint(0, 0) }],
  });
});

test('answers points with a distance and a duration', () => {
  const line = JSON.stringify({ points: [createPoint(0, 0), createPoint(800, 0)] });

  expect(answerRequest(dataset, line)).toEqual({ distanceM: 800, durationS: expect.any(Number) });
});

test('answers a refusal with its code', () => {
  const line = JSON.stringify({ points: [createPoint(0, 0), { lat: 50, lng: 10 }] });

  expect(answerRequest(dataset, line)).toEqual({ error: 'outside_service_area' });
});

test.each(['not JSON', '{}', 'null', '{"query":7}', '{"points":[{"lat":1,"lng":100}]}'])(
  'answers %s with invalid_input',
  (line) => {
    expect(answerRequest(dataset, line)).toEqual({ error: 'invalid_input' });
  },
);
