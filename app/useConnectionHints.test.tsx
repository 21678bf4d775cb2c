import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createOfflineServices } from '../test/phone/renderComponent';
import { useConnectionHints } from './useConnectionHints';

test.each([
  ['active', 1],
  ['background', 0],
])('a change of the app state to %s probes the server %d times', (appState, expectedCount) => {
  const services = createOfflineServices();
  const probe = jest.spyOn(services.client.connection, 'probe').mockResolvedValue();
  const addListener = jest.spyOn(AppState, 'addEventListener');
  renderHook(() => useConnectionHints(services));
  const [, handleChange] = addListener.mock.lastCall;

  handleChange(appState);

  expect(probe).toHaveBeenCalledTimes(expectedCount);
});
