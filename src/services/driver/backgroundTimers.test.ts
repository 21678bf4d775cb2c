import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

jest.mock('expo', () => {
  const nativeModule = { start: jest.fn() };
  return { requireOptionalNativeModule: () => nativeModule };
});

test('starts the headless task that it registered', async () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  // The module registers the task when it loads, so it loads after the spy.
  const { startBackgroundTimers } = jest.requireActual('./backgroundTimers');

  await startBackgroundTimers();

  const [[taskName]] = registerTask.mock.calls;
  expect(requireOptionalNativeModule('BackgroundTimers').start).toHaveBeenCalledWith(taskName);
});
