import { pairs } from 'd3-array';
import FlatQueue from 'flatqueue';

import {
  CELL_SIZE_M,
  getCellCenter,
  getCellIndex,
  interpolate,
  mapCells,
  type GridPoint,
} from './grid';
import { getNoise } from './noise';
import { isInLake } from './terrain';

/** Moves to the 8 neighbors of a cell, and the 8 knight's moves. */
const MOVES = [-2, -1, 0, 1, 2]
  .flatMap((x) => [-2, -1, 0, 1, 2].map((y): GridPoint => [x, y]))
  .filter(([x, y]) => x % 2 !== 0 || y % 2 !== 0);

/** Keeps paths from running on top of each other. */
const OCCUPIED_CELL_PENALTY = 6;

/** Cuts corners (Chaikin's algorithm) and keeps both ends. */
function smoothLine(points: GridPoint[]): GridPoint[] {
  const cuts = pairs(points).flatMap(([from, to]) =>
    [0.25, 0.75].map((fraction): GridPoint => [
      interpolate(from[0], to[0], fraction),
      interpolate(from[1], to[1], fraction),
    ]),
  );
  return [...points.slice(0, 1), ...cuts, ...points.slice(-1)];
}

/** Lays out paths that keep to a slope, which makes them traverse and turn in switchbacks. */
export class PathTracer {
  private readonly occupiedCells = new Set<number>();

  /** Noise makes paths wander, and lakes are impassable. */
  private readonly groundCosts = mapCells((center) =>
    isInLake(center) ? Infinity : 1.8 + 0.8 * getNoise(...center, 9, 1),
  );

  constructor(private readonly elevations: Float32Array) {}

  tracePath(start: GridPoint, end: GridPoint, preferredSlope: number): GridPoint[] {
    const previousCells = this.search(getCellIndex(start), getCellIndex(end), preferredSlope);
    const cells: number[] = [];
    for (let cell = previousCells.get(getCellIndex(end)); cell !== undefined;) {
      cells.unshift(cell);
      cell = previousCells.get(cell);
    }
    const points = smoothLine(smoothLine([start, ...cells.slice(1).map(getCellCenter), end]));
    this.markOccupied(points);
    return points;
  }

  markOccupied(points: GridPoint[]): void {
    for (const point of points) this.occupiedCells.add(getCellIndex(point));
  }

  private getMoveCost(from: number, to: number, length: number, preferredSlope: number): number {
    const riseM = (this.elevations[to] ?? 0) - (this.elevations[from] ?? 0);
    const slope = riseM / (length * CELL_SIZE_M);
    const penalty = this.occupiedCells.has(to) ? OCCUPIED_CELL_PENALTY : 0;
    const groundCost = this.groundCosts[to] ?? Infinity;
    return length * (groundCost + (slope / preferredSlope) ** 4) + penalty;
  }

  /** A* search. Returns the cell that precedes each reached cell. */
  private search(start: number, end: number, preferredSlope: number): Map<number, number> {
    const [endX, endY] = getCellCenter(end);
    const costs = new Map([[start, 0]]);
    const previousCells = new Map<number, number>();
    const settledCells = new Set<number>();
    const queue = new FlatQueue<number>();
    for (
      let cell: number | undefined = start;
      cell !== undefined && cell !== end;
      cell = queue.pop()
    ) {
      if (settledCells.has(cell)) continue;
      settledCells.add(cell);
      const [x, y] = getCellCenter(cell);
      for (const [moveX, moveY] of MOVES) {
        const next = getCellIndex([x + moveX, y + moveY]);
        if (settledCells.has(next)) continue;
        const moveCost = this.getMoveCost(cell, next, Math.hypot(moveX, moveY), preferredSlope);
        const cost = (costs.get(cell) ?? 0) + moveCost;
        if (cost >= (costs.get(next) ?? Infinity)) continue;
        costs.set(next, cost);
        previousCells.set(next, cell);
        queue.push(next, cost + 1.8 * Math.hypot(endX - x - moveX, endY - y - moveY));
      }
    }
    return previousCells;
  }
}
