import type { Bounds, Point } from '@safety/core/geo';

/** Cells are 0.02° (about 2 km) and serve a town; regions are 0.5° and serve a country. */
const SQUARES_PER_DEGREE = { cell: 50, region: 2 };
type Grid = keyof typeof SQUARES_PER_DEGREE;

/** Keeps a query well within both databases' limits on parameters. */
const MAX_SQUARES = 600;

function locate(grid: Grid, { lat, lng }: Point) {
  const scale = SQUARES_PER_DEGREE[grid];
  return { row: Math.floor((lat + 90) * scale), column: Math.floor((lng + 180) * scale) };
}

function squareId(grid: Grid, { row, column }: { row: number; column: number }): number {
  return row * (360 * SQUARES_PER_DEGREE[grid] + 1) + column;
}

export function squaresOf(point: Point): Record<Grid, number> {
  return {
    cell: squareId('cell', locate('cell', point)),
    region: squareId('region', locate('region', point)),
  };
}

function cover(grid: Grid, boxes: Bounds[]): number[] | undefined {
  const ids: number[] = [];
  for (const [west, south, east, north] of boxes) {
    const first = locate(grid, { lat: south, lng: west });
    const last = locate(grid, { lat: north, lng: east });
    for (let row = first.row; row <= last.row; row++) {
      for (let column = first.column; column <= last.column; column++) {
        if (ids.push(squareId(grid, { row, column })) > MAX_SQUARES) return undefined;
      }
    }
  }
  return ids;
}

/** The finest squares that cover the boxes, or nothing when a scan by time is the better plan. */
export function coveringSquares(boxes: Bounds[]): { grid: Grid; ids: number[] } | undefined {
  for (const grid of ['cell', 'region'] as const) {
    const ids = cover(grid, boxes);
    if (ids) return { grid, ids };
  }
  return undefined;
}
