import type { FirebaseConnection } from '@oriole/client/core';
import { writeDriverPosition } from '@oriole/client/driver';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import type { LocationSource } from '@/services/driver';
import { PositionTracker } from './PositionTracker';

export function createPositionTracker(firebase: FirebaseConnection, source: LocationSource): PositionTracker {
  const tracker = new PositionTracker({
    source,
    storage: AsyncStorage,
    writePosition: (position) => writeDriverPosition(firebase, position),
  });
  // An account can be deleted while its driver is online, and then no driver screen remains to stop the tracking.
  onAuthStateChanged(firebase.auth, (user) => {
    if (!user) {
      void tracker.stop();
    }
  });
  return tracker;
}
