import type { RouteLine } from '@oriole/client/map';
import type { Bounds, Coordinate, Language, LngLat, Market } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface BoundsTarget {
  bounds: Bounds;
  margin: MapPadding;
  /** The height to fit into. A map does not refit when it is resized, so this value makes it. */
  visibleHeight: number;
}

export type CameraTarget = (BoundsTarget | { center: LngLat; zoom: number }) & {
  revision: number;
};

export interface MapViewProps {
  market: Market;
  language: Language;
  /** The camera moves when the value of `camera` or `padding` changes, and otherwise follows the user's gestures. */
  camera: CameraTarget;
  padding: MapPadding;
  lines: readonly RouteLine[];
  isInteractive: boolean;
  isAnimated: boolean;
  /** Receives the centre of the area inside `padding` after a gesture. */
  onCenterChange?: (center: Coordinate) => void;
  accessibilityLabel: string;
  children: ReactNode;
}

export interface MapMarkerProps {
  id: string;
  coordinate: Coordinate;
  anchor?: 'center' | 'bottom';
  /** Without it, iOS stacks markers by latitude. */
  zIndex: number;
  children: ReactElement;
}
