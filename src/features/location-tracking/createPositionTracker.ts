import type { FirebaseConnection } from '@oriole/client/core';
import { writeDriverPosition } from '@oriole/client/driver';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LocationSource } from '@/services/driver';
import { PositionTracker } from './PositionTracker';

export function createPositionTracker(firebase: FirebaseConnection, source: LocationSource): PositionTracker {
  return new PositionTracker({
    source,
    storage: AsyncStorage,
    writePosition: (position) => writeDriverPosition(firebase, position),
  });
}
