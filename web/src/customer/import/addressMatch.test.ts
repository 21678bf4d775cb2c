import { getMatchedPlace, resolveMatch } from './addressMatch';

function createResult(title: string, isCertain = false) {
  return { title, subtitle: '', lat: 1.3, lng: 103.8, isCertain };
}

test('accepts a certain match without a choice', () => {
  const results = [createResult('Plaza Singapura', true), createResult('Orchard Plaza')];

  expect(getMatchedPlace(resolveMatch(results, null))?.title).toBe('Plaza Singapura');
});

test('does not accept an uncertain match, even when it is the only one', () => {
  expect(getMatchedPlace(resolveMatch([createResult('Plaza Singapura')], null))).toBeNull();
});

test('accepts the candidate that the customer chose', () => {
  const results = [createResult('Plaza Singapura'), createResult('Orchard Plaza')];

  expect(getMatchedPlace(resolveMatch(results, 1))?.title).toBe('Orchard Plaza');
});

test('reports a search without results', () => {
  expect(resolveMatch([], null)).toEqual({ status: 'no_match' });
});
