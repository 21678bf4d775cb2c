export const SHEET_POSITIONS = { collapsed: 0, resting: 1, expanded: 2 } as const;

/** Enough to show a route between the top bar and the sheet. */
const MIN_VISIBLE_MAP_HEIGHT = 104;

interface SheetMeasurements {
  /** The height of the area that the map and the sheet share. */
  areaHeight: number;
  /** The height that shows the handle and all of the content. */
  fullHeight: number;
  collapsedHeight: number;
  /** The part of the area that the resting sheet leaves to the map. */
  minMapHeight: number;
  /** Overrides `minMapHeight` in a short area, as long as `MIN_VISIBLE_MAP_HEIGHT` of the map remains. */
  minRestingHeight: number;
  /** The part of the area that the expanded sheet leaves to the top bar. */
  topBarHeight: number;
}

/**
 * The sheet's height at each of `SHEET_POSITIONS`. They ascend strictly even for short content,
 * because the sheet derives its index from its height and would lose it between equal ones.
 * For the same reason, the expanded height is never `fullHeight`, which may have been the resting height just before.
 */
export function getSheetHeights({
  areaHeight,
  fullHeight,
  collapsedHeight,
  minMapHeight,
  minRestingHeight,
  topBarHeight,
}: SheetMeasurements): [collapsed: number, resting: number, expanded: number] {
  const maxHeight = areaHeight - topBarHeight;
  const restingLimit = Math.max(
    areaHeight - minMapHeight,
    Math.min(minRestingHeight, maxHeight - MIN_VISIBLE_MAP_HEIGHT),
  );
  const collapsed = Math.round(Math.min(collapsedHeight, fullHeight - 1));
  const resting = Math.max(collapsed + 1, Math.round(Math.min(fullHeight, restingLimit)));
  const expanded = Math.max(resting + 1, Math.round(Math.min(fullHeight + 1, maxHeight)));
  return [collapsed, resting, expanded];
}
