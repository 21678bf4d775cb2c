import type { SignatureDrawing } from '@/services/driver';

/** Above the server's limit at every pad size, so that a signature accepted offline is not refused later. */
const MIN_STROKE_EXTENT_DP = 40;

function getExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** False for a drawing of dots only. */
export function hasSignatureStroke(strokes: SignatureDrawing['strokes']): boolean {
  const linePoints = strokes.filter((stroke) => stroke.length > 2).flat();
  const extent = Math.max(getExtent(linePoints.map(({ x }) => x)), getExtent(linePoints.map(({ y }) => y)));
  return extent >= MIN_STROKE_EXTENT_DP;
}
