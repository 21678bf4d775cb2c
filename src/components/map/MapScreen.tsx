import { tokens } from '@oriole/client/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '@/services';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { FocusedStatusBar } from '../layout/FocusedStatusBar';
import { Footer } from '../layout/Footer';
import { useBottomEdge } from '../layout/useBottomEdge';
import { useMeasuredHeight } from '../layout/useMeasuredHeight';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { getSheetHeights, SHEET_POSITIONS } from './sheetHeights';
import { StatusBarScrim } from './StatusBarScrim';

const DEFAULT_COLLAPSED_HEIGHT = 96;
const DEFAULT_MIN_MAP_SHARE = 0.4;
const ESTIMATED_CONTENT_HEIGHT = 240;

interface MapScreenProps {
  /** Renders the map. `padding` is the part of it that the top bar and the sheet cover. */
  map: (padding: MapPadding) => ReactNode;
  topBar?: ReactNode;
  /** Replaces the offline banner below the top bar. Null removes it. */
  banner?: ReactNode;
  /** Floats above the sheet's top right corner. */
  mapAccessory?: ReactNode;
  footer?: ReactNode;
  collapsedHeight?: number;
  /** The share of the window's height that the resting sheet leaves to the map. */
  minMapShare?: number;
  /** On a short window, the resting sheet takes from the map's share to reach this height. */
  minRestingHeight?: number;
  /** When it changes, the sheet returns to its resting height and to the top of its content. */
  contentKey?: string;
  /** The sheet's content. */
  children: ReactNode;
}

export function MapScreen({
  map,
  topBar,
  banner = <OfflineBanner />,
  mapAccessory,
  footer,
  collapsedHeight = DEFAULT_COLLAPSED_HEIGHT,
  minMapShare = DEFAULT_MIN_MAP_SHARE,
  minRestingHeight = 0,
  contentKey,
  children,
}: MapScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { bottomInset } = useBottomEdge();
  const windowHeight = useWindowDimensions().height;
  const [areaHeight, measureArea] = useMeasuredHeight(windowHeight);
  const [topBarHeight, measureTopBar] = useMeasuredHeight(insets.top + tokens.size.header);
  const [contentHeight, measureContent] = useMeasuredHeight(ESTIMATED_CONTENT_HEIGHT);
  const [lastMove, setLastMove] = useState({ contentKey, position: SHEET_POSITIONS.resting as number });
  const sheetPosition = lastMove.contentKey === contentKey ? lastMove.position : SHEET_POSITIONS.resting;

  const fullHeight = SHEET_HANDLE_HEIGHT + contentHeight;
  const heights = getSheetHeights({
    areaHeight,
    fullHeight,
    collapsedHeight: collapsedHeight + (footer ? 0 : bottomInset),
    minMapHeight: windowHeight * minMapShare,
    minRestingHeight,
    topBarHeight: topBarHeight + tokens.spacing.sm,
  });
  const [collapsed, resting] = heights;
  // The expanded sheet hides the map, so the camera stays where it was for the resting one.
  const coveredHeight = sheetPosition === SHEET_POSITIONS.collapsed ? collapsed : resting;

  return (
    <View className="flex-1 bg-background">
      <FocusedStatusBar surface="light" />
      <View onLayout={measureArea} className="flex-1 overflow-hidden">
        {map({ top: Math.round(topBarHeight), right: 0, bottom: coveredHeight, left: 0 })}
        <StatusBarScrim />
        <View
          pointerEvents="box-none"
          onLayout={measureTopBar}
          className="gap-2 px-gutter"
          style={{ paddingTop: insets.top + tokens.spacing.xs }}
        >
          {Boolean(topBar) && (
            <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2">
              {topBar}
            </View>
          )}
          {banner}
        </View>
        <View
          pointerEvents="box-none"
          className="absolute right-gutter gap-2"
          style={{ bottom: coveredHeight + tokens.spacing.lg }}
        >
          {mapAccessory}
        </View>
        <MapSheet
          // A new sheet, because one that snaps while its heights change settles between them.
          key={contentKey}
          heights={heights}
          bottomInset={footer ? 0 : bottomInset + tokens.spacing.md}
          position={sheetPosition}
          onPositionChange={(position) => setLastMove({ contentKey, position })}
          onContentLayout={measureContent}
        >
          {children}
        </MapSheet>
      </View>
      {Boolean(footer) && (
        <Footer bottomInset={bottomInset} isRaised={fullHeight > coveredHeight + 1}>
          {footer}
        </Footer>
      )}
    </View>
  );
}
