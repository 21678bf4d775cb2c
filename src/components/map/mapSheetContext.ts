import { createContext, use } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

export interface MapSheetControls {
  scrollableRef: AnimatedRef<Animated.ScrollView>;
  /** The content scrolls only while the sheet is expanded. */
  isExpanded: boolean;
  expand: () => void;
}

export const MapSheetContext = createContext<MapSheetControls | null>(null);

export function useMapSheet(): MapSheetControls {
  const controls = use(MapSheetContext);
  if (!controls) {
    throw new Error('useMapSheet must be called from the children of a MapScreen');
  }
  return controls;
}
