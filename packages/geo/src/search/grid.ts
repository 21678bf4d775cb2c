import type { Coordinate } from '@oriole/domain';

/** Cells of about 110 m, for reverse geocoding. */
export const FINE_CELL_DEGREES = 0.001;

/** Cells of about 1.7 km, for finding matches near a point. */
export const COARSE_CELL_DEGREES = 0.015;

const CELLS_PER_ROW = 1_000_000;

export function getCell({ lat, lng }: Coordinate, cellDegrees: number): number {
  return Math.floor((lat + 90) / cellDegrees) * CELLS_PER_ROW + Math.floor((lng + 180) / cellDegrees);
}

/** The point's cell and the eight around it. */
export function listSurroundingCells(point: Coordinate, cellDegrees: number): number[] {
  const cell = getCell(point, cellDegrees);
  return [cell - CELLS_PER_ROW, cell, cell + CELLS_PER_ROW].flatMap((center) => [center - 1, center, center + 1]);
}

/** The full-text term of a coarse cell. The tokenizer splits letters from digits, so no query can produce it. */
export function getCellTerm(cell: number): string {
  return `0cell${cell}`;
}
