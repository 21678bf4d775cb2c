import { hasSignatureStroke } from './signature';

function createLine(lengthDp: number) {
  return [0, 0.5, 1].map((share) => ({ x: 50 + share * lengthDp, y: 50 }));
}

test.each([
  ['no stroke', []],
  ['a dot', [[{ x: 50, y: 50 }]]],
  ['two dots far apart', [[{ x: 10, y: 10 }], [{ x: 200, y: 100 }]]],
  ['a slip of the finger', [createLine(12)]],
])('refuses %s', (_description, strokes) => {
  expect(hasSignatureStroke(strokes)).toBe(false);
});

test('accepts a line of 40 dp', () => {
  expect(hasSignatureStroke([createLine(40)])).toBe(true);
});
