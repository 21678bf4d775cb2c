import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

const TASK_NAME = 'background-timers';

interface BackgroundTimersModule {
  start(taskName: string): Promise<void>;
  stop(): Promise<void>;
}

/** From modules/background-timers. Null on iOS, where timers run for as long as the app does. */
const nativeModule = requireOptionalNativeModule<BackgroundTimersModule>('BackgroundTimers');

if (nativeModule) {
  // The promise never settles, since that would end the task. `stop` ends it natively.
  AppRegistry.registerHeadlessTask(TASK_NAME, () => () => new Promise(() => undefined));
}

/**
 * Android pauses timers in the background, even under a foreground service, and Firestore delivers each snapshot
 * through one. An offer would wait for the next location task, which can be as long as the offer lasts.
 */
export async function startBackgroundTimers(): Promise<void> {
  await nativeModule?.start(TASK_NAME);
}

export async function stopBackgroundTimers(): Promise<void> {
  await nativeModule?.stop();
}
