import { type Maze, WALL } from '@maze';

// Paths are SVG path strings in cell units. The centre of a cell is at x = column, y = row.

/** A valid path that draws nothing. */
export const EMPTY_PATH = 'M0 0';

const pointsBySize = new Map<number, string[]>();

/** Returns the coordinates of each cell index as text, converted once for each size. */
function getPoints(size: number): string[] {
  let points = pointsBySize.get(size);
  if (!points) {
    points = Array.from(
      { length: size * size },
      (_, cell) => `${cell % size} ${(cell / size) | 0}`
    );
    pointsBySize.set(size, points);
  }
  return points;
}

export function createSegmentPath(size: number, from: number, to: number): string {
  const points = getPoints(size);
  return 'M' + points[from] + 'L' + points[to];
}

/** Joins adjacent cells into one line, with a vertex only where it turns. */
export function createLinePath(size: number, cells: number[]): string {
  const points = getPoints(size);
  const vertices = cells.filter(
    (cell, index) => cell - cells[index - 1] !== cells[index + 1] - cell
  );
  return 'M' + vertices.map(cell => points[cell]).join('L');
}

/** Each dot is a very short line, which a round stroke cap draws as a disc. */
export function createDotsPath(size: number, cells: number[]): string {
  if (cells.length === 0) return EMPTY_PATH;
  const points = getPoints(size);
  return 'M' + cells.map(cell => points[cell]).join('h.01M') + 'h.01';
}

/** Draws each straight run of wall cells as one line through their centres. */
export function createWallsPath({ size, cells }: Maze): string {
  let path = '';

  function appendRuns(firstCell: number, stride: number): void {
    const lastCell = firstCell + (size - 1) * stride;
    let runStart = firstCell;
    for (let cell = firstCell; cell <= lastCell; cell += 2 * stride) {
      if (cell < lastCell && cells[cell + stride] === WALL) continue;
      if (cell > runStart) path += createSegmentPath(size, runStart, cell);
      runStart = cell + 2 * stride;
    }
  }

  for (let index = 0; index < size; index += 2) {
    appendRuns(index * size, 1);
    appendRuns(index, size);
  }
  return path;
}
