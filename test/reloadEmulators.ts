import './harness/selectTestStack';
import { reloadServerSources } from '../dev/stack/emulators';
import { getStackConfig } from '../dev/stack/stackConfig';
import { runWithCleanup } from '../dev/stack/stackLifetime';
import { LOOPBACK_HOST } from '../dev/stackAddresses';

runWithCleanup(async () => {
  const { ports } = getStackConfig();
  await fetch(`http://${LOOPBACK_HOST}:${ports.firestore}`).catch(() => {
    throw new Error(`No Firestore emulator is on port ${ports.firestore}. Use npm test, or start npm run emulators.`);
  });
  await reloadServerSources();
});
