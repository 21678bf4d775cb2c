import type { Coordinate } from '@oriole/domain';
import { Platform } from 'react-native';

/** Opens Apple Maps on iOS. On Android, the driver's preferred map app handles `geo:`. */
export function getNavigationUrl({ lat, lng }: Coordinate): string {
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
    default: `geo:${lat},${lng}?q=${lat},${lng}`,
  });
}
