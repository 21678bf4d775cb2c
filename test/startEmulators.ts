import './harness/selectTestStack';
import { getStackConfig } from '../dev/stack/stackConfig';
import { runWithCleanup, waitForInterrupt } from '../dev/stack/stackLifetime';
import { startStack } from '../dev/stack/startStack';

runWithCleanup(async () => {
  await startStack({ markets: 'sample' });
  console.log(`The test emulators are ready, with logs in ${getStackConfig().directory}.`);
  console.log('Run `npx jest -i <path>` in another terminal. Ctrl-C stops them.');
  await waitForInterrupt();
});
