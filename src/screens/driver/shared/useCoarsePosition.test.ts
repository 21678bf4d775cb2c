import { renderHook } from '@testing-library/react-native';
import { useCoarsePosition } from './useCoarsePosition';

const START = { lat: 1.9, lng: 105.5 };
const AFTER_100_M = { lat: 1.9009, lng: 105.5 };
const AFTER_300_M = { lat: 1.9027, lng: 105.5 };

test.each([
  ['ignores a move of 100 m', AFTER_100_M, 0, START],
  ['follows a move of 300 m', AFTER_300_M, 0, AFTER_300_M],
  ['takes the exact position for a new camera revision', AFTER_100_M, 1, AFTER_100_M],
])('%s', (_title, position, cameraRevision, expectedPosition) => {
  const { result, rerender } = renderHook((props) => useCoarsePosition(props.position, props.cameraRevision), {
    initialProps: { position: START, cameraRevision: 0 },
  });

  rerender({ position, cameraRevision });

  expect(result.current).toEqual(expectedPosition);
});
