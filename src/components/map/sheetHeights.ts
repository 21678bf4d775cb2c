export const SHEET_POSITIONS = { collapsed: 0, resting: 1, expanded: 2 } as const;

interface SheetMeasurements {
  /** The height of the area that the map and the sheet share. */
  areaHeight: number;
  /** The height that shows the handle and all of the content. */
  fullHeight: number;
  collapsedHeight: number;
  /** The part of the area that the resting sheet leaves to the map. */
  minMapHeight: number;
  /** The part of the area that the expanded sheet leaves to the top bar. */
  topBarHeight: number;
}

/**
 * The sheet's height at each of `SHEET_POSITIONS`. They ascend strictly even for short content,
 * because the sheet derives its index from its height and would lose it between equal ones.
 */
export function getSheetHeights({
  areaHeight,
  fullHeight,
  collapsedHeight,
  minMapHeight,
  topBarHeight,
}: SheetMeasurements): [collapsed: number, resting: number, expanded: number] {
  const collapsed = Math.round(Math.min(collapsedHeight, fullHeight - 1));
  const resting = Math.max(collapsed + 1, Math.round(Math.min(fullHeight, areaHeight - minMapHeight)));
  const expanded = Math.max(resting + 1, Math.round(Math.min(fullHeight, areaHeight - topBarHeight)));
  return [collapsed, resting, expanded];
}
