import { tokens } from '@oriole/client/design';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const { colors, locations } = tokens.gradient.mapStatusBarScrim;
const [startColor = '', endColor = ''] = colors;
const [startLocation = 0, endLocation = 1] = locations;

/** Fades the top of a map, so that the status bar stays legible over labels. */
export function StatusBarScrim(): ReactElement {
  const height = useSafeAreaInsets().top + tokens.size.header;
  return (
    <LinearGradient
      colors={[startColor, endColor]}
      locations={[startLocation, endLocation]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  );
}
